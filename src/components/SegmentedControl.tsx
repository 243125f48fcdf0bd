import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/src/services/haptics';
import { MIN_TOUCH_SIZE, RADII } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();

  function selectOption(option: SegmentOption<Value>): void {
    if (option.value === value) return;
    onChange(option.value);
    playSelectionHaptic();
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.inputFill }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => selectOption(option)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.tintFill }]}>
              <Text
                variant="subhead"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onTintFill' : 'textPrimary'}
                isCentered
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADII.section,
  },
  touchTarget: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.section - 2,
  },
});
