import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

interface StatusLineProps {
  text: string;
  isWarning: boolean;
}

/** A hint or a warning. It reserves two lines, so that nothing moves when the text changes. */
export function StatusLine({ text, isWarning }: StatusLineProps): ReactElement {
  return (
    <View accessible role={isWarning ? 'alert' : undefined} style={styles.line}>
      {isWarning && <Icon name="alert" size={18} color="warning" />}
      <Text
        variant="caption"
        weight={isWarning ? 'semibold' : 'regular'}
        color={isWarning ? 'warning' : 'textMuted'}
        isCentered={!isWarning}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    gap: 8,
  },
  text: { flexShrink: 1 },
});
