import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { getNextCue, isGoActive } from '@/src/perform/cueNavigation';
import type { Cue } from '@/src/project/types';
import { usePerformStore, useProjectStore } from '@/src/runtime/projectContext';
import { CueRowLabel } from '@/src/screens/shared/CueRowLabel';
import { formatCueSummary } from '@/src/screens/shared/cueText';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

interface SetlistRowProps {
  cue: Cue;
  cueIdBelow: string | undefined;
  onSelect: (cueId: string) => void;
}

function useRowTag(cueId: string): 'Next' | 'Standby' | null {
  const cues = useProjectStore((state) => state.content.cues);
  const triggerMode = useProjectStore((state) => state.content.project.cueTriggerMode);
  return usePerformStore((state) => {
    if (getNextCue(cues, state, triggerMode)?.id !== cueId) return null;
    return isGoActive(state, triggerMode) ? 'Standby' : 'Next';
  });
}

export const SetlistRow = memo(function SetlistRow({
  cue,
  cueIdBelow,
  onSelect,
}: SetlistRowProps): ReactElement {
  const { colors } = useTheme();
  const isCurrent = usePerformStore((state) => state.currentCueId === cue.id);
  const isAboveCurrent = usePerformStore((state) => state.currentCueId === cueIdBelow);
  const tag = useRowTag(cue.id);
  const isStandby = tag === 'Standby';
  const labelParts = [
    `Cue ${cue.position + 1}: ${cue.title}`,
    formatCueSummary(cue),
    isCurrent && 'Current',
    tag,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      isMultiTouch
      onPress={() => onSelect(cue.id)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View
        style={[
          styles.content,
          isCurrent && [
            styles.currentContent,
            { backgroundColor: colors.tintFill, borderColor: colors.tintFill },
          ],
          isStandby && { borderColor: colors.warning },
        ]}
      >
        <CueRowLabel cue={cue} isHighlighted={isCurrent} />
        {tag && (
          <View
            style={[
              styles.tag,
              { backgroundColor: isStandby ? colors.warning : colors.surfaceRaised },
            ]}
          >
            <Text
              variant="caption"
              weight="bold"
              color={isStandby ? 'background' : 'tint'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.tagText}
            >
              {tag}
            </Text>
          </View>
        )}
      </View>
      {!isCurrent && !isAboveCurrent && !isStandby && (
        <View style={[styles.separator, { backgroundColor: colors.border }]} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 8 },
  currentRow: { paddingVertical: 4 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingVertical: 6,
    paddingLeft: 2,
    paddingRight: 10,
    gap: 8,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  currentContent: { minHeight: 80 },
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 7 },
  tagText: { fontSize: 12, letterSpacing: 0.3, textTransform: 'uppercase' },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
});
