// Drives the Shows screen in screen tests.
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestFile, type FakeFileExchange } from './fakeFileExchange';
import { advanceTime } from './renderApp';

export async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export async function selectProjectAction(projectName: string, action: string): Promise<void> {
  await pressElement('button', `Actions for ${projectName}`);
  await pressElement('menuitem', action);
}

export async function submitProjectName(name: string, submitLabel: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressElement('button', submitLabel);
}

export async function importFileText(fileExchange: FakeFileExchange, text: string): Promise<void> {
  fileExchange.setPickedFile(createTestFile('Show.cuelight.json', text));
  await pressElement('button', 'Import a project');
}
