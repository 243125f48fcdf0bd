import { useKeepAwake } from 'expo-keep-awake';
import { screen } from 'expo-router/testing-library';

import { DEFAULT_DATABASE_FILE_NAME } from '@/src/storage/openStorage';
import { createTestProject } from '@/test/factories';
import { createTestServices, renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

function throwRenderError(): never {
  throw new Error('render failed');
}

test.each([
  ['/nowhere', 'Page not found'],
  ['/project/unknown', 'Show not found'],
])('%s leads from "%s" to the list of shows', async (url, expectedTitle) => {
  await renderApp({ url });
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();

  await pressButton('Go to Shows');

  expect(screen.getByRole('heading', { name: 'No shows yet' })).toBeOnTheScreen();
});

test('Try again opens a database that failed to open', async () => {
  const services = createTestServices();
  services.databases.failStatementAfter(0);
  await renderApp({ services });

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'No shows yet' })).toBeOnTheScreen();
});

describe('a database from a newer version', () => {
  beforeEach(async () => {
    const services = createTestServices();
    const database = await services.openDatabase(DEFAULT_DATABASE_FILE_NAME);
    await database.execAsync('PRAGMA user_version = 99');
    await renderApp({ services });
  });

  test('asks for an update', () => {
    expect(screen.getByRole('heading', { name: 'Update Cuelight' })).toBeOnTheScreen();
  });

  test('warns that there is no way back from a new database', async () => {
    await pressButton('Start a new library');

    expect(screen.getByText(/can’t switch back to the old library/)).toBeOnTheScreen();
  });

  test('can be left for a new database after a confirmation', async () => {
    await pressButton('Start a new library');
    await pressButton('Start new');

    expect(screen.getByRole('heading', { name: 'No shows yet' })).toBeOnTheScreen();
  });
});

describe('a render error in a show', () => {
  beforeEach(async () => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ projects: [createTestProject()] });
    jest.mocked(useKeepAwake).mockImplementation(throwRenderError);
    await pressButton(/^Tour,/);
    jest.mocked(useKeepAwake).mockReset();
    consoleError.mockRestore();
  });

  test('returns to the show after Try again', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'No cues yet' })).toBeOnTheScreen();
  });

  test('leads to the list after Go to Shows', async () => {
    await pressButton('Go to Shows');

    expect(screen.getByRole('heading', { name: 'Shows' })).toBeOnTheScreen();
  });
});

test('a render error that replaces the whole app leads to the list after Go to Shows', async () => {
  await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const glassEffectCheck = jest
    .spyOn(jest.requireMock('expo-glass-effect'), 'isGlassEffectAPIAvailable')
    .mockImplementation(throwRenderError);
  await pressButton('Settings');
  glassEffectCheck.mockRestore();
  consoleError.mockRestore();

  await pressButton('Go to Shows');

  expect(screen.getByRole('heading', { name: 'No shows yet' })).toBeOnTheScreen();
});
