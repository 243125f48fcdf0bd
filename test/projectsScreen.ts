// Drives the Shows screen in screen tests.
import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestFile, type FakeFileExchange } from './fakeFileExchange';
import { pressButton, pressElement } from './userActions';

export async function selectProjectAction(projectName: string, action: string): Promise<void> {
  await pressButton(`Actions for ${projectName}`);
  await pressElement('menuitem', action);
}

export async function submitProjectName(name: string, submitLabel: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton(submitLabel);
}

export async function importFileText(fileExchange: FakeFileExchange, text: string): Promise<void> {
  fileExchange.setPickedFile(createTestFile('Show.cuelight.json', text));
  await pressButton('Import a project');
}
