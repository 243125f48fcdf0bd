import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowSeparator } from '@/src/components/ListSection';
import { Touchable } from '@/src/components/Touchable';
import { playSelectionHaptic } from '@/src/services/haptics';
import { CONTROL_COLORS, MIN_TOUCH_SIZE } from '@/src/theme/tokens';

const COLOR_ENTRIES = Object.entries(CONTROL_COLORS);
const HALF_COLOR_COUNT = COLOR_ENTRIES.length / 2;

/** The width that shows every swatch in one row. */
export const SWATCH_ROW_WIDTH = COLOR_ENTRIES.length * MIN_TOUCH_SIZE;

interface ColorSwatchesProps {
  value: string;
  onChange: (color: string) => void;
}

/** The palette. It wraps into two equal rows before a swatch gets too narrow for a thumb. */
export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  function selectColor(color: string): void {
    onChange(color);
    playSelectionHaptic();
  }

  const swatches = COLOR_ENTRIES.map(([name, color]) => {
    const isSelected = color === value.toUpperCase();
    return (
      <Touchable
        key={name}
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => selectColor(color)}
        style={styles.touchTarget}
      >
        <View style={[styles.ring, { borderColor: isSelected ? color : 'transparent' }]}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </View>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.palette}>
      <RowSeparator />
      <View style={styles.half}>{swatches.slice(0, HALF_COLOR_COUNT)}</View>
      <View style={styles.half}>{swatches.slice(HALF_COLOR_COUNT)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 2 },
  half: { flexGrow: 1, flexBasis: SWATCH_ROW_WIDTH / 2, flexDirection: 'row' },
  touchTarget: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: 18 },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
