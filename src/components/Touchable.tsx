import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getActivationProps } from './activationProps';

/** A performer may rest a finger on a button and lift it on the beat. */
const MAX_TAP_DURATION_MS = 10 * 60 * 1000;

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  /**
   * Set this beside live controls: an active gesture cancels React Native's own touches, so only
   * another gesture can be tapped while a fader or a pad is held.
   */
  isMultiTouch?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every button and row. It dims while pressed. */
export function Touchable({ isMultiTouch, style, ...props }: TouchableProps): ReactElement {
  if (isMultiTouch) return <GestureTouchable style={style} {...props} />;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

function GestureTouchable({
  onPress,
  disabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  function handlePress(): void {
    if (!disabled) onPress();
  }

  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    // Not `onStart`: on iOS a tap never activates if a second finger lands on the same button.
    .onTouchesUp(({ numberOfTouches }) => {
      if (numberOfTouches === 0) handlePress();
    })
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-disabled={disabled}
        {...getActivationProps(handlePress)}
        style={[style, isPressed && styles.pressed, disabled && styles.disabled]}
        {...props}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
