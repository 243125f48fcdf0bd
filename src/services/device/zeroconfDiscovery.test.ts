import { EventEmitter } from 'node:events';

import { waitForTimeout } from '@/src/utils/timers';

import { createZeroconfDiscovery } from './zeroconfDiscovery';

const BRIDGE_SERVICE = {
  name: 'Stage MacBook',
  port: 21950,
  ipv4: ['192.0.2.20'],
  txt: { id: 'bridge-1' },
};

let mockZeroconf: ReturnType<typeof createMockZeroconf>;

jest.mock('react-native-zeroconf', () => ({
  __esModule: true,
  default: jest.fn(() => mockZeroconf),
}));

beforeEach(() => jest.useFakeTimers());

function createMockZeroconf(access: string | Promise<string>) {
  return Object.assign(new EventEmitter(), {
    scan: jest.fn(),
    stop: jest.fn(),
    removeDeviceListeners: jest.fn(),
    checkLocalNetworkAccess: async () => access,
  });
}

async function startScan(access: string | Promise<string> = 'granted') {
  mockZeroconf = createMockZeroconf(access);
  const listener = {
    onEndpointsChange: jest.fn(),
    onAnnounce: jest.fn(),
    onAccessChange: jest.fn(),
  };
  const discovery = createZeroconfDiscovery();
  const stopScan = discovery.startScan(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { discovery, listener, stopScan };
}

test('a resolved service is listed by its id and IPv4 address', async () => {
  const { listener } = await startScan();

  mockZeroconf.emit('resolved', BRIDGE_SERVICE);

  expect(listener.onEndpointsChange).toHaveBeenLastCalledWith([
    { id: 'bridge-1', kind: 'wifiBridge', name: 'Stage MacBook', host: '192.0.2.20', port: 21950 },
  ]);
});

test('a resolved service is announced', async () => {
  const { listener } = await startScan();

  mockZeroconf.emit('resolved', BRIDGE_SERVICE);

  expect(listener.onAnnounce).toHaveBeenCalledWith('bridge-1');
});

test('the service of the access check is not listed', async () => {
  const { listener } = await startScan();

  mockZeroconf.emit('resolved', { ...BRIDGE_SERVICE, name: 'rnzeroconf-1', txt: {} });

  expect(listener.onEndpointsChange).not.toHaveBeenCalled();
});

test('a removed service leaves the list', async () => {
  const { listener } = await startScan();
  mockZeroconf.emit('resolved', BRIDGE_SERVICE);

  mockZeroconf.emit('remove', 'Stage MacBook');

  expect(listener.onEndpointsChange).toHaveBeenLastCalledWith([]);
});

test('a service that a rescan does not resolve leaves the list', async () => {
  const { listener } = await startScan();
  mockZeroconf.emit('resolved', BRIDGE_SERVICE);

  jest.advanceTimersByTime(20_500);

  expect(listener.onEndpointsChange).toHaveBeenLastCalledWith([]);
});

test.each([
  [499, 1],
  [500, 2],
])('%d ms after a stop, %d scans have started', async (durationMs, scanCount) => {
  const { discovery, listener, stopScan } = await startScan();

  stopScan();
  discovery.startScan(listener);
  jest.advanceTimersByTime(durationMs);

  expect(mockZeroconf.scan).toHaveBeenCalledTimes(scanCount);
});

test.each([
  ['denied', [[true]]],
  ['granted', [[false]]],
  ['unknown', [[false]]],
])('access result %s is reported as %j', async (access, expectedCalls) => {
  const { listener } = await startScan(access);

  expect(listener.onAccessChange.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['DNSSD', -65570, [[true]]],
  ['NsdManager', 7, [[true]]],
  ['RNZeroconf', 'TIMEOUT', []],
])('error %s %s is reported as %j', async (domain, code, expectedCalls) => {
  const { listener } = await startScan();
  listener.onAccessChange.mockClear();

  mockZeroconf.emit('error', { domain, code });

  expect(listener.onAccessChange.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['denied', 'resolved', BRIDGE_SERVICE, false],
  ['unknown', 'error', { domain: 'DNSSD', code: -65570 }, true],
])(
  'a late access result %s does not override event %s',
  async (access, event, payload, isDenied) => {
    const { listener } = await startScan(waitForTimeout(5000).then(() => access));

    mockZeroconf.emit(event, payload);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listener.onAccessChange).toHaveBeenLastCalledWith(isDenied);
  },
);
