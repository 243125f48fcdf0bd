import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { FONT_WEIGHTS } from '@/src/theme/typography';

import { LABEL_LINE_HEIGHT_RATIO, type LabelFit } from './fitLabel';

interface ControlLabelProps {
  label: string;
  fit: LabelFit;
  color: string;
  style?: StyleProp<TextStyle>;
}

/** The size of a control sets its text size, so the system text scale does not apply. */
export function ControlLabel({ label, fit, color, style }: ControlLabelProps): ReactElement {
  const { fontSize, lineCount, rotatedBox } = fit;
  const text = (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        FONT_WEIGHTS.semibold,
        style,
        { color, fontSize, lineHeight: fontSize * LABEL_LINE_HEIGHT_RATIO },
      ]}
    >
      {label}
    </Text>
  );

  if (!rotatedBox) return text;
  return (
    <View style={[styles.box, rotatedBox]}>
      <View style={[styles.rotated, { width: rotatedBox.height }]}>{text}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
