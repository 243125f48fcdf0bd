import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/src/services/haptics';
import { RADII } from '@/src/theme/tokens';
import { MAX_CONTENT_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';
import { clampToRange, type NumberRange } from '@/src/utils/numberRange';
import { parseDecimal } from '@/src/utils/text';

import { IconButton } from './Button';
import { TextField, type TextFieldProps } from './TextField';

const DRAG_DISTANCE_PER_STEP = 8;
const DIGIT_WIDTH = 12;
const MIN_DIGIT_COUNT = 3;

interface NumberStepperProps extends Pick<
  TextFieldProps,
  'label' | 'ref' | 'onSubmitEditing' | 'enterKeyHint' | 'submitBehavior'
> {
  value: number | null;
  range: NumberRange;
  /** Always receives a number inside `range`. The typed text stays on screen until blur. */
  onChange: (value: number) => void;
  /** Makes the number optional: called when the field is emptied. */
  onClear?: () => void;
  /** Called after a step, a drag or a blur, for example to end an undo step. */
  onEditEnd?: () => void;
  step?: number;
  /** The number of decimal places that a typed value keeps. */
  decimalCount?: number;
  /** The result of the first step from an empty field. The default is `range.min`. */
  initialValue?: number;
}

/** A number that can be stepped, typed or dragged sideways. */
export function NumberStepper({
  value,
  range,
  onChange,
  onClear,
  onEditEnd,
  step = 1,
  decimalCount = 0,
  initialValue = range.min,
  ...fieldProps
}: NumberStepperProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [dragStartValue, setDragStartValue] = useState(initialValue);

  // A value that comes from elsewhere, such as a form reset or an undo, replaces the typed text.
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (typedText !== null && parseValue(typedText) !== value) setTypedText(null);
  }

  function parseValue(text: string): number | null {
    const rawValue = parseDecimal(text);
    return rawValue === null ? null : normalizeValue(rawValue);
  }

  function setSteppedValue(unclampedValue: number): void {
    const nextValue = normalizeValue(unclampedValue);
    setTypedText(null);
    if (nextValue === value) return;
    onChange(nextValue);
    playSelectionHaptic();
  }

  function normalizeValue(rawValue: number): number {
    return clampToRange(Number(rawValue.toFixed(decimalCount)), range);
  }

  function stepValue(direction: 1 | -1): void {
    setSteppedValue(value === null ? initialValue : value + direction * step);
    onEditEnd?.();
  }

  function handleChangeText(text: string): void {
    const typedValue = parseValue(text);
    setTypedText(text);
    if (typedValue !== null) onChange(typedValue);
    else if (text.trim() === '') onClear?.();
  }

  function handleBlur(): void {
    setTypedText(null);
    onEditEnd?.();
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .runOnJS(true)
    .onBegin(() => setDragStartValue(value ?? initialValue))
    .onUpdate(({ translationX }) => {
      setSteppedValue(dragStartValue + Math.round(translationX / DRAG_DISTANCE_PER_STEP) * step);
    })
    .onEnd(() => onEditEnd?.());

  const text = typedText ?? String(value ?? '');
  const placeholder = onClear ? 'None' : '';
  const digitCount = Math.max((text || placeholder).length, MIN_DIGIT_COUNT);
  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, MAX_CONTENT_FONT_SCALE);
  return (
    <View style={styles.stepper}>
      <View style={[styles.track, { backgroundColor: colors.inputFill }]} />
      <IconButton
        icon="minus"
        label={`Decrease ${fieldProps.label}`}
        variant="plain"
        disabled={value !== null && value <= range.min}
        onPress={() => stepValue(-1)}
      />
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false}>
          <TextField
            value={text}
            onChangeText={handleChangeText}
            onBlur={handleBlur}
            variant="headline"
            placeholder={placeholder}
            inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
            enterKeyHint="done"
            maxLength={7}
            selectTextOnFocus
            style={[styles.input, { width: digitWidth * digitCount + 8 }]}
            {...fieldProps}
          />
        </View>
      </GestureDetector>
      <IconButton
        icon="plus"
        label={`Increase ${fieldProps.label}`}
        variant="plain"
        disabled={value !== null && value >= range.max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: RADII.section,
  },
  input: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
