import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/Text';
import { useWindowLayout } from '@/src/hooks/useWindowLayout';
import { useMessageLogStore } from '@/src/runtime/appContext';
import { RADII } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useCardColor } from '@/src/theme/useTheme';

import { MessageSummary } from './MessageSummary';

const ROW_HEIGHT = 26;
const VERTICAL_PADDING = 4;

/**
 * The newest messages, for teaching. Two rows show a press with its release. The height is fixed,
 * so the grid never moves.
 */
export function LatestMessages(): ReactElement {
  const backgroundColor = useCardColor();
  const entries = useMessageLogStore((state) => state.entries);
  const rowCount = useWindowLayout().isShort ? 1 : 2;
  const height = rowCount * ROW_HEIGHT + 2 * VERTICAL_PADDING;

  return (
    <View
      role="group"
      aria-label="Latest messages"
      style={[styles.strip, { backgroundColor, height }]}
    >
      {entries.length === 0 && (
        <Text
          variant="subhead"
          color="textMuted"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          Play a control to see its message.
        </Text>
      )}
      {/* Keyed by index, so a moving fader updates the rows instead of remounting them. */}
      {entries.slice(0, rowCount).map((entry, index) => (
        <View key={index} style={styles.row}>
          <MessageSummary entry={entry} isSingleLine />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADII.section },
  row: { flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT, gap: 8 },
});
