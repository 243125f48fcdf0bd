import { type ConnectionState, selectLink } from './connectionStore';
import { canSendMessages, type LinkFailure } from './MidiTransport';

export type BadgeLabel = 'Connected' | 'No output' | 'Searching' | 'Disconnected';

export function getBadgeLabel(state: ConnectionState): BadgeLabel {
  const link = selectLink(state);
  if (link.status === 'connected') return canSendMessages(link) ? 'Connected' : 'No output';
  return link.status === 'disconnected' ? 'Disconnected' : 'Searching';
}

/** Says why messages do not reach the chosen endpoint. Null if they do, or if none is chosen. */
export function describeLinkWarning(state: ConnectionState): string | null {
  const link = selectLink(state);
  if (!link.target || canSendMessages(link)) return null;

  const { name } = link.target;
  if (link.status === 'connected') return `${name} has no MIDI output. Not sending.`;
  if (link.status === 'reconnecting') return `Reconnecting to ${name}. Not sending.`;
  if (link.pairingCode !== null) return `Press Allow on ${name}. Not sending.`;
  if (link.failure === null) return `Connecting to ${name}. Not sending.`;
  return `${describeFailure(link.failure, name)}. Not sending.`;
}

export function describeFailure(failure: LinkFailure, endpointName: string): string {
  const descriptions: Record<LinkFailure, string> = {
    unreachable: `Can’t reach ${endpointName}`,
    lost: `Lost the connection to ${endpointName}`,
    notPaired: `Not paired with ${endpointName}`,
    pairingDenied: `${endpointName} didn’t allow pairing`,
    pairingNotSaved: 'The pairing couldn’t be saved',
    appOutdated: 'Cuelight needs an update',
    bridgeOutdated: 'Cuelight Bridge needs an update',
  };
  return descriptions[failure];
}
