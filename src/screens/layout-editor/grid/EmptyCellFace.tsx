import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { useTheme } from '@/src/theme/useTheme';

interface EmptyCellFaceProps {
  borderRadius: number;
  /** False if a control that this cue does not show is in the way of a new one. */
  isFree: boolean;
}

export const EmptyCellFace = memo(function EmptyCellFace({
  borderRadius,
  isFree,
}: EmptyCellFaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cell,
        { borderRadius, borderColor: colors.border },
        !isFree && { backgroundColor: colors.surfaceRaised },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={isFree ? 'plus' : 'layers-outline'} size={20} color="textMuted" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  icon: { opacity: 0.6 },
});
