import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const MIN_ICON_CONTRAST = 4.5;

/** Replaces a control's colour while its last message is undelivered. */
export const UNDELIVERED_COLOR = '#8E8E93';

export interface ControlColors {
  restFill: string;
  restBorder: string;
  /** The control's colour, adjusted until it is legible on the pane. */
  restIcon: string;
  activeFill: string;
  activeContent: string;
}

// A cue change draws up to 96 controls from a handful of colours.
const colorsByKey = new Map<string, ControlColors>();

/** Derives the colours of a control with hex colour `color` on a pane of colour `surface`. */
export function getControlColors(color: string, surface: string): ControlColors {
  const key = color + surface;
  const colors = colorsByKey.get(key) ?? deriveControlColors(color, surface);
  colorsByKey.set(key, colors);
  return colors;
}

function deriveControlColors(color: string, surface: string): ControlColors {
  const baseColor = colord(color);
  return {
    restFill: baseColor.alpha(0.17).toRgbString(),
    restBorder: baseColor.alpha(0.3).toRgbString(),
    restIcon: findLegibleShade(color, surface),
    activeFill: color,
    activeContent: baseColor.contrast(BLACK) >= baseColor.contrast(WHITE) ? BLACK : WHITE,
  };
}

function findLegibleShade(color: string, surface: string): string {
  const lightnessStep = colord(surface).isDark() ? 0.04 : -0.04;
  let shade = colord(color);
  while (shade.contrast(surface) < MIN_ICON_CONTRAST) shade = shade.lighten(lightnessStep);
  return shade.toHex();
}
