import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { Text } from './Text';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.textMuted} />
      <Text variant="subhead" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
