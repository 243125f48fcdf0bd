import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';

import type { CaptionLayout } from './captionLayout';

interface ControlCaptionProps {
  layout: CaptionLayout;
  isShared: boolean;
  isDuplicate: boolean;
}

/** A control's MIDI number, with its shared mark and its duplicate warning. */
export function ControlCaption({
  layout,
  isShared,
  isDuplicate,
}: ControlCaptionProps): ReactElement {
  const { text, fontSize, lineHeight, paddingTop, paddingLeft, gap } = layout;
  return (
    <View
      style={[
        styles.caption,
        layout.isCompact ? styles.centered : { paddingLeft },
        layout.isStacked && styles.stacked,
        layout.isStacked && !layout.isCompact && styles.leading,
        { paddingTop, columnGap: gap },
      ]}
    >
      {(isShared || isDuplicate) && (
        <View style={[styles.marks, { height: lineHeight, gap }]}>
          {isShared && <Icon name="link-variant" size={fontSize} color="textPrimary" />}
          {isDuplicate && <Icon name="alert" size={fontSize + 1} color="warning" />}
        </View>
      )}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, { fontSize, lineHeight }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  centered: { justifyContent: 'center' },
  stacked: { flexDirection: 'column-reverse' },
  leading: { alignItems: 'flex-start' },
  marks: { flexDirection: 'row', alignItems: 'center' },
  text: { opacity: 0.85 },
});
