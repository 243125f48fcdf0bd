// Mounts index.tsx with the real device adapters. Only third-party native code is replaced.
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, render, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, NativeModules } from 'react-native';

import { serializeProjectFile } from '@/src/import-export/projectFile';

import { createTestProject } from './factories';
import { createTestDatabases } from './openTestDatabase';
import { advanceTime, routeContext } from './renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// react-native-zeroconf reads its native module on import, so index.tsx must load after this.
NativeModules.RNZeroconf = {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: async () => 'granted',
};
jest.requireActual('@/index');

// Jest lacks Metro's `require.context`. Every module's `require` inherits from this prototype.
const requirePrototype = Object.getPrototypeOf(require);

beforeAll(() => {
  requirePrototype.context = () => routeContext;
});

afterAll(() => {
  delete requirePrototype.context;
});

/** Renders the component that index.tsx registered, as a fresh install launched with `url`. */
async function launchApp(url: string | null = null) {
  jest.useFakeTimers();
  (openDatabaseAsync as jest.Mock).mockImplementation(createTestDatabases().openDatabase);
  // The router asks expo-linking for the launch URL on iOS, and React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0];
  render(<RootComponent />);
  await advanceTime(0);
}

function writeProjectFile(fileName: string, projectName: string): string {
  const file = new File(Paths.document, fileName);
  file.write(serializeProjectFile(createTestProject({ project: { name: projectName } })));
  return file.uri;
}

test('a fresh install launches to the empty projects list', async () => {
  await launchApp();

  expect(await screen.findByText('No shows yet')).toBeOnTheScreen();
});

test("the Connection screen scans for the bridge's service type", async () => {
  await launchApp();

  fireEvent.press(await screen.findByRole('button', { name: /^Connection/ }));
  await advanceTime(1000);

  expect(NativeModules.RNZeroconf.scan.mock.lastCall).toContain('cuelight');
});

test('a file from the system picker is imported', async () => {
  const name = 'Tour.cuelight.json';
  const assets = [{ name, uri: writeProjectFile(name, 'Tour'), lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await launchApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Import a project' }));

  expect(await screen.findByText('1 project')).toBeOnTheScreen();
});

test('a launch with an escaped file URL from another app offers that project', async () => {
  await launchApp(writeProjectFile('100% Live #2.cuelight.json', 'Live show'));

  expect(await screen.findByText(/Live show/)).toBeOnTheScreen();
});
