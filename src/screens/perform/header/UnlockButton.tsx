import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getActivationProps } from '@/src/components/activationProps';
import { ButtonSurface } from '@/src/components/ButtonSurface';
import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

const HOLD_DURATION_MS = 800;
const MAX_FINGER_DRIFT = 40;

interface UnlockButtonProps {
  hasLabel: boolean;
  onUnlock: () => void;
  /** Called when the finger lifts too early. */
  onTap: () => void;
}

/** Fills while it is held, and unlocks the stage once it is full. */
export function UnlockButton({ hasLabel, onUnlock, onTap }: UnlockButtonProps): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  const hold = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_FINGER_DRIFT)
    .runOnJS(true)
    .onBegin(() =>
      progress.set(withTiming(1, { duration: HOLD_DURATION_MS, easing: Easing.linear })),
    )
    .onStart(() => onUnlock())
    .onFinalize((_event, isUnlocked) => {
      progress.set(0);
      if (!isUnlocked) onTap();
    });

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label="Locked. Press and hold to unlock"
        {...getActivationProps(onUnlock)}
      >
        <ButtonSurface variant="glass" style={[styles.surface, hasLabel && styles.labelledSurface]}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.progress,
              { backgroundColor: colors.tint },
              progressStyle,
            ]}
          />
          <Icon name="lock" size={20} color="textPrimary" />
          {hasLabel && (
            <Text variant="button" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Locked
            </Text>
          )}
        </ButtonSurface>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', gap: 6 },
  labelledSurface: { paddingHorizontal: 12 },
  progress: { opacity: 0.4, transformOrigin: 'left' },
});
