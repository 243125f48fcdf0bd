import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { AboveKeyboard } from './AboveKeyboard';
import { OverlayHost } from './overlays/Overlay';

interface ScreenProps {
  /** False keeps the content at full height while the keyboard is up. Overlays always avoid it. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The root of every screen. It hosts the screen's sheets, dialogs and menus. */
export function Screen({ avoidsKeyboard = true, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <OverlayHost>
        <AboveKeyboard isEnabled={avoidsKeyboard}>{children}</AboveKeyboard>
      </OverlayHost>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
