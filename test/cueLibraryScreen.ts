// Drives the cue library in screen tests.
import { fireEvent, screen } from 'expo-router/testing-library';

import type { Cue } from '@/src/project/types';

import { createTestProject } from './factories';
import { advanceTime, renderApp } from './renderApp';

type LibraryOptions = Parameters<typeof renderApp>[0] & { query?: string };

export async function renderCueLibrary(
  cues: readonly Cue[],
  { query = '', ...options }: LibraryOptions = {},
) {
  const content = createTestProject({ cues });
  return renderApp({
    url: `/project/${content.project.id}/cues${query}`,
    projects: [content],
    ...options,
  });
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Returns the titles of the rendered rows by position. FlashList's tree order is arbitrary. */
export function listCueTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Position of /)
    .sort((first, second) => first.props['aria-valuenow'] - second.props['aria-valuenow'])
    .map((handle) => handle.props['aria-label'].replace('Position of ', ''));
}
