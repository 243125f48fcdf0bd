import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from '@/src/components/Text';

export function FieldError({ message }: { message: string }): ReactElement {
  // The alert role alone announces nothing on iOS or Android.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="subhead" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
});
