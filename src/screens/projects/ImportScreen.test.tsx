import { act, screen } from 'expo-router/testing-library';

import { serializeProjectFile } from '@/src/import-export/projectFile';
import { createTestCue, createTestProject } from '@/test/factories';
import { createTestFile, type FakeFileExchange } from '@/test/fakeFileExchange';
import { advanceTime, renderApp } from '@/test/renderApp';
import { pressButton, pressButtonTwice } from '@/test/userActions';

const FILE_URL = 'content://documents/primary%3ADownload%2FGala%20%26%20Co.cuelight.json?v=1';
const GALA_FILE_TEXT = serializeProjectFile(createTestProject({ project: { name: 'Gala' } }));

const tour = createTestProject({ project: { name: 'Tour' }, cues: [createTestCue()] });
let emitUrlEvent: (event: { url: string }) => Promise<void>;
let fileExchange: FakeFileExchange;

/** Delivers the system's URL event for a file that holds `text`. */
async function openIncomingFile(text: string): Promise<void> {
  fileExchange.setFileAtUrl(FILE_URL, createTestFile('Gala.cuelight.json', text));
  await act(() => emitUrlEvent({ url: FILE_URL }));
  await advanceTime(0);
}

beforeEach(async () => {
  // expo-router's testing library has already replaced this module.
  jest.requireMock('expo-linking').addEventListener = (
    _type: 'url',
    listener: typeof emitUrlEvent,
  ) => {
    emitUrlEvent = listener;
    return { remove: () => {} };
  };
  const { services } = await renderApp({ projects: [tour], size: 'phone' });
  fileExchange = services.fileExchange;
});

test('Import and open opens the project in a file from another app', async () => {
  await openIncomingFile(GALA_FILE_TEXT);

  await pressButton('Import and open');

  expect(screen.getByRole('heading', { name: 'Gala' })).toBeOnTheScreen();
});

describe('a file that arrives during a show', () => {
  beforeEach(() => pressButton(/^Tour,/));

  test('leaves the show open after Import for later', async () => {
    // Edit mode lasts only as long as the session, so it shows whether the project was reopened.
    await pressButton('Edit');
    await openIncomingFile(GALA_FILE_TEXT);

    await pressButton('Import for later');

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  test('does not offer to open a second show', async () => {
    await openIncomingFile(GALA_FILE_TEXT);

    expect(screen.queryByRole('button', { name: 'Import and open' })).toBeNull();
  });

  test.each(['Close', 'Back'])('returns to the show after a double tap on %s', async (name) => {
    await openIncomingFile('{');

    await pressButtonTwice(name);

    expect(screen).toHavePathname(`/project/${tour.project.id}`);
  });
});
