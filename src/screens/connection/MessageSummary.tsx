import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { Text } from '@/src/components/Text';
import type { DeliveryStatus, MessageLogEntry } from '@/src/connection/messageLogStore';
import { describeMessage, formatHexBytes } from '@/src/midi/descriptions';
import { useSettingsStore } from '@/src/runtime/appContext';
import { MAX_BAR_FONT_SCALE, MAX_CONTENT_FONT_SCALE } from '@/src/theme/typography';

const STATUS_LABELS: Record<DeliveryStatus, string> = {
  sent: 'sent',
  notSent: 'not sent',
  notConfirmed: 'not confirmed',
};

interface MessageSummaryProps {
  entry: MessageLogEntry;
  /** Keeps the text to one line of limited size, for a bar of fixed height. */
  isSingleLine?: boolean;
  /** Shown under the bytes. */
  caption?: ReactElement;
}

/** A message's bytes, description and delivery status, as the cells of a row. */
export function MessageSummary({
  entry,
  isSingleLine,
  caption,
}: MessageSummaryProps): ReactElement {
  const firstProgramNumber = useSettingsStore(({ settings }) => settings.firstProgramNumber);
  const isSent = entry.status === 'sent';
  const textProps = {
    color: isSent ? 'textPrimary' : 'textMuted',
    numberOfLines: isSingleLine ? 1 : undefined,
    maxFontSizeMultiplier: isSingleLine ? MAX_BAR_FONT_SCALE : MAX_CONTENT_FONT_SCALE,
  } as const;

  return (
    <>
      <View style={styles.bytes}>
        <Text {...textProps} variant="mono" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatHexBytes(entry.bytes)}
        </Text>
        {caption}
      </View>
      <Text {...textProps} variant="subhead" style={styles.description}>
        {describeMessage(entry.bytes, firstProgramNumber)}
      </Text>
      {isSent ? (
        <View role="img" aria-label={STATUS_LABELS.sent}>
          <Icon name="check" size={18} color="success" />
        </View>
      ) : (
        <Text variant="caption" color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {STATUS_LABELS[entry.status]}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bytes: { minWidth: 90 },
  description: { flex: 1 },
});
