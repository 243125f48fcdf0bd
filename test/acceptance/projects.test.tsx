import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { parseProjectFile, serializeProjectFile } from '@/src/import-export/projectFile';
import type { ProjectContent } from '@/src/project/types';

import {
  createTestControl,
  createTestCue,
  createTestCueSend,
  createTestProject,
} from '../factories';
import type { FakeFileExchange } from '../fakeFileExchange';
import { importFileText, selectProjectAction, submitProjectName } from '../projectsScreen';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton, pressElement } from '../userActions';

const opener = createTestCue({
  title: 'Opener',
  tempo: 120,
  key: 'E minor',
  programSend: createTestCueSend({ number: 5 }),
});
const tour = createTestProject({
  project: { name: 'Tour' },
  cues: [opener, createTestCue({ title: 'Ballad', notes: 'No click.' })],
  controls: [
    createTestControl({ kind: 'fader', label: 'Piano', h: 4 }),
    createTestControl({ kind: 'toggle', label: 'Drive', cueId: opener.id, col: 1, number: 21 }),
  ],
});

/** Exports every listed project through its menu, and returns the contents of the files. */
async function exportAllProjects(fileExchange: FakeFileExchange): Promise<ProjectContent[]> {
  const menuButtons = screen.getAllByRole('button', { name: /^Actions for/ });
  for (const menuButton of menuButtons) {
    fireEvent.press(menuButton);
    await pressElement('menuitem', 'Export');
  }
  return fileExchange.sharedFiles
    .slice(-menuButtons.length)
    .map(({ text }) => parseProjectFile(text));
}

function findCopy(contents: ProjectContent[]): ProjectContent {
  return contents.find(({ project }) => project.id !== tour.project.id) as ProjectContent;
}

function listIds({ project, cues, controls }: ProjectContent): string[] {
  return [project, ...cues, ...controls].map(({ id }) => id);
}

function omitIds({ cues, controls }: ProjectContent) {
  return {
    cues: cues.map(({ id, projectId, ...fields }) => fields),
    controls: controls.map(({ id, projectId, cueId, ...fields }) => ({
      ...fields,
      cueIndex: cues.findIndex((cue) => cue.id === cueId),
    })),
  };
}

test('acceptance 1: a fresh install creates "Tour", which opens with an empty setlist', async () => {
  await renderApp({ size: 'phone' });
  expect(screen.getByRole('heading', { name: 'No shows yet' })).toBeOnTheScreen();

  await pressButton('New project');
  await submitProjectName('Tour', 'Create');

  expect(screen.getByRole('heading', { name: 'Tour' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No cues yet' })).toBeOnTheScreen();
});

test('acceptance 9: an export imports as a second project that differs only in its ids', async () => {
  const { fileExchange } = (await renderApp({ projects: [tour] })).services;

  await selectProjectAction('Tour', 'Export');
  await importFileText(fileExchange, fileExchange.sharedFiles[0]?.text ?? '');

  expect(screen.getAllByRole('button', { name: /^Tour, 2 cues/ })).toHaveLength(2);
  const imported = findCopy(await exportAllProjects(fileExchange));
  expect(omitIds(imported)).toEqual(omitIds(tour));
  expect(listIds(imported).filter((id) => listIds(tour).includes(id))).toEqual([]);
});

test('acceptance 10: a corrupt file shows an error without changing the project count', async () => {
  const { fileExchange } = (await renderApp({ projects: [tour] })).services;

  await importFileText(fileExchange, serializeProjectFile(tour).slice(0, 400));

  expect(screen.getByText(/This file is damaged/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByText('1 project')).toBeOnTheScreen();
});

test('acceptance 10: a good file imports after a bad one', async () => {
  const { fileExchange } = (await renderApp({ projects: [tour] })).services;
  await importFileText(fileExchange, '{');
  await pressButton('OK');

  await importFileText(fileExchange, serializeProjectFile(tour));

  expect(screen.getByText('2 projects')).toBeOnTheScreen();
});

test('acceptance 11: editing a duplicate leaves the original unchanged', async () => {
  const { services, restartApp } = await renderApp({ projects: [tour] });
  await selectProjectAction('Tour', 'Duplicate');
  const copy = findCopy(await exportAllProjects(services.fileExchange));

  await pressButton(/^Tour copy, 2 cues/);
  act(() => router.push(`/project/${copy.project.id}/cues?cueId=${copy.cues[0]?.id}`));
  await advanceTime(0);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Overture');
  await pressButton('Save');
  await restartApp();

  const contents = await exportAllProjects(services.fileExchange);
  expect(findCopy(contents).cues[0]?.title).toBe('Overture');
  expect(contents).toContainEqual(tour);
});
