// Drives the layout editor in screen tests.
import { fireEvent, screen } from 'expo-router/testing-library';

import type { ProjectContent } from '@/src/project/types';

import { advanceTime, renderApp } from './renderApp';
import { pressButton } from './userActions';

/** Opens `content` and presses Edit. */
export async function renderLayoutEditor(
  content: ProjectContent,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    projects: [content],
    url: `/project/${content.project.id}`,
    ...options,
  });
  await pressButton('Edit');
  return app;
}

/** Finds a control on the grid. Its accessible name starts with its label. */
export function queryEditorControl(label: string) {
  return screen.queryByLabelText(new RegExp(`^${label}, `));
}

/** Lists the addresses of the controls on the grid, oldest first, as "CC 20 · Ch 1". */
export function listEditorAddresses(): string[] {
  const addressPattern = /(CC|Note) \d+ · Ch \d+/;
  return screen
    .queryAllByLabelText(addressPattern)
    .map((control) => control.props['aria-label'].match(addressPattern)[0]);
}

/** Taps a control or an empty cell as a screen reader does. */
export async function activateGridItem(name: string | RegExp) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime(0);
}

export async function inspectControl(label: string) {
  await activateGridItem(new RegExp(`^${label}, `));
}

export async function addControlFromToolbar(kindName: string) {
  await pressButton('Add');
  await pressButton(kindName);
}

export async function enterFieldText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** Presses the toolbar's Auto-assign and closes its result. */
export async function runAutoAssign() {
  await pressButton('Auto-assign');
  await pressButton('Close');
}
