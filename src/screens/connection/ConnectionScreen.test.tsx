import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import type { FakeTransport } from '@/dev/fakeTransport';
import { createTestCue, createTestCueSend, createTestProject } from '@/test/factories';
import { advanceTime, createTestServices, renderApp } from '@/test/renderApp';
import { pressButton, pressElement } from '@/test/userActions';

let services: ReturnType<typeof createTestServices>;
let wifi: FakeTransport;

beforeEach(() => {
  services = createTestServices();
  wifi = services.transports.wifiBridge;
});

function openScreen(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/connection', services, isPaired: true, ...options });
}

async function submitAddress(address: string) {
  await pressButton('Enter an address');
  fireEvent.changeText(screen.getByLabelText('Address'), address);
  fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  await advanceTime(0);
}

test('a connected bridge shows its round-trip time', async () => {
  await openScreen();

  expect(screen.getByText('Connected · 4 ms round trip')).toBeOnTheScreen();
});

test('Disconnect leaves the bridge available', async () => {
  await openScreen();

  await pressButton('Disconnect Stage MacBook');

  expect(screen.getByRole('button', { name: 'Connect Stage MacBook' })).toBeOnTheScreen();
});

test('tapping the name of an available bridge connects to it', async () => {
  await openScreen({ isPaired: false });

  await pressButton(/^Stage MacBook/);

  expect(screen.getByRole('button', { name: 'Disconnect Stage MacBook' })).toBeOnTheScreen();
});

test('a double tap on Connect does not disconnect', async () => {
  await openScreen({ isPaired: false });

  await pressButton('Connect Stage MacBook');
  await pressButton('Disconnect Stage MacBook');

  expect(wifi.getState().status).toBe('connected');
});

test('a search that finds nothing says what to check', async () => {
  wifi.setEndpoints([]);
  await openScreen({ isPaired: false });
  expect(screen.getByText('Searching for computers…')).toBeOnTheScreen();

  await advanceTime(6000);

  expect(screen.getByText(/through the computer’s firewall/)).toBeOnTheScreen();
});

test('a saved bridge that is not found can be tried at its last address', async () => {
  wifi.setEndpoints([]);
  await openScreen();
  await pressButton('Cancel Stage MacBook');

  await pressButton('More for Stage MacBook');
  await pressElement('menuitem', 'Try the last address');

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

describe('connecting to an unpaired bridge', () => {
  beforeEach(async () => {
    wifi.setRefusal('notPaired');
    await openScreen({ isPaired: false });
    await pressButton('Connect Stage MacBook');
  });

  test('shows the pairing code', () => {
    expect(screen.getByText('482 913')).toBeOnTheScreen();
  });

  test('succeeds after Allow', async () => {
    await act(async () => wifi.answerPairing(true));

    expect(screen.getByRole('button', { name: 'Disconnect Stage MacBook' })).toBeOnTheScreen();
  });

  test('can be repeated after Deny', async () => {
    act(() => wifi.answerPairing(false));

    await pressButton('Pair again');

    expect(screen.getByRole('heading', { name: 'Press Allow on Stage MacBook' })).toBeOnTheScreen();
  });
});

test.each([
  ['notPaired', 'Not paired with Stage MacBook'],
  ['pairingDenied', 'Stage MacBook didn’t allow pairing'],
  ['appOutdated', 'Cuelight needs an update'],
  ['bridgeOutdated', 'Cuelight Bridge needs an update'],
] as const)('failure %s shows "%s"', async (failure, name) => {
  wifi.setRefusal(failure);

  await openScreen();

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('a bridge without an output says so', async () => {
  wifi.setOutputAvailable(false);

  await openScreen();

  expect(
    screen.getByRole('heading', { name: 'Stage MacBook has no MIDI output' }),
  ).toBeOnTheScreen();
});

describe('a typed address', () => {
  beforeEach(() => openScreen({ isPaired: false }));

  test('connects to the bridge that is there', async () => {
    await submitAddress('127.0.0.1');

    expect(screen.getByRole('button', { name: 'Disconnect Stage MacBook' })).toBeOnTheScreen();
  });

  test('that is incomplete shows an example', async () => {
    await submitAddress('192.0.2');

    expect(screen.getByRole('alert')).toHaveTextContent(/such as 192\.168\.1\.20/);
  });

  test('that does not answer is reported', async () => {
    await submitAddress('192.0.2.99');

    expect(screen.getByRole('heading', { name: 'Can’t reach 192.0.2.99' })).toBeOnTheScreen();
  });

  test('is kept for correction', async () => {
    await submitAddress('192.0.2.99');

    await pressButton('Enter an address');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.0.2.99');
  });
});

test('a forgotten bridge is not connected at the next launch', async () => {
  const { restartApp } = await openScreen();

  await pressButton('More for Stage MacBook');
  await pressElement('menuitem', 'Forget');
  await pressButton('Forget');
  await restartApp('/');

  expect(screen.getByRole('button', { name: 'Connection: Disconnected' })).toBeOnTheScreen();
});

test('the auto-reconnect switch survives a restart', async () => {
  const { restartApp } = await openScreen();

  await pressElement('switch', 'Reconnect automatically');
  await restartApp();

  expect(screen.getByRole('switch', { name: 'Reconnect automatically' })).not.toBeChecked();
});

test.each(['tablet', 'phone'] as const)(
  'the test note uses the default channel on a %s',
  async (size) => {
    await openScreen({ size, settings: { defaultChannel: 3 } });

    await pressButton('Send test note');
    await advanceTime(100);

    expect(wifi.sentMessages).toEqual([
      [0x92, 60, 127],
      [0x82, 60, 0],
    ]);
  },
);

test('a log entry shows its time, bytes, description and status', async () => {
  await openScreen({ isPaired: false });
  jest.setSystemTime(new Date(2026, 0, 3, 21, 4, 12, 531));

  await pressButton('Send test note');

  for (const text of ['21:04:12.531', '90 3C 7F', 'Note 60 on, velocity 127 · Ch 1', 'not sent']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Clear empties the log', async () => {
  await openScreen();
  await pressButton('Send test note');
  await advanceTime(100);

  await pressButton('Clear');

  expect(screen.getByRole('heading', { name: 'No messages yet' })).toBeOnTheScreen();
});

describe('with local network access denied', () => {
  beforeEach(async () => {
    wifi.setAccessDenied(true);
    await openScreen({ size: 'phone' });
  });

  test('Open Settings opens the system settings', async () => {
    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('USB still sends', async () => {
    await pressButton('Connect USB MIDI Interface');

    await pressButton('Send test note');

    expect(services.transports.usb.sentMessages).toEqual([[0x90, 60, 127]]);
  });
});

test('a lost USB link says how to restore it', async () => {
  await openScreen();
  await pressButton('Connect USB MIDI Interface');

  act(() => services.transports.usb.dropConnection());

  expect(screen.getByText(/^Check the cable\./)).toBeOnTheScreen();
});

test('the teaching switch shows the latest message on the Perform screen', async () => {
  const cues = [createTestCue(), createTestCue({ programSend: createTestCueSend({ number: 5 }) })];
  const content = createTestProject({ cues });
  await openScreen({ url: `/project/${content.project.id}`, projects: [content] });
  await pressButton('Connection: Connected');

  await pressElement('switch', 'Show messages while performing');
  await pressButton('Back');
  await pressButton(/^Next cue/);

  expect(within(screen.getByLabelText('Latest messages')).getByText('C0 05')).toBeOnTheScreen();
});
