import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';
import { useTheme } from '@/src/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A short label on a rounded fill. */
export function Chip({ label, icon, trailingIcon, isSelected }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = isSelected ? 'onTintFill' : 'textMuted';
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.tintFill : colors.surfaceRaised },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text
        variant="button"
        weight="semibold"
        color={isSelected ? 'onTintFill' : 'textPrimary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={iconColor} />}
    </View>
  );
}

export function ChipButton({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps & Omit<TouchableProps, 'children'>): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.touchTarget, style]} {...touchableProps}>
      <Chip label={label} icon={icon} trailingIcon={trailingIcon} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: 12,
    gap: 6,
    borderRadius: RADII.section,
  },
  label: { flexShrink: 1 },
  touchTarget: { paddingVertical: 4 },
});
