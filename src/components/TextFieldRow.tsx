import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIST_ROW_HEIGHT } from './ListRow';
import { RowSeparator } from './ListSection';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** A list row with `label` at the leading edge and the input in the rest of the row. */
export function TextFieldRow(props: TextFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowSeparator />
      <Text aria-hidden>{props.label}</Text>
      <TextField style={styles.input} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16, gap: 16 },
  input: { flex: 1, minHeight: LIST_ROW_HEIGHT, textAlign: 'right' },
});
