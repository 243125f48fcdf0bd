import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listScenes, showScene } from './support/scenes';

// The rules about roles, names, states and contrast, which also hold on a device.
const AXE_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

// Between them these cover both layouts and both themes.
const VARIANTS = [
  ['tablet', 'stage'],
  ['phone', 'light'],
] as const;

for (const scene of listScenes()) {
  for (const [size, theme] of VARIANTS) {
    test(`${scene.name} has roles, names and contrast (${size}, ${theme})`, async ({ page }) => {
      await showScene(page, scene, size, theme);

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(AXE_RULES)
        .analyze();

      const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
      expect(failures).toEqual([]);
    });
  }
}
