import type { Endpoint } from '@/src/connection/Endpoint';
import { openStorageFixture } from '@/test/storageFixture';

const BRIDGE: Endpoint = {
  id: 'bridge',
  kind: 'wifiBridge',
  name: 'Stage MacBook',
  host: '127.0.0.1',
  port: 9000,
  lastConnectedAt: '2026-01-01T12:00:00.000Z',
  autoReconnect: true,
};
const USB_DESTINATION: Endpoint = {
  id: 'usb',
  kind: 'usb',
  name: 'Interface',
  host: null,
  port: null,
  lastConnectedAt: '2026-01-02T12:00:00.000Z',
  autoReconnect: false,
};

async function createRepository() {
  const { endpointRepository } = (await openStorageFixture()).storage;
  await endpointRepository.saveEndpoint(BRIDGE);
  return endpointRepository;
}

test('listEndpoints puts the most recently connected endpoint first', async () => {
  const repository = await createRepository();

  await repository.saveEndpoint(USB_DESTINATION);

  expect(await repository.listEndpoints()).toEqual([USB_DESTINATION, BRIDGE]);
});

test('saveEndpoint replaces the endpoint with the same id', async () => {
  const repository = await createRepository();

  await repository.saveEndpoint({ ...BRIDGE, port: 9001 });

  expect(await repository.listEndpoints()).toEqual([{ ...BRIDGE, port: 9001 }]);
});

test('deleteEndpoint removes only that endpoint', async () => {
  const repository = await createRepository();
  await repository.saveEndpoint(USB_DESTINATION);

  await repository.deleteEndpoint('bridge');

  expect(await repository.listEndpoints()).toEqual([USB_DESTINATION]);
});
