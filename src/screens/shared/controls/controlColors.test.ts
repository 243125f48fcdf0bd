import { colord } from 'colord';

import { CONTROL_COLORS, LIGHT_COLORS, STAGE_COLORS } from '@/src/theme/tokens';

import { getControlColors, UNDELIVERED_COLOR } from './controlColors';

// An imported project can hold any colour, including the colours of the panes.
const colors = [
  ...Object.values(CONTROL_COLORS),
  UNDELIVERED_COLOR,
  '#000000',
  '#FFFFFF',
  '#1C1C1E',
];

test.each(colors)('the label of an active %s control has a contrast of 4.5', (color) => {
  const { activeFill, activeContent } = getControlColors(color, STAGE_COLORS.surface);

  expect(colord(activeContent).contrast(activeFill)).toBeGreaterThanOrEqual(4.5);
});

describe.each([STAGE_COLORS.surface, LIGHT_COLORS.surface])('on surface %s', (surface) => {
  test.each(colors)('the icon of a resting %s control has a contrast of 4.5', (color) => {
    const { restIcon } = getControlColors(color, surface);

    expect(colord(restIcon).contrast(surface)).toBeGreaterThanOrEqual(4.5);
  });
});
