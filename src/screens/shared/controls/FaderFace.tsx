import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { Icon, isIconName } from '@/src/components/Icon';
import { FONT_WEIGHTS } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { getControlColors, UNDELIVERED_COLOR } from './controlColors';
import { ControlLabel } from './ControlLabel';
import { FaderFill } from './FaderFill';
import { getFaderLayout, getHeaderRowPadding, getTrackLength } from './faderLayout';
import type { FaceProps } from './PadFace';

interface FaderFaceProps extends FaceProps {
  /** The filled part of the track, 0 to 1. It is drawn on the UI thread. */
  fraction: DerivedValue<number>;
  /** Null leaves the number out. */
  value: number | null;
}

export function FaderFace({
  control,
  frame,
  fraction,
  value,
  isUndelivered,
  topInset = 0,
  isDashed,
}: FaderFaceProps): ReactElement {
  const { colors: theme, isDark } = useTheme();
  const { width, height, borderRadius } = frame;
  const colors = getControlColors(isUndelivered ? UNDELIVERED_COLOR : control.color, theme.surface);
  const layout = getFaderLayout(control.label, control.orientation, frame);
  const isVertical = control.orientation === 'vertical';

  const label = (
    <ControlLabel
      label={control.label}
      fit={layout.labelFit}
      color={theme.textPrimary}
      style={layout.hasHeaderRow ? styles.leadingLabel : styles.centeredLabel}
    />
  );
  const headerStyle = layout.hasHeaderRow
    ? {
        height: layout.valueHeight,
        marginTop: topInset,
        paddingHorizontal: getHeaderRowPadding(width),
      }
    : { height: Math.max(layout.valueHeight, topInset) };

  return (
    <View
      style={[
        styles.face,
        isDashed && styles.dashed,
        {
          width,
          height,
          borderRadius,
          paddingHorizontal: layout.padding,
          paddingBottom: layout.hasHeaderRow ? layout.padding : 0,
          backgroundColor: colors.restFill,
          borderColor: isDashed ? colors.restIcon : colors.restBorder,
        },
      ]}
    >
      <View style={[styles.header, headerStyle]}>
        {layout.hasHeaderRow && label}
        <Text
          allowFontScaling={false}
          style={[styles.value, { fontSize: layout.valueFontSize, color: theme.textPrimary }]}
        >
          {value}
        </Text>
      </View>
      <View
        style={[
          styles.track,
          isDark ? styles.darkTrack : styles.lightTrack,
          { borderRadius: Math.max(borderRadius - layout.padding - 1, 4) },
        ]}
      >
        <FaderFill
          fraction={fraction}
          color={colors.activeFill}
          isVertical={isVertical}
          trackLength={getTrackLength(control.orientation, frame)}
        />
        {isIconName(control.icon) && layout.iconSize > 0 && (
          <View style={[styles.iconArea, !isVertical && styles.horizontalIconArea]}>
            <View style={styles.iconDisc}>
              <Icon name={control.icon} size={layout.iconSize} color="onTintFill" />
            </View>
          </View>
        )}
      </View>
      {!layout.hasHeaderRow && (
        <View style={[styles.footer, { height: layout.labelHeight }]}>{label}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  footer: { justifyContent: 'center' },
  value: { ...FONT_WEIGHTS.bold, fontVariant: ['tabular-nums'] },
  leadingLabel: { flex: 1 },
  centeredLabel: { textAlign: 'center' },
  track: { flex: 1, overflow: 'hidden' },
  darkTrack: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  lightTrack: { backgroundColor: 'rgba(255, 255, 255, 0.55)' },
  iconArea: { position: 'absolute', inset: 4, alignItems: 'center', justifyContent: 'flex-end' },
  horizontalIconArea: { alignItems: 'flex-start', justifyContent: 'center' },
  // The disc keeps the icon legible on both the fill and the empty track.
  iconDisc: { padding: 5, borderRadius: 20, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
});
