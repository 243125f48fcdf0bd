import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const OFFLINE = { type: 'none', isConnected: false, isInternetReachable: false, details: null };
const STAGE_WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: false,
  details: { ipAddress: '192.0.2.10', strength: 80 },
};
const WEAK_STAGE_WIFI = { ...STAGE_WIFI, details: { ipAddress: '192.0.2.10', strength: 20 } };
const OTHER_WIFI = { ...STAGE_WIFI, details: { ipAddress: '198.51.100.7', strength: 80 } };

afterEach(() => jest.clearAllMocks());

test.each([
  ['joining Wi-Fi that has no internet access', 1, [OFFLINE, STAGE_WIFI]],
  ['changing to another Wi-Fi network', 1, [STAGE_WIFI, OTHER_WIFI]],
  ['gaining internet access', 1, [STAGE_WIFI, { ...STAGE_WIFI, isInternetReachable: true }]],
  ['the initial state', 0, [STAGE_WIFI]],
  ['a change of signal strength', 0, [STAGE_WIFI, WEAK_STAGE_WIFI]],
  ['going offline', 0, [STAGE_WIFI, OFFLINE]],
])('%s gives %i onNetworkAvailable events', (_description, expectedCount, states) => {
  const listener = jest.fn();
  createNetworkMonitor().onNetworkAvailable(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  states.forEach((state) => emitState(state as NetInfoState));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("turns off NetInfo's reachability request before anything can subscribe", () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
