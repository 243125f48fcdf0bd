import type { Endpoint, EndpointInfo } from '@/src/connection/Endpoint';
import { startConnection } from '@/src/connection/startConnection';
import { createNoticeStore } from '@/src/notices/noticeStore';
import type { Services } from '@/src/services/Services';
import type { EndpointRepository } from '@/src/storage/types';

import { createFakeAppLifecycle, createFakeNetworkMonitor } from './fakeDevice';

export function createSavedEndpoint(endpoint: EndpointInfo & Partial<Endpoint>): Endpoint {
  return { lastConnectedAt: '2026-01-03T12:00:00.000Z', autoReconnect: true, ...endpoint };
}

/** Starts the connection over `transports`. It connects to the first of `savedEndpoints`. */
export function startTestConnection(
  transports: Services['transports'],
  savedEndpoints: Endpoint[],
) {
  const services = {
    transports,
    appLifecycle: createFakeAppLifecycle(),
    networkMonitor: createFakeNetworkMonitor(),
  };
  const endpointRepository = createMemoryEndpointRepository(savedEndpoints);
  const noticeStore = createNoticeStore();
  const connection = startConnection({ services, endpointRepository, noticeStore });
  return { ...connection, ...services, endpointRepository, noticeStore };
}

function createMemoryEndpointRepository(initialEndpoints: Endpoint[]): EndpointRepository {
  let endpoints = initialEndpoints;
  return {
    listEndpoints: async () => endpoints,
    async saveEndpoint(endpoint) {
      endpoints = [endpoint, ...endpoints.filter(({ id }) => id !== endpoint.id)];
    },
    async deleteEndpoint(endpointId) {
      endpoints = endpoints.filter(({ id }) => id !== endpointId);
    },
  };
}
