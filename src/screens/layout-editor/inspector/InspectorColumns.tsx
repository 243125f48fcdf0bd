import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScrollView } from '@/src/components/FormScrollView';

import { SWATCH_ROW_WIDTH } from './ColorSwatches';

/** The width that keeps Number, Auto-assign and the stepper in one row. */
const MIN_SECOND_COLUMN_WIDTH = 348;

interface InspectorColumnsProps {
  hasTwoColumns: boolean;
  children: [ReactElement, ReactElement];
}

/** Scrolls two sections, side by side or one above the other. */
export function InspectorColumns({ hasTwoColumns, children }: InspectorColumnsProps): ReactElement {
  const [firstSection, secondSection] = children;
  return (
    <FormScrollView contentStyle={[styles.content, hasTwoColumns && styles.row]}>
      <View style={hasTwoColumns && styles.firstColumn}>{firstSection}</View>
      <View style={hasTwoColumns && styles.secondColumn}>{secondSection}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, gap: 16 },
  row: { flexDirection: 'row' },
  firstColumn: { flexGrow: 1, flexShrink: 1, flexBasis: SWATCH_ROW_WIDTH },
  secondColumn: { flexGrow: 1, flexBasis: MIN_SECOND_COLUMN_WIDTH },
});
