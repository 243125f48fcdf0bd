import type { Endpoint, EndpointInfo } from './Endpoint';
import { canSendMessages, type TransportState } from './MidiTransport';

export type EndpointStatus =
  | 'connected'
  | 'noOutput'
  | 'connecting'
  | 'waitingForAllow'
  | 'reconnecting'
  | 'available'
  | 'notFound';

export interface ListedEndpoint {
  readonly endpoint: EndpointInfo;
  readonly status: EndpointStatus;
  /** Null for an endpoint that is not saved. */
  readonly lastConnectedAt: string | null;
}

/** Lists each endpoint of one transport once: saved ones, then discovered ones by name. */
export function listEndpoints(
  state: TransportState,
  savedEndpoints: readonly Endpoint[],
): ListedEndpoint[] {
  const discoveredEndpoints = [...state.discoveredEndpoints].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const targetStatus = getTargetStatus(state);
  const activeTargets = state.target && targetStatus ? [state.target] : [];
  const endpoints = [...savedEndpoints, ...discoveredEndpoints, ...activeTargets];

  function getStatus(endpointId: string): EndpointStatus {
    if (targetStatus && endpointId === state.target?.id) return targetStatus;
    return discoveredEndpoints.some(({ id }) => id === endpointId) ? 'available' : 'notFound';
  }

  return endpoints
    .filter((endpoint, index) => endpoints.findIndex(({ id }) => id === endpoint.id) === index)
    .map((endpoint) => ({
      endpoint,
      status: getStatus(endpoint.id),
      lastConnectedAt: savedEndpoints.find(({ id }) => id === endpoint.id)?.lastConnectedAt ?? null,
    }));
}

/** Returns null if the transport neither has a link nor is trying to get one. */
function getTargetStatus(state: TransportState): EndpointStatus | null {
  const { status } = state;
  if (status === 'disconnected' || status === 'searching') return null;
  if (state.pairingCode !== null) return 'waitingForAllow';
  return status === 'connected' && !canSendMessages(state) ? 'noOutput' : status;
}
