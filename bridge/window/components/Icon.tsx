import type { ReactElement } from 'react';

interface IconProps {
  /** SVG path data from @mdi/js, the icon set that the app uses. */
  path: string;
  color: 'tint' | 'muted' | 'warning';
}

export function Icon({ path, color }: IconProps): ReactElement {
  return (
    <svg className={`icon ${color}`} viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}
