import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function isIconName(name: string | null): name is IconName {
  return name !== null && Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

export function listIconNames(): IconName[] {
  return Object.keys(MaterialCommunityIcons.glyphMap) as IconName[];
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the theme, such as a control's. It overrides `color`. */
  customColor?: string;
}

/** A decorative glyph: the element around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'tint', customColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={customColor ?? colors[color]}
    />
  );
}
