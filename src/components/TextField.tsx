import {
  type ReactElement,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/src/theme/tokens';
import { MAX_CONTENT_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { FocusedFieldContext } from './FormScrollView';
import { limitInsertion } from './limitInsertion';

export interface TextFieldHandle {
  focus: () => void;
}

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onChange'> {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. The native `maxLength` counts UTF-16 units. */
  maxLength?: number;
  variant?: TextVariant;
  ref?: Ref<TextFieldHandle>;
}

/** A text input without a frame. */
export function TextField({
  label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  maxLength = Infinity,
  variant = 'body',
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // Inside an overlay `value` arrives one commit after the keystroke. Without a local copy the
  // native field would revert to the old text in between, and move its cursor.
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setText(value);
  }

  function handleChangeText(typedText: string): void {
    const nextText = limitInsertion(text, typedText, maxLength);
    setText(nextText);
    onChangeText(nextText);
  }

  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      value={text}
      onChangeText={handleChangeText}
      onFocus={(event) => {
        setFocusedField?.(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedField?.(null);
        onBlur?.(event);
      }}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.tint}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_CONTENT_FONT_SCALE}
      disableFullscreenUI
      style={[styles.input, { fontFamily, fontSize, color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
