import { createFakeTransport, FAKE_ENDPOINTS } from '@/dev/fakeTransport';

import { createSavedEndpoint, startTestConnection } from './startTestConnection';

/** Turns on Jest's fake timers and starts the connection over fake transports. */
export async function startFakeConnection(
  savedEndpoints = [createSavedEndpoint(FAKE_ENDPOINTS.wifiBridge)],
) {
  jest.useFakeTimers();
  const transports = {
    wifiBridge: createFakeTransport('wifiBridge'),
    usb: createFakeTransport('usb'),
  };
  const connection = startTestConnection(transports, savedEndpoints);
  await jest.advanceTimersByTimeAsync(0);
  return { ...connection, wifi: transports.wifiBridge, usb: transports.usb };
}
