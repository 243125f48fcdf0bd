import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, createTestServices, renderApp } from '../renderApp';

test('acceptance 8: the badge goes amber when the bridge stops, then returns to Connected by itself', async () => {
  const { services } = await renderApp({ isPaired: true });
  const transport = services.transports.wifiBridge;

  transport.setRefusal('unreachable');
  act(() => transport.dropConnection());
  // By now the retries are as far apart as they get.
  await advanceTime(26_000);
  expect(screen.getByText('Searching')).toHaveStyle({ color: '#FF9F0A' });

  transport.setRefusal(null);
  await advanceTime(15_000);
  expect(screen.getByRole('button', { name: 'Connection: Connected' })).toBeOnTheScreen();
});

test('acceptance 12: with local network access denied, Connection explains it and offers Settings', async () => {
  const services = createTestServices();
  services.transports.wifiBridge.setAccessDenied(true);
  await renderApp({ services });

  fireEvent.press(screen.getByRole('button', { name: 'Connection: Disconnected' }));
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Local network access is off' })).toBeOnTheScreen();
  expect(screen.getByText(/needs it to find your computer over Wi-Fi/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
