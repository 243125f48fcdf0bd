import { screen } from 'expo-router/testing-library';

import { createTestProject } from '@/test/factories';
import { createFakeSyncFolder } from '@/test/fakeSyncFolder';
import { createTestServices, renderApp } from '@/test/renderApp';
import { pressButton, pressElement } from '@/test/userActions';

test.each([
  ['radio', 'Light'],
  ['radio', '0–127'],
  ['switch', 'Autosave notices'],
])('the %s "%s" stays selected after a restart', async (role, name) => {
  const { restartApp } = await renderApp({ url: '/settings' });

  await pressElement(role, name);
  await restartApp();

  expect(screen.getByRole(role, { name })).toBeChecked();
});

test('the default channel survives a restart', async () => {
  const { restartApp } = await renderApp({ url: '/settings' });

  await pressButton('Increase Default channel');
  await restartApp();

  expect(screen.getByLabelText('Default channel')).toHaveDisplayValue('2');
});

test('Try a sample show opens the sample when other projects exist', async () => {
  await renderApp({ url: '/settings', size: 'phone', projects: [createTestProject()] });

  await pressButton('Try a sample show');

  expect(screen.getByLabelText(/^Piano/)).toBeOnTheScreen();
});

test('turning on cloud sync shows that it is up to date', async () => {
  await renderApp({ url: '/settings', projects: [createTestProject()] });

  await pressElement('switch', /Cloud sync/);

  expect(screen.getByText('Up to date · just now')).toBeOnTheScreen();
});

test('turning on cloud sync asks for a directory where the user picks one', async () => {
  const syncDirectory = createFakeSyncFolder({ needsDirectory: true });
  await renderApp({ url: '/settings', services: { ...createTestServices(), syncDirectory } });

  await pressElement('switch', /Cloud sync/);

  expect(screen.getByText('Google Drive')).toBeOnTheScreen();
});

test('Sync now recovers once the drive is available again', async () => {
  const { syncDirectory } = (await renderApp({ url: '/settings' })).services;
  syncDirectory.setAvailable(false);
  await pressElement('switch', /Cloud sync/);
  expect(screen.getByText('Drive unavailable')).toBeOnTheScreen();

  syncDirectory.setAvailable(true);
  await pressButton(/Sync now/);

  expect(screen.getByText(/^Up to date/)).toBeOnTheScreen();
});
