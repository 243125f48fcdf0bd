import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface AboveKeyboardProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/**
 * Fills the part of the screen that the keyboard leaves free. `children` must pad for the bottom
 * safe area: that padding goes behind the keyboard, so it leaves no gap above it.
 */
export function AboveKeyboard({ isEnabled = true, children }: AboveKeyboardProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEnabled}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
