// Renders assets/icon.svg to every icon and splash image in assets/generated/.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS } from '@/e2e/support/browser';

import { REPOSITORY_ROOT } from './expoCli';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The top-level groups of the SVG to draw. */
  layerIds: ('backdrop' | 'lit-pad' | 'silhouette')[];
  /** CSS declarations for the SVG element. */
  style?: string;
}

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets');

// A launcher shows the middle 72 dp of a 108 dp layer and uses the rest for motion effects.
const ADAPTIVE_LAYER = { sizePx: 432, style: `scale: ${72 / 108}; overflow: visible` };

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'app-icon.png', sizePx: 1024, layerIds: ['backdrop', 'lit-pad'] },
  { fileName: 'android-background.png', layerIds: ['backdrop'], ...ADAPTIVE_LAYER },
  { fileName: 'android-foreground.png', layerIds: ['lit-pad'], ...ADAPTIVE_LAYER },
  { fileName: 'android-monochrome.png', layerIds: ['silhouette'], ...ADAPTIVE_LAYER },
  { fileName: 'splash.png', sizePx: 768, layerIds: ['lit-pad'] },
  {
    fileName: 'bridge-icon.png',
    sizePx: 256,
    layerIds: ['backdrop', 'lit-pad'],
    style: 'border-radius: 22%',
  },
];

function createPageHtml(svg: string, { layerIds, style = '' }: IconVariant): string {
  return `
    <style>
      body { margin: 0; overflow: hidden }
      svg { display: block; ${style} }
      svg > g { display: none }
      ${layerIds.map((id) => `#${id}`).join(', ')} { display: inline }
    </style>
    ${svg}`;
}

async function main(): Promise<void> {
  const svg = await readFile(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(BROWSER_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    for (const variant of ICON_VARIANTS) {
      const outputPath = path.join(ASSETS_DIRECTORY, 'generated', variant.fileName);
      await page.setViewportSize({ width: variant.sizePx, height: variant.sizePx });
      await page.setContent(createPageHtml(svg, variant));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${path.relative(REPOSITORY_ROOT, outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

void main();
