import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';

interface InspectorColumnsProps {
  hasTwoColumns: boolean;
  children: [ReactElement, ReactElement];
}

/** Scrolls two sections, side by side or one above the other. */
export function InspectorColumns({ hasTwoColumns, children }: InspectorColumnsProps): ReactElement {
  const [firstSection, secondSection] = children;
  return (
    <FormScrollView contentStyle={[styles.content, hasTwoColumns && styles.row]}>
      <View style={hasTwoColumns && styles.column}>{firstSection}</View>
      <View style={hasTwoColumns && styles.column}>{secondSection}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, gap: 16 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
