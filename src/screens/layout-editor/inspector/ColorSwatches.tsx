import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowSeparator } from '@/src/components/ListSection';
import { Touchable } from '@/src/components/Touchable';
import { playSelectionHaptic } from '@/src/services/haptics';
import { CONTROL_COLORS, MIN_TOUCH_SIZE } from '@/src/theme/tokens';

interface ColorSwatchesProps {
  value: string;
  onChange: (color: string) => void;
  /** False splits the ten colours into two rows, so that each stays wide enough for a thumb. */
  isSingleRow: boolean;
}

export function ColorSwatches({ value, onChange, isSingleRow }: ColorSwatchesProps): ReactElement {
  function selectColor(color: string): void {
    onChange(color);
    playSelectionHaptic();
  }

  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      <RowSeparator />
      {Object.entries(CONTROL_COLORS).map(([name, color]) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => selectColor(color)}
            style={[styles.touchTarget, { flexBasis: isSingleRow ? 0 : '19%' }]}
          >
            <View style={[styles.ring, { borderColor: isSelected ? color : 'transparent' }]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingVertical: 2 },
  touchTarget: {
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: 18 },
  swatch: { width: 28, height: 28, borderRadius: 14 },
});
