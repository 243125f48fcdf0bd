import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

import { REPOSITORY_ROOT } from '@/dev/scripts/expoCli';

import { listClassNames, listModuleNames } from './nativeSources';

interface AppleModule {
  packageName: string;
  modules: { class: string }[];
  reactDelegateHandlers: string[];
}

interface AndroidModule {
  packageName: string;
  projects: { modules: { classifier: string }[]; packages: string[] }[];
}

function resolveLocalModules<Module extends { packageName: string }>(platform: string): Module[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8' },
  );
  const modules: Module[] = JSON.parse(output).modules;
  return modules.filter(({ packageName }) => listModuleNames().includes(packageName));
}

const swiftClassesByModule = Object.fromEntries(
  resolveLocalModules<AppleModule>('apple').map((module) => [
    module.packageName,
    [...module.modules.map((entry) => entry.class), ...module.reactDelegateHandlers],
  ]),
);

const kotlinClassesByModule = Object.fromEntries(
  resolveLocalModules<AndroidModule>('android').map(({ packageName, projects }) => [
    packageName,
    projects.flatMap(({ modules, packages }) => [
      ...modules.map((entry) => entry.classifier),
      ...packages,
    ]),
  ]),
);

test('autolinking finds the local iOS modules', () => {
  assert.deepEqual(swiftClassesByModule, {
    'icloud-drive': ['ICloudDriveModule'],
    'system-gestures': ['SystemGesturesReactDelegateHandler'],
    'usb-midi': ['UsbMidiModule'],
  });
});

test('autolinking finds the local Android modules', () => {
  assert.deepEqual(kotlinClassesByModule, {
    'document-tree': ['app.cuelight.documenttree.DocumentTreeModule'],
    'pedal-focus': ['app.cuelight.pedalfocus.PedalFocusPackage'],
    'usb-midi': ['app.cuelight.usbmidi.UsbMidiModule'],
    'websocket-options': ['app.cuelight.websocketoptions.WebSocketOptionsPackage'],
  });
});

for (const [language, classesByModule] of [
  ['swift', swiftClassesByModule],
  ['kotlin', kotlinClassesByModule],
] as const) {
  for (const [moduleName, linkedClassNames] of Object.entries(classesByModule)) {
    test(`${moduleName} declares its linked classes in ${language}`, () => {
      const declaredClassNames = listClassNames(moduleName, language);

      const missingNames = linkedClassNames.filter((name) => !declaredClassNames.includes(name));

      assert.deepEqual(missingNames, []);
    });
  }
}
