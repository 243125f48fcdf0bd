import { FAKE_ENDPOINTS } from '@/dev/fakeTransport';
import { startFakeConnection } from '@/test/startFakeConnection';
import { createSavedEndpoint } from '@/test/startTestConnection';

import { selectLink } from './connectionStore';
import { describeLinkWarning, getBadgeLabel } from './describeLink';

type FakeConnection = Awaited<ReturnType<typeof startFakeConnection>>;

const SAVED_BRIDGE = createSavedEndpoint(FAKE_ENDPOINTS.wifiBridge);
const SAVED_USB = createSavedEndpoint(FAKE_ENDPOINTS.usb);

test('a launch connects to the last endpoint', async () => {
  const { connectionStore } = await startFakeConnection([SAVED_USB, SAVED_BRIDGE]);

  expect(selectLink(connectionStore.getState())).toMatchObject({
    status: 'connected',
    target: { name: 'USB MIDI Interface' },
  });
});

test('a launch does not connect when auto-reconnect is off', async () => {
  const { wifi } = await startFakeConnection([{ ...SAVED_BRIDGE, autoReconnect: false }]);

  expect(wifi.getAttemptCount()).toBe(0);
});

test('a first launch does not scan, which would show the Local Network prompt', async () => {
  const { wifi } = await startFakeConnection([]);

  expect(wifi.getState()).toMatchObject({ status: 'disconnected', discoveredEndpoints: [] });
});

test('connecting to USB disconnects the bridge', async () => {
  const { connectionStore, wifi } = await startFakeConnection();

  connectionStore.getState().connectEndpoint(FAKE_ENDPOINTS.usb, 'never');

  expect(wifi.getState().status).toBe('disconnected');
});

test('an endpoint that never connected is not saved', async () => {
  const { connectionStore, usb, endpointRepository } = await startFakeConnection([]);
  usb.setRefusal('unreachable');

  connectionStore.getState().connectEndpoint(FAKE_ENDPOINTS.usb, 'never');
  await jest.advanceTimersByTimeAsync(0);

  expect(await endpointRepository.listEndpoints()).toEqual([]);
});

test('a new connection keeps the auto-reconnect choice', async () => {
  const { connectionStore, endpointRepository } = await startFakeConnection();
  connectionStore.getState().setAutoReconnect(SAVED_BRIDGE, false);

  connectionStore.getState().connectEndpoint(FAKE_ENDPOINTS.wifiBridge, 'never');
  await jest.advanceTimersByTimeAsync(0);

  expect(await endpointRepository.listEndpoints()).toMatchObject([{ autoReconnect: false }]);
});

test('forgetting another endpoint keeps the link', async () => {
  const { connectionStore, wifi } = await startFakeConnection([SAVED_BRIDGE, SAVED_USB]);

  connectionStore.getState().forgetEndpoint(SAVED_USB);

  expect(wifi.getState().status).toBe('connected');
});

test('a failed save shows a warning', async () => {
  const { connectionStore, endpointRepository, noticeStore } = await startFakeConnection();
  endpointRepository.saveEndpoint = () => Promise.reject(new Error('disk is full'));

  connectionStore.getState().setAutoReconnect(SAVED_BRIDGE, false);
  await jest.advanceTimersByTimeAsync(0);

  expect(noticeStore.getState().transientNotice).toEqual({
    text: 'The connection to Stage MacBook couldn’t be saved for next time.',
    tone: 'warning',
  });
});

test.each([
  ['a network change', (app: FakeConnection) => app.networkMonitor.emitNetworkAvailable()],
  ['a return to the foreground', (app: FakeConnection) => app.appLifecycle.setActive(true)],
])('%s retries at once', async (_event, emitEvent) => {
  const app = await startFakeConnection();
  app.wifi.dropConnection();

  emitEvent(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.wifi.getState().status).toBe('connected');
});

test('a link that died in the background is not shown as connected on return', async () => {
  const { connectionStore, wifi, appLifecycle } = await startFakeConnection();
  wifi.stallConnection();

  appLifecycle.setActive(true);

  expect(getBadgeLabel(connectionStore.getState())).toBe('Searching');
});

test.each<[string | null, (app: FakeConnection) => void]>([
  [null, () => {}],
  [null, (app) => app.connectionStore.getState().disconnectEndpoint()],
  ['Reconnecting to Stage MacBook. Not sending.', ({ wifi }) => wifi.dropConnection()],
  ['Stage MacBook has no MIDI output. Not sending.', ({ wifi }) => wifi.setOutputAvailable(false)],
  [
    'Lost the connection to Stage MacBook. Not sending.',
    ({ connectionStore, wifi }) => {
      connectionStore.getState().setAutoReconnect(SAVED_BRIDGE, false);
      wifi.dropConnection();
    },
  ],
])('describeLinkWarning returns %j (case %#)', async (expectedWarning, changeLink) => {
  const app = await startFakeConnection();

  changeLink(app);

  expect(describeLinkWarning(app.connectionStore.getState())).toBe(expectedWarning);
});
