import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface GridItemProps {
  label: string;
  /** Called for a screen reader's tap. The grid's gestures handle touches. */
  onActivate: () => void;
  isDimmed: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Positions a control or an empty cell, and exposes it to screen readers as a button. */
export function GridItem({
  label,
  onActivate,
  isDimmed,
  style,
  children,
}: GridItemProps): ReactElement {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      // Without this, VoiceOver touches the item's centre, which the inspector can cover.
      onAccessibilityTap={onActivate}
      style={[styles.item, isDimmed && styles.dimmed, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute' },
  dimmed: { opacity: 0.4 },
});
