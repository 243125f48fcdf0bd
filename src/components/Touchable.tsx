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
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onStart(() => onPress())
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={disabled ? undefined : () => onPress()}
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
