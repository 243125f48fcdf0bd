import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { OverlayHost } from './overlays/Overlay';

/** The root of every screen. It hosts the sheets, dialogs and menus, and ends above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <OverlayHost>{children}</OverlayHost>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
