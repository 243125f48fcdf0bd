import { createFakeTransport, FAKE_ENDPOINTS, type FakeTransport } from '@/dev/fakeTransport';

import type { ConnectOptions } from './MidiTransport';

const BRIDGE = FAKE_ENDPOINTS.wifiBridge;

let transport: FakeTransport;

beforeEach(() => {
  jest.useFakeTimers();
  transport = createFakeTransport('wifiBridge');
});

async function connectTransport(options?: ConnectOptions) {
  transport.connect(BRIDGE.id, { knownEndpoint: BRIDGE, ...options });
  await jest.advanceTimersByTimeAsync(0);
}

async function loseConnection() {
  await connectTransport();
  transport.setRefusal('unreachable');
  transport.dropConnection();
}

/** Advances by `durationSeconds` and returns the seconds at which an attempt was made. */
async function listAttemptSeconds(durationSeconds: number) {
  const attemptSeconds: number[] = [];
  for (let second = 1; second <= durationSeconds; second += 1) {
    const attemptCount = transport.getAttemptCount();
    await jest.advanceTimersByTimeAsync(1000);
    if (transport.getAttemptCount() > attemptCount) attemptSeconds.push(second);
  }
  return attemptSeconds;
}

test('retries after 1, 2, 4 and 8 s, then every 10 s', async () => {
  await loseConnection();

  expect(await listAttemptSeconds(50)).toEqual([1, 3, 7, 15, 25, 35, 45]);
});

test('the schedule starts again after a successful reconnect', async () => {
  await loseConnection();
  await jest.advanceTimersByTimeAsync(20_000);
  transport.setRefusal(null);
  await jest.advanceTimersByTimeAsync(10_000);

  transport.setRefusal('unreachable');
  transport.dropConnection();

  expect(await listAttemptSeconds(4)).toEqual([1, 3]);
});

test('a failed immediate retry does not move the schedule', async () => {
  await loseConnection();

  transport.retryNow();

  expect(await listAttemptSeconds(8)).toEqual([1, 3, 7]);
});

test('an announcement of the target reconnects at once', async () => {
  await loseConnection();
  transport.setRefusal(null);

  transport.setEndpoints([BRIDGE]);
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.getState().status).toBe('connected');
});

test('an announcement of another bridge causes no attempt', async () => {
  await loseConnection();

  transport.setEndpoints([{ ...BRIDGE, id: 'other-bridge' }]);

  expect(transport.getAttemptCount()).toBe(1);
});

test('retryNow leaves a working link alone', async () => {
  await connectTransport();

  transport.retryNow();

  expect(transport.getAttemptCount()).toBe(1);
});

test('retryNow leaves a pairing request alone', async () => {
  transport.setRefusal('notPaired');
  await connectTransport({ pairingPolicy: 'ifUnpaired' });

  transport.retryNow();

  expect(transport.getAttemptCount()).toBe(1);
});

test('disconnect ends the retries', async () => {
  await loseConnection();

  transport.disconnect();

  expect(await listAttemptSeconds(30)).toEqual([]);
});

test('turning auto-reconnect off ends the retries', async () => {
  await loseConnection();

  transport.setAutoReconnect(false);

  expect(await listAttemptSeconds(30)).toEqual([]);
});

test('an attempt that succeeds after a disconnect is ignored', async () => {
  transport.connect(BRIDGE.id);

  transport.disconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(transport.getState().status).toBe('disconnected');
});

test('a scheduled retry does not interrupt a slow attempt', async () => {
  await connectTransport();
  transport.setConnectDelay(1500);
  transport.dropConnection();

  transport.retryNow();
  await jest.advanceTimersByTimeAsync(1500);

  expect(transport.getState().status).toBe('connected');
});

test.each(['notPaired', 'pairingDenied', 'appOutdated', 'bridgeOutdated'] as const)(
  'failure %s is not retried',
  async (failure) => {
    transport.setRefusal(failure);

    await connectTransport();

    expect(await listAttemptSeconds(30)).toEqual([]);
  },
);

describe('a connect that may pair', () => {
  test('asks on a retry if the Local Network prompt blocked its first attempt', async () => {
    transport.setRefusal('unreachable');
    await connectTransport({ pairingPolicy: 'ifUnpaired' });

    transport.setRefusal('notPaired');
    await jest.advanceTimersByTimeAsync(1000);

    expect(transport.getState().pairingCode).toBe('482913');
  });

  test('does not ask if it reaches the bridge more than 60 s later', async () => {
    transport.setRefusal('unreachable');
    await connectTransport({ pairingPolicy: 'ifUnpaired' });
    await jest.advanceTimersByTimeAsync(60_000);

    transport.setRefusal('notPaired');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(transport.getState()).toMatchObject({ failure: 'notPaired', pairingCode: null });
  });

  test.each([
    ['its request', 'notPaired'],
    ['its link', null],
  ] as const)('does not ask after %s was lost', async (_subject, refusal) => {
    transport.setRefusal(refusal);
    await connectTransport({ pairingPolicy: 'ifUnpaired' });

    transport.setRefusal('notPaired');
    transport.dropConnection();
    await jest.advanceTimersByTimeAsync(1000);

    expect(transport.getState()).toMatchObject({ failure: 'notPaired', pairingCode: null });
  });
});

test('a new link receives the momentary addresses that were set without one', async () => {
  transport.setMomentaryAddresses([{ msgType: 'note', channel: 1, number: 60 }]);

  await connectTransport();

  expect(transport.getMomentaryAddresses()).toEqual([{ msgType: 'note', channel: 1, number: 60 }]);
});

test('the scan stops once the link is up', async () => {
  await connectTransport();

  transport.setEndpoints([BRIDGE]);

  expect(transport.getState().discoveredEndpoints).toEqual([]);
});
