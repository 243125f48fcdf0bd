import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { serializeProjectFile } from '@/src/import-export/projectFile';
import { createTestControl, createTestCue, createTestProject } from '@/test/factories';
import type { FakeFileExchange } from '@/test/fakeFileExchange';
import { importFileText, selectProjectAction, submitProjectName } from '@/test/projectsScreen';
import { advanceTime, renderApp } from '@/test/renderApp';
import { pressButton, pressButtonTwice, pressElement } from '@/test/userActions';

const tour = createTestProject({
  project: { name: 'Tour', updatedAt: '2020-03-03T12:00:00Z' },
  cues: [createTestCue({ title: 'Opener' })],
  controls: [createTestControl({ label: 'Stop', col: 7 })],
});
const gala = createTestProject({ project: { name: 'Gala', updatedAt: '2020-04-04T12:00:00Z' } });

async function navigateBack(): Promise<void> {
  act(() => router.back());
  await advanceTime(0);
}

async function exportProjectRow(fileExchange: FakeFileExchange, projectName: string) {
  await selectProjectAction(projectName, 'Export');
  return JSON.parse(fileExchange.sharedFiles[0]?.text ?? '').project;
}

describe('the list', () => {
  test('puts the last opened project first', async () => {
    const { restartApp } = await renderApp({ projects: [gala, tour], size: 'phone' });

    await pressButton(/^Tour,/);
    await restartApp();

    expect(screen.getAllByText(/^(Tour|Gala)$/)[0]).toHaveTextContent('Tour');
  });

  test('shows a new project on coming back from it', async () => {
    await renderApp();
    await pressButton('Try a sample show');

    await navigateBack();

    expect(screen.getByRole('button', { name: 'Winter Tour, 12 cues, today' })).toBeOnTheScreen();
  });

  test('loads again after a failed query', async () => {
    const { services } = await renderApp({ projects: [tour], url: '/settings' });
    services.databases.failStatementAfter(0);
    await navigateBack();

    await pressButton('Try again');

    expect(screen.getByText('1 project')).toBeOnTheScreen();
  });

  test('opens a project once for a double tap', async () => {
    await renderApp({ projects: [tour] });

    await pressButtonTwice(/^Tour,/);
    await navigateBack();

    expect(screen).toHavePathname('/');
  });
});

describe('a new project', () => {
  test('is created once for a double tap', async () => {
    await renderApp();
    await pressButton('New project');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Tour');

    await pressButtonTwice('Create');
    await navigateBack();

    expect(screen.getByText('1 project')).toBeOnTheScreen();
  });

  test('needs a name that is not only spaces', async () => {
    await renderApp();
    await pressButton('New project');

    await submitProjectName('   ', 'Create');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  test('takes the default channel from Settings', async () => {
    const { services } = await renderApp({ settings: { defaultChannel: 9 } });
    await pressButton('New project');

    await submitProjectName('Tour', 'Create');
    await navigateBack();

    expect(await exportProjectRow(services.fileExchange, 'Tour')).toMatchObject({
      defaultChannel: 9,
    });
  });

  test('keeps its typed name after a failed write', async () => {
    const { services } = await renderApp();
    services.databases.setDiskFull(true);
    await pressButton('New project');

    await submitProjectName('Tour', 'Create');
    await pressButton('OK');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tour');
  });

  test('from the sample is created once if a second tap follows the write', async () => {
    await renderApp();
    const button = screen.getByRole('button', { name: 'Try a sample show' });

    fireEvent.press(button);
    await advanceTime(0);
    fireEvent.press(button);
    await navigateBack();

    expect(screen.getByText('1 project')).toBeOnTheScreen();
  });

  test('from the sample starts with its faders raised', async () => {
    await renderApp();

    await pressButton('Try a sample show');

    expect(screen.getByLabelText(/^Piano/)).toHaveAccessibilityValue({ now: 104 });
  });
});

describe('the project menu', () => {
  test('Rename saves the trimmed name', async () => {
    const { restartApp } = await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Rename');

    await submitProjectName(' Spring Tour ', 'Save');
    await restartApp();

    expect(screen.getByRole('button', { name: 'Spring Tour, 1 cue, today' })).toBeOnTheScreen();
  });

  test('Export names the file after the project', async () => {
    const { services } = await renderApp({ projects: [tour] });

    await selectProjectAction('Tour', 'Export');

    expect(services.fileExchange.sharedFiles).toMatchObject([{ name: 'Tour.cuelight.json' }]);
  });

  test('Project settings saves each change', async () => {
    const { services, restartApp } = await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Project settings');

    await pressElement('radio', 'GO');
    await pressButton('Increase Rows');
    await pressButton('Increase Default channel');
    await restartApp();

    expect(await exportProjectRow(services.fileExchange, 'Tour')).toMatchObject({
      cueTriggerMode: 'go',
      gridRows: 7,
      defaultChannel: 2,
    });
  });

  test('Project settings refuses a grid that cuts off a control', async () => {
    await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Project settings');

    await pressButton('Decrease Columns');

    expect(screen.getByText(/“Stop”/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Columns')).toHaveDisplayValue('8');
  });

  test('Project settings turns off sync for one project', async () => {
    const { restartApp } = await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Project settings');

    await pressElement('switch', 'Sync this project');
    await restartApp();

    await selectProjectAction('Tour', 'Project settings');
    expect(screen.getByRole('switch', { name: 'Sync this project' })).not.toBeChecked();
  });

  test('Duplicate keeps sync off for the copy of a project that does not sync', async () => {
    await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Project settings');
    await pressElement('switch', 'Sync this project');
    await pressButton('Done');

    await selectProjectAction('Tour', 'Duplicate');

    await selectProjectAction('Tour copy', 'Project settings');
    expect(screen.getByRole('switch', { name: 'Sync this project' })).not.toBeChecked();
  });

  test('Delete says that it affects this device only', async () => {
    await renderApp({ projects: [tour] });

    await selectProjectAction('Tour', 'Delete');

    expect(screen.getByText(/affects this device only/)).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  beforeEach(async () => {
    await renderApp({ projects: [tour] });
    await selectProjectAction('Tour', 'Delete');
    await pressButton('Delete');
    await pressButton('Recently deleted, 1 project');
  });

  test('shows the days left', () => {
    expect(screen.getByRole('button', { name: 'Tour, 1 cue, 30 days left' })).toBeOnTheScreen();
  });

  test('Restore returns the project to the list', async () => {
    await selectProjectAction('Tour', 'Restore');
    await navigateBack();

    expect(screen.getByRole('button', { name: /^Tour, 1 cue, \d Mar 2020/ })).toBeOnTheScreen();
  });

  test('Delete now removes the project after a confirmation', async () => {
    await selectProjectAction('Tour', 'Delete now');
    await pressButton('Delete now');

    expect(screen.getByRole('heading', { name: 'No deleted shows' })).toBeOnTheScreen();
  });
});

describe('an import', () => {
  test('shows progress while it takes long', async () => {
    const { services } = await renderApp();
    services.fileExchange.setPickedFile({
      name: 'Slow.json',
      sizeBytes: 1,
      readBytes: () => new Promise(() => {}),
    });

    await pressButton('Import a project');
    await advanceTime(250);

    expect(screen.getByRole('progressbar', { name: 'Checking the file…' })).toBeOnTheScreen();
  });

  test('succeeds on the retry after a full disk', async () => {
    const { databases, fileExchange } = (await renderApp()).services;
    databases.setDiskFull(true);
    await importFileText(fileExchange, serializeProjectFile(tour));
    await pressButton('OK');

    databases.setDiskFull(false);
    await importFileText(fileExchange, serializeProjectFile(tour));

    expect(screen.getByText('1 project')).toBeOnTheScreen();
  });
});
