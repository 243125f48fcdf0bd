import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { RADII, TRANSITION_MS } from '@/src/theme/tokens';
import { BackgroundContext, useTheme } from '@/src/theme/useTheme';

import { IconButton } from '../Button';
import { HeaderBar, type HeaderBarProps } from '../HeaderBar';
import { Overlay } from './Overlay';

const DISMISS_DRAG_DISTANCE = 96;
const SLIDE_TIMING = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = SlideOutDown.duration(TRANSITION_MS);
const WINDOW_MARGIN = 12;

interface SheetPanelProps extends HeaderBarProps {
  title: string;
  /** Asks to close. The sheet stays open until its owner unmounts it. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A sheet's surface, grabber and header. Its parent positions it, so on its own it is a sheet that
 * leaves the rest of the screen usable. `right` defaults to a Close button.
 */
export function SheetPanel({
  onClose,
  style,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: TRANSITION_MS }));
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={headerProps.title}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
        slideStyle,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.grabber, { backgroundColor: colors.textMuted }]} />
          <HeaderBar
            right={<IconButton icon="close" label="Close" onPress={onClose} />}
            {...headerProps}
          />
        </View>
      </GestureDetector>
      <BackgroundContext value="surface">{children}</BackgroundContext>
    </Animated.View>
  );
}

interface SheetProps extends Omit<SheetPanelProps, 'style'> {
  /** Fills the available height, which a virtualised list needs. Otherwise it fits its content. */
  isFullHeight?: boolean;
  maxWidth?: number;
}

/** A modal sheet: attached to the bottom edge on a phone, centred on a tablet. */
export function Sheet({
  isFullHeight = false,
  maxWidth = 600,
  ...panelProps
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isSplit } = useWindowLayout();
  const margins = {
    paddingTop: insets.top + WINDOW_MARGIN,
    paddingBottom: isSplit ? insets.bottom + WINDOW_MARGIN : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomEdgeStyle = isSplit ? styles.floatingPanel : { paddingBottom: insets.bottom };

  return (
    <Overlay onClose={panelProps.onClose}>
      <Animated.View
        exiting={SLIDE_OUT}
        style={[styles.container, isSplit && styles.centeredContainer, margins]}
      >
        <SheetPanel
          {...panelProps}
          style={[
            styles.modalPanel,
            { maxWidth },
            bottomEdgeStyle,
            isFullHeight && styles.fullHeight,
          ]}
        />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centeredContainer: { justifyContent: 'center' },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: StyleSheet.hairlineWidth,
    boxShadow: '0 -4px 32px rgba(0, 0, 0, 0.3)',
    overflow: 'hidden',
  },
  modalPanel: { width: '100%', flexShrink: 1 },
  floatingPanel: {
    maxHeight: 760,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    paddingBottom: 4,
  },
  fullHeight: { flex: 1 },
  header: { paddingTop: 6, paddingBottom: 4, gap: 4 },
  grabber: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3, opacity: 0.5 },
});
