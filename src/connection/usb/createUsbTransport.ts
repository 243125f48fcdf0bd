import { createTransport } from '../createTransport';
import type { EndpointInfo } from '../Endpoint';
import type { MidiTransport } from '../MidiTransport';
import type { DiscoveryListener, Link, LinkListener } from '../TransportDriver';
import type { UsbMidi } from '../UsbMidi';
import { createRecentSends } from './recentSends';

/** Runs `operation`, which must not reject, after all earlier ones have finished. */
type EnqueueOperation = (operation: () => Promise<void> | void) => void;

export function createUsbTransport(usbMidi: UsbMidi): MidiTransport {
  // All links share one native port, so an old link must finish closing before a new one opens.
  let lastOperation = Promise.resolve();
  const enqueueOperation: EnqueueOperation = (operation) => {
    lastOperation = lastOperation.then(operation);
  };

  return createTransport({
    kind: 'usb',
    discovery: { startScan: (listener) => startUsbScan(usbMidi, listener) },
    openLink: (endpoint, listener) => openUsbLink(usbMidi, enqueueOperation, endpoint, listener),
  });
}

async function listUsbEndpoints(usbMidi: UsbMidi): Promise<EndpointInfo[]> {
  // A MIDI service that cannot list its destinations cannot reach any.
  const destinations = await usbMidi.listDestinations().catch(() => []);
  return destinations.map(({ id, name }) => ({ id, kind: 'usb', name, host: null, port: null }));
}

function startUsbScan(usbMidi: UsbMidi, listener: DiscoveryListener): () => void {
  let isStopped = false;

  async function reportEndpoints(isHotPlug: boolean): Promise<void> {
    const endpoints = await listUsbEndpoints(usbMidi);
    if (isStopped) return;
    listener.onEndpointsChange(endpoints);
    if (isHotPlug) endpoints.forEach(({ id }) => listener.onAnnounce(id));
  }

  const unsubscribe = usbMidi.onDestinationsChange(() => void reportEndpoints(true));
  void reportEndpoints(false);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function openUsbLink(
  usbMidi: UsbMidi,
  enqueueOperation: EnqueueOperation,
  endpoint: EndpointInfo,
  listener: LinkListener,
): Link {
  const unsubscribe = usbMidi.onDestinationsChange(handleHotPlug);
  const recentSends = createRecentSends();
  let hasOpened = false;
  let isClosed = false;

  function closeLink(): void {
    if (isClosed) return;
    isClosed = true;
    unsubscribe();
    enqueueOperation(() => usbMidi.closeDestination());
  }

  function failLink(): void {
    if (isClosed) return;
    closeLink();
    listener.onFailure(hasOpened ? 'lost' : 'unreachable');
    reportNotConfirmed(recentSends.drainCallbacks());
  }

  /** After a quick replug the destination is listed, but has lost its port and the last messages. */
  function handleHotPlug(): void {
    const callbacks = recentSends.drainCallbacks();
    enqueueOperation(openDestination);
    enqueueOperation(() => reportNotConfirmed(callbacks));
  }

  async function openDestination(): Promise<void> {
    if (isClosed) return;
    await usbMidi.openDestination(endpoint.id).catch(failLink);
    if (isClosed || hasOpened) return;
    hasOpened = true;
    listener.onOpen(endpoint, { outputName: endpoint.name, isAvailable: true });
  }

  enqueueOperation(openDestination);
  return {
    send(message, onNotConfirmed) {
      try {
        usbMidi.sendBytes(Uint8Array.from(message));
        if (onNotConfirmed) recentSends.recordSend(onNotConfirmed);
        return true;
      } catch {
        failLink();
        return false;
      }
    },
    verify: () => enqueueOperation(openDestination),
    close: closeLink,
  };
}

function reportNotConfirmed(callbacks: readonly (() => void)[]): void {
  callbacks.forEach((onNotConfirmed) => onNotConfirmed());
}
