import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import type { Cue } from '@/src/project/types';

import { formatCueSummary } from './cueText';

interface CueRowLabelProps {
  cue: Pick<Cue, 'position' | 'title' | 'tempo' | 'key' | 'sceneNumber'>;
  /** Larger and white, for a row on `tintFill`. */
  isHighlighted?: boolean;
}

/** A cue's number, title and details, as every list of cues shows them. */
export function CueRowLabel({ cue, isHighlighted = false }: CueRowLabelProps): ReactElement {
  const summary = formatCueSummary(cue);
  const secondaryColor = isHighlighted ? 'onTintFill' : 'textMuted';
  return (
    <View style={styles.label}>
      <Text weight="medium" color={secondaryColor} isTabular style={styles.number}>
        {cue.position + 1}
      </Text>
      <View style={styles.titles}>
        <Text
          variant={isHighlighted ? 'smallTitle' : 'row'}
          color={isHighlighted ? 'onTintFill' : 'textPrimary'}
          numberOfLines={1}
        >
          {cue.title}
        </Text>
        {summary !== '' && (
          <Text variant="subhead" color={secondaryColor} numberOfLines={1}>
            {summary}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: { minWidth: 34, textAlign: 'right' },
  titles: { flex: 1 },
});
