import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

interface AboveKeyboardProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Fills the part of the screen that the keyboard leaves free. */
export function AboveKeyboard({ isEnabled = true, children }: AboveKeyboardProps): ReactElement {
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} style={styles.container}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
