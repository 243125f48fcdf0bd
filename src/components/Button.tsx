import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/src/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/src/theme/typography';

import { ButtonSurface, type ButtonVariant } from './ButtonSurface';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  color?: ColorName;
  /** `large` is for the main action of an empty state or a sheet; `small` fits crowded bars. */
  size?: 'small' | 'regular' | 'large';
}

/** A text pill. */
export function Button({
  label,
  icon,
  variant = 'glass',
  color = 'tint',
  size = 'regular',
  ...touchableProps
}: ButtonProps): ReactElement {
  const contentColor = variant === 'filled' ? 'onTintFill' : color;
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <ButtonSurface variant={variant} style={variant !== 'plain' && styles[size]}>
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <Text
          variant={size === 'large' ? 'headline' : 'button'}
          weight={variant === 'filled' ? 'semibold' : 'medium'}
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </ButtonSurface>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, 'size'> {
  icon: IconName;
}

/** A round button. `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  variant = 'glass',
  color = 'tint',
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <ButtonSurface variant={variant}>
        <Icon name={icon} color={variant === 'filled' ? 'onTintFill' : color} />
      </ButtonSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  small: { paddingHorizontal: 12 },
  regular: { paddingHorizontal: 16 },
  large: { paddingHorizontal: 32, minHeight: 50, borderRadius: 25 },
  label: { flexShrink: 1 },
});
