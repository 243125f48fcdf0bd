import { startTestBridge, type TestBridge } from '@/bridge/test/startTestBridge';
import { waitUntil } from '@/bridge/test/waitUntil';
import { createDevBridgeEndpoint } from '@/dev/devBridge';
import { createFakeTransport } from '@/dev/fakeTransport';
import { canSendMessages, type MidiTransport } from '@/src/connection/MidiTransport';
import { formatHexBytes } from '@/src/midi/descriptions';
import { encodeProgramChange } from '@/src/midi/messages';
import { type PerformSession, startPerformSession } from '@/src/perform/startPerformSession';
import type { PerformState } from '@/src/perform/types';
import { createProjectStore, type ProjectStore } from '@/src/project/projectStore';
import type { DeviceState } from '@/src/project/types';

import { type FaultProxy, startFaultProxy } from '../faultProxy';
import { createMemoryDeviceState } from '../memoryDeviceState';
import { startTestConnection } from '../startTestConnection';
import { createOutputChecker, type OutputChecker } from './outputChecker';
import { createSoakProject, MARKER_CHANNEL } from './soakProject';

const MARKER_MESSAGE = encodeProgramChange(MARKER_CHANNEL, 0);

/** Perform session → `MidiSender` → `transport` → fault proxy → bridge, in this process. */
export interface SoakSystem {
  bridge: TestBridge;
  proxy: FaultProxy;
  checker: OutputChecker;
  connection: ReturnType<typeof startTestConnection>;
  projectStore: ProjectStore;
  savedDeviceState: DeviceState;
  getPerformState: () => PerformState;
  connectBridge: () => void;
  reopenProject: () => void;
  /** Resolves once the link works and the bridge has written everything sent over it so far. */
  drainLink: () => Promise<void>;
  stop: () => Promise<void>;
}

export async function startSoakSystem(transport: MidiTransport): Promise<SoakSystem> {
  const bridge = await startTestBridge();
  const proxy = await startFaultProxy(bridge.port);
  const checker = createOutputChecker(bridge.outputMessages);
  onSendingResumed(transport, checker.expireMessages);
  const connection = startTestConnection(
    { wifiBridge: transport, usb: createFakeTransport('usb') },
    [],
  );
  const { midiSender, appLifecycle, connectionStore } = connection;
  const projectStore = createProjectStore(createSoakProject());
  const { savedDeviceState, deviceStateWriter } = createMemoryDeviceState();
  let session = openProject();

  function openProject(): PerformSession {
    return startPerformSession({
      projectStore,
      midiSender,
      deviceState: savedDeviceState,
      deviceStateWriter,
      appLifecycle,
    });
  }

  /** Resolves to false if the link fails before the marker arrives. */
  async function deliverMarker(): Promise<boolean> {
    await waitUntil(() => canSendMessages(transport.getState()));
    const startIndex = bridge.outputMessages.length;
    const hasArrived = (): boolean =>
      bridge.outputMessages.includes(formatHexBytes(MARKER_MESSAGE), startIndex);
    let isRejected = false;
    midiSender.sendMessage(MARKER_MESSAGE, { onNotConfirmed: () => (isRejected = true) });
    await waitUntil(() => hasArrived() || isRejected || !canSendMessages(transport.getState()));
    return hasArrived();
  }

  return {
    bridge,
    proxy,
    checker,
    connection,
    projectStore,
    savedDeviceState,
    getPerformState: () => session.performStore.getState(),
    connectBridge() {
      connectionStore.getState().connectEndpoint(createDevBridgeEndpoint(proxy.port), 'never');
    },
    reopenProject() {
      session.dispose();
      session = openProject();
    },
    async drainLink() {
      let isDrained = false;
      while (!isDrained) isDrained = await deliverMarker();
    },
    async stop() {
      session.dispose();
      connection.dispose();
      await proxy.stop();
      await bridge.stop();
    },
  };
}

/** Calls `listener` each time `transport` becomes able to send. */
function onSendingResumed(transport: MidiTransport, listener: () => void): void {
  let couldSend = false;
  transport.onStateChange((state) => {
    if (canSendMessages(state) && !couldSend) listener();
    couldSend = canSendMessages(state);
  });
}
