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
  const { text, channelText, hasMarkLine, fontSize, lineHeight, paddingTop, paddingLeft, gap } =
    layout;
  const textProps = {
    allowFontScaling: false,
    numberOfLines: 1,
    style: [styles.text, { fontSize, lineHeight }],
  };
  const marks = (isShared || isDuplicate) && (
    <View style={[styles.row, { height: lineHeight, gap }]}>
      {isShared && <Icon name="link-variant" size={fontSize} color="textPrimary" />}
      {isDuplicate && <Icon name="alert" size={fontSize + 1} color="warning" />}
    </View>
  );

  return (
    <View
      style={[
        styles.caption,
        { paddingTop },
        layout.isCentered ? styles.centered : { paddingLeft },
      ]}
    >
      <View style={[styles.row, { gap }]}>
        {!hasMarkLine && marks}
        <Text {...textProps}>{text}</Text>
      </View>
      {channelText !== null && <Text {...textProps}>{channelText}</Text>}
      {hasMarkLine && marks}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: 0, left: 0, right: 0 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { opacity: 0.85 },
});
