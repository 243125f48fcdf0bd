import path from 'node:path';

import { build } from 'esbuild';

import { LIGHT_COLORS, RADII, STAGE_COLORS } from '@/src/theme/tokens';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

let cachedAssets: Promise<Map<string, Uint8Array>> | undefined;

/** Formats `{ textMuted: '#98989F' }` as `--<prefix>-textMuted: #98989F;`. */
function formatCssVariables(prefix: string, tokens: object, unit = ''): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join(' ');
}

function createThemeCss(): string {
  return `
    :root { ${formatCssVariables('color', STAGE_COLORS)} ${formatCssVariables('radius', RADII, 'px')} }
    @media (prefers-color-scheme: light) { :root { ${formatCssVariables('color', LIGHT_COLORS)} } }`;
}

/** Bundles bridge/window/ in memory. Resolves to the content of each file, by file name. */
export async function bundleWindowAssets(): Promise<Map<string, Uint8Array>> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [
      'bridge/window/index.html',
      'bridge/window/main.tsx',
      'bridge/window/styles/styles.css',
      'assets/generated/bridge-icon.png',
    ],
    entryNames: '[name]',
    loader: { '.html': 'copy', '.png': 'copy', '.svg': 'dataurl', '.ttf': 'dataurl' },
    banner: { css: createThemeCss() },
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx', paths: { '@/*': ['./*'] } } },
    bundle: true,
    minify: true,
    outdir: 'bridge/dist',
    write: false,
  });
  return new Map(outputFiles.map((file) => [path.basename(file.path), file.contents]));
}

/** Reads an asset for a bridge that runs from source. The first call bundles them all. */
export async function readSourceWindowAsset(fileName: string): Promise<Uint8Array> {
  cachedAssets ??= bundleWindowAssets();
  const content = (await cachedAssets).get(fileName);
  if (!content) throw new Error(`the window bundle has no file named ${fileName}`);
  return content;
}
