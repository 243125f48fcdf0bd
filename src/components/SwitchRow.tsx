import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/src/services/haptics';
import { CONTROL_COLORS, TRANSITION_MS } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 28;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row whose whole width toggles its switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function toggleValue(): void {
    onChange(!value);
    playSelectionHaptic();
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      accessory={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? CONTROL_COLORS.green : colors.separator },
          ]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onTintFill }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: THUMB_SIZE / 2 + 2 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
