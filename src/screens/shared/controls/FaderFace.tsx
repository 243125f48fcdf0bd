import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon, isIconName } from '@/src/components/Icon';
import { FONT_WEIGHTS } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { getControlColors, UNDELIVERED_COLOR } from './controlColors';
import { ControlLabel } from './ControlLabel';
import { getFaderLayout, getHeaderRowPadding, getTrackLength } from './faderLayout';
import type { FaceProps } from './PadFace';

const MAX_CAP_LENGTH = 20;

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

  // The end of the fill holds the grip, and stays in view at 0.
  const capLength = Math.min(MAX_CAP_LENGTH, getTrackLength(control.orientation, frame) / 4);
  const gripThickness = Math.max(2, capLength / 4);
  const gripMargin = (capLength - gripThickness) / 2;
  const gripStyle = isVertical
    ? { height: gripThickness, marginTop: gripMargin }
    : { width: gripThickness, marginRight: gripMargin };

  const fillStyle = useAnimatedStyle(() => {
    const emptyFraction = 1 - fraction.get();
    const percent = emptyFraction * 100;
    const capOffset = emptyFraction * capLength;
    return isVertical
      ? { transform: [{ translateY: `${percent}%` }, { translateY: -capOffset }] }
      : { transform: [{ translateX: `${-percent}%` }, { translateX: capOffset }] };
  });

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
        <Animated.View
          style={[
            styles.fill,
            !isVertical && styles.horizontalFill,
            { backgroundColor: colors.activeFill },
            fillStyle,
          ]}
        >
          <View style={[styles.grip, gripStyle]} />
        </Animated.View>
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
  fill: { flex: 1, alignItems: 'center' },
  horizontalFill: { alignItems: 'flex-end', justifyContent: 'center' },
  iconArea: { position: 'absolute', inset: 4, alignItems: 'center', justifyContent: 'flex-end' },
  horizontalIconArea: { alignItems: 'flex-start', justifyContent: 'center' },
  // The disc keeps the icon legible on both the fill and the empty track.
  iconDisc: { padding: 5, borderRadius: 20, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  grip: { width: '50%', height: '50%', borderRadius: 3, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
});
