import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';

/** Numbered instructions under a list row. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <Text
            variant="subhead"
            color="textMuted"
            weight="semibold"
            isCentered
            style={styles.number}
          >
            {index + 1}
          </Text>
          <Text variant="subhead" color="textMuted" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 16, paddingBottom: 14, gap: 8 },
  step: { flexDirection: 'row', gap: 10 },
  number: { minWidth: 24 },
  text: { flex: 1 },
});
