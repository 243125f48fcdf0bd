import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, isIconName } from '@/src/components/Icon';
import type { Control } from '@/src/project/types';
import { useTheme } from '@/src/theme/useTheme';

import { getControlColors, UNDELIVERED_COLOR } from './controlColors';
import { ControlLabel } from './ControlLabel';
import type { ControlFrame } from './gridMetrics';
import { getPadLayout, INDICATOR_THICKNESS } from './padLayout';

export interface FaceProps {
  control: Pick<Control, 'kind' | 'label' | 'icon' | 'color' | 'orientation'>;
  frame: Pick<ControlFrame, 'width' | 'height' | 'borderRadius'>;
  isUndelivered?: boolean;
  /** Points at the top edge that stay empty, for the layout editor's caption. */
  topInset?: number;
  /** Draws the outline dashed, as in edit mode. */
  isDashed?: boolean;
}

/** Draws a button, a small button or a toggle: tinted at rest, solid while `isActive`. */
export function PadFace({
  control,
  frame,
  isActive,
  isUndelivered,
  topInset = 0,
  isDashed,
}: FaceProps & { isActive: boolean }): ReactElement {
  const theme = useTheme().colors;
  const { kind, label, icon } = control;
  const { width, height, borderRadius } = frame;
  const colors = getControlColors(isUndelivered ? UNDELIVERED_COLOR : control.color, theme.surface);
  const layout = getPadLayout(
    { kind, label, hasIcon: isIconName(icon) },
    { width, height: height - topInset },
  );
  const accentColor = isActive ? colors.activeContent : colors.restIcon;
  const isToggleRow = kind === 'toggle' && layout.isRow;

  return (
    <View
      style={[
        styles.face,
        layout.isRow && styles.row,
        isDashed && styles.dashed,
        {
          width,
          height,
          borderRadius,
          paddingTop: topInset,
          paddingHorizontal: layout.padding,
          gap: layout.gap,
          backgroundColor: isActive ? colors.activeFill : colors.restFill,
          borderColor: isDashed ? colors.restIcon : colors.restBorder,
        },
      ]}
    >
      {isIconName(icon) && layout.iconSize > 0 && (
        <Icon name={icon} size={layout.iconSize} customColor={accentColor} />
      )}
      {label !== '' && (
        <ControlLabel
          label={label}
          fit={layout.labelFit}
          color={isActive ? colors.activeContent : theme.textPrimary}
          style={isToggleRow ? styles.leadingLabel : styles.centeredLabel}
        />
      )}
      {kind === 'toggle' && (
        <View
          style={[
            styles.indicator,
            layout.isRow ? { height: layout.indicatorLength } : { width: layout.indicatorLength },
            isActive ? styles.litIndicator : { borderColor: accentColor },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  row: { flexDirection: 'row' },
  dashed: { borderStyle: 'dashed' },
  centeredLabel: { flexShrink: 1, maxWidth: '100%', textAlign: 'center' },
  leadingLabel: { flex: 1 },
  indicator: {
    width: INDICATOR_THICKNESS,
    height: INDICATOR_THICKNESS,
    borderRadius: INDICATOR_THICKNESS / 2,
    borderWidth: 2,
    opacity: 0.6,
  },
  litIndicator: {
    backgroundColor: '#FFFFFF',
    borderColor: '#FFFFFF',
    boxShadow: '0 0 0 2px rgba(0, 0, 0, 0.3)',
    opacity: 1,
  },
});
