import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestCue, createTestCueSend, createTestProject } from './factories';
import { advanceTime, renderApp } from './renderApp';

async function launchShowOnFullDisk() {
  const cue = createTestCue({ title: 'Opener', programSend: createTestCueSend({ number: 5 }) });
  const content = createTestProject({ cues: [cue] });
  const { services, restartApp } = await renderApp({ projects: [content], isPaired: true });
  services.databases.setDiskFull(true);
  await restartApp(`/project/${content.project.id}`);
  await advanceTime(500);
  return services;
}

test('a show sends its cues after a launch on a full disk', async () => {
  const { transports } = await launchShowOnFullDisk();

  fireEvent.press(screen.getByRole('button', { name: /^Send/ }));
  await advanceTime(0);

  expect(transports.wifiBridge.sentMessages).toEqual([[0xc0, 5]]);
});

test('a full disk shows a lasting warning', async () => {
  await launchShowOnFullDisk();

  await advanceTime(10_000);

  expect(screen.getByText(/Changes aren’t saved yet/)).toBeOnTheScreen();
});
