import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Sheet } from '@/src/components/overlays/Sheet';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { KIND_NAMES } from '@/src/project/layout/controlNames';
import { type Control, CONTROL_KINDS, type ControlKind } from '@/src/project/types';
import { ControlFace } from '@/src/screens/shared/controls/ControlFace';
import { CONTROL_COLORS, RADII } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

const PICTURE_HEIGHT = 116;

interface KindExample extends Pick<Control, 'label' | 'icon' | 'color'> {
  description: string;
  width: number;
  height: number;
}

const EXAMPLES: Record<ControlKind, KindExample> = {
  fader: {
    description: 'Slide to set a level',
    label: 'Pad',
    icon: null,
    color: CONTROL_COLORS.blue,
    width: 56,
    height: PICTURE_HEIGHT,
  },
  button: {
    description: 'On while you hold it',
    label: 'Play',
    icon: 'play',
    color: CONTROL_COLORS.green,
    width: 104,
    height: 104,
  },
  smallButton: {
    description: 'A button in one cell',
    label: 'Tap',
    icon: null,
    color: CONTROL_COLORS.purple,
    width: 56,
    height: 56,
  },
  toggle: {
    description: 'Tap on, tap off',
    label: 'Click',
    icon: null,
    color: CONTROL_COLORS.orange,
    width: 112,
    height: 56,
  },
};

interface KindPickerSheetProps {
  onSelect: (kind: ControlKind) => void;
  onClose: () => void;
}

/** Offers the four kinds of control, each with a picture. */
export function KindPickerSheet({ onSelect, onClose }: KindPickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const { isSplit, isShort } = useWindowLayout();
  const cardBasis = isSplit || isShort ? '20%' : '40%';

  return (
    <Sheet title="Add a control" maxWidth={680} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cards}>
        {CONTROL_KINDS.map((kind) => {
          const { description, width, height, ...appearance } = EXAMPLES[kind];
          return (
            <Touchable
              key={kind}
              aria-label={KIND_NAMES[kind]}
              accessibilityHint={description}
              onPress={() => onSelect(kind)}
              style={[styles.card, { flexBasis: cardBasis, backgroundColor: colors.card }]}
            >
              <View aria-hidden style={styles.picture}>
                <ControlFace
                  control={{ kind, orientation: 'vertical', ...appearance }}
                  frame={{ width, height, borderRadius: RADII.compactControl }}
                  faderFraction={0.65}
                />
              </View>
              <Text variant="headline" isCentered>
                {KIND_NAMES[kind]}
              </Text>
              <Text variant="caption" color="textMuted" isCentered>
                {description}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', padding: 16, paddingTop: 8, gap: 12 },
  card: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 16, borderRadius: RADII.control },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
  },
});
