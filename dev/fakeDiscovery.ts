import type { EndpointInfo } from '@/src/connection/Endpoint';
import type { Discovery, DiscoveryListener } from '@/src/connection/TransportDriver';

export interface FakeDiscovery extends Discovery {
  /** Returns no endpoints while access is denied. */
  listEndpoints: () => readonly EndpointInfo[];
  /** Replaces the endpoints and announces each. */
  setEndpoints: (endpoints: readonly EndpointInfo[]) => void;
  setAccessDenied: (isAccessDenied: boolean) => void;
}

export function createFakeDiscovery(initialEndpoints: readonly EndpointInfo[]): FakeDiscovery {
  let endpoints = initialEndpoints;
  let isAccessDenied = false;
  let listener: DiscoveryListener | null = null;

  function listEndpoints(): readonly EndpointInfo[] {
    return isAccessDenied ? [] : endpoints;
  }

  function reportState(): void {
    listener?.onAccessChange(isAccessDenied);
    listener?.onEndpointsChange(listEndpoints());
  }

  return {
    listEndpoints,
    startScan(newListener) {
      listener = newListener;
      reportState();
      return () => {
        listener = null;
      };
    },
    setEndpoints(newEndpoints) {
      endpoints = newEndpoints;
      reportState();
      listEndpoints().forEach(({ id }) => listener?.onAnnounce(id));
    },
    setAccessDenied(isDenied) {
      isAccessDenied = isDenied;
      reportState();
    },
  };
}
