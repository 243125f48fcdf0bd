import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestControl, createTestCue, createTestProject } from '../factories';
import { touchControl } from '../gestures';
import { advanceTime, renderApp } from '../renderApp';

const toggle = createTestControl({ kind: 'toggle', label: 'Sustain', channel: 3, number: 64 });

async function renderConnectedShow() {
  const show = createTestProject({ cues: [createTestCue()], controls: [toggle] });
  await renderApp({ url: `/project/${show.project.id}`, projects: [show], isPaired: true });
}

/** Opens the Connection screen and returns the bytes in its log, newest first. */
async function readMessageLog() {
  fireEvent.press(screen.getByRole('button', { name: 'Connection: Connected' }));
  await advanceTime(100);
  return screen.getAllByText(/^\w\w \w\w \w\w$/).map((text) => text.props.children);
}

test('acceptance 7: tapping a toggle on CC 64, channel 3, logs B2 40 7F', async () => {
  await renderConnectedShow();

  touchControl(toggle).lift();

  expect(await readMessageLog()).toEqual(['B2 40 7F']);
});

test('acceptance 7: a tapped toggle appears latched', async () => {
  await renderConnectedShow();

  touchControl(toggle).lift();

  expect(screen.getByRole('switch', { name: 'Sustain' })).toBeChecked();
});

test('acceptance 7: tapping the toggle again logs B2 40 00', async () => {
  await renderConnectedShow();
  touchControl(toggle).lift();

  touchControl(toggle).lift();

  expect(await readMessageLog()).toEqual(['B2 40 00', 'B2 40 7F']);
});
