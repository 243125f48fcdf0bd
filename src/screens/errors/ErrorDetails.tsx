import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/src/components/Text';
import { getErrorMessage } from '@/src/utils/errors';

/** The technical message of `error` in small print, which users can copy into a bug report. */
export function ErrorDetails({ error }: { error: unknown }): ReactElement {
  return (
    <Text
      variant="monoCaption"
      color="textMuted"
      isCentered
      selectable
      numberOfLines={6}
      style={styles.details}
    >
      {getErrorMessage(error)}
    </Text>
  );
}

const styles = StyleSheet.create({
  details: { width: '100%', marginTop: 8 },
});
