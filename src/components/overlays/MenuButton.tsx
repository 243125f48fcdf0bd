import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Dimensions, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/src/services/haptics';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { IconButton, type IconButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FloatingCard } from './FloatingCard';
import { getMenuPosition, type Rect } from './menuPosition';
import { Overlay } from './Overlay';

const MENU_WIDTH = 280;
const ITEM_HEIGHT = 52;
const WINDOW_MARGIN = 12;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Drawn in red. List it last. */
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuButtonProps extends Pick<IconButtonProps, 'label' | 'variant' | 'color'> {
  items: readonly MenuItem[];
}

/** A "…" button that opens a menu beside itself. */
export function MenuButton({ items, ...buttonProps }: MenuButtonProps): ReactElement {
  const buttonRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<Rect>({ x: 0, y: 0, width: 0, height: 0 });

  // A rotation moves the button away from the measured anchor.
  useEffect(() => {
    if (!isOpen) return;
    const { width } = Dimensions.get('window');
    const subscription = Dimensions.addEventListener('change', ({ window }) => {
      if (window.width !== width) setIsOpen(false);
    });
    return () => subscription.remove();
  }, [isOpen]);

  function openMenu(): void {
    buttonRef.current?.measure((_left, _top, width, height, x, y) =>
      setAnchor({ x, y, width, height }),
    );
    setIsOpen(true);
    playSelectionHaptic();
  }

  return (
    <View ref={buttonRef} collapsable={false}>
      <IconButton
        icon="dots-horizontal"
        aria-expanded={isOpen}
        onPress={openMenu}
        {...buttonProps}
      />
      {isOpen && (
        <Menu
          label={buttonProps.label}
          items={items}
          anchor={anchor}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

interface MenuProps {
  label: string;
  items: readonly MenuItem[];
  anchor: Rect;
  onClose: () => void;
}

function Menu({ label, items, anchor, onClose }: MenuProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bounds = {
    x: insets.left + WINDOW_MARGIN,
    y: insets.top + WINDOW_MARGIN,
    width: window.width - insets.left - insets.right - 2 * WINDOW_MARGIN,
    height: window.height - insets.top - insets.bottom - 2 * WINDOW_MARGIN,
  };
  const size = { width: MENU_WIDTH, height: Math.min(items.length * ITEM_HEIGHT, bounds.height) };

  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Overlay onClose={onClose} isDimmed={false}>
      <View style={[styles.menu, getMenuPosition(anchor, size, bounds)]}>
        <FloatingCard
          role="menu"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={{ maxHeight: bounds.height }}
        >
          <ScrollView alwaysBounceVertical={false}>
            {items.map((item) => {
              const color = item.isDestructive ? 'danger' : 'textPrimary';
              return (
                <Touchable
                  key={item.label}
                  role="menuitem"
                  aria-label={item.label}
                  disabled={item.disabled}
                  onPress={() => selectItem(item)}
                  style={styles.item}
                >
                  <Icon name={item.icon} color={color} />
                  <Text color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {item.label}
                  </Text>
                </Touchable>
              );
            })}
          </ScrollView>
        </FloatingCard>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    height: ITEM_HEIGHT,
    paddingHorizontal: 16,
    gap: 12,
  },
});
