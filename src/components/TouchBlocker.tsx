import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The longest pause between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent and takes every new touch. Fingers that are already down are unaffected. */
export function TouchBlocker(): ReactElement {
  return <View style={styles.blocker} />;
}

const styles = StyleSheet.create({
  // On Android, Gesture Handler passes touches through a view that has no background or that has
  // an opacity under 0.1.
  blocker: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.004)' },
});
