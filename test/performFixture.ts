import { createFakeTransport, FAKE_ENDPOINTS, type FakeTransport } from '@/dev/fakeTransport';
import type { Connection } from '@/src/connection/startConnection';
import { formatHexBytes } from '@/src/midi/descriptions';
import { type PerformSession, startPerformSession } from '@/src/perform/startPerformSession';
import type { LiveControlState, PerformState } from '@/src/perform/types';
import { createProjectStore, type ProjectStore } from '@/src/project/projectStore';
import type { Control, Cue, DeviceState, Project } from '@/src/project/types';

import { createTestCue, createTestCueSend, createTestProject } from './factories';
import { createMemoryDeviceState } from './memoryDeviceState';
import { startTestConnection } from './startTestConnection';

/** Cues `intro`, `verse` and `finale`, which send `C0 00`, `C0 01` and `C0 02`. */
export const THREE_CUES: readonly Cue[] = ['intro', 'verse', 'finale'].map((id, number) =>
  createTestCue({ id, programSend: createTestCueSend({ number }) }),
);

interface ContentParts {
  project?: Partial<Project>;
  cues?: readonly Cue[];
  controls?: readonly Control[];
}

export interface PerformFixture extends PerformSession {
  projectStore: ProjectStore;
  connection: Connection;
  transport: FakeTransport;
  /** What the session has passed to its `DeviceStateWriter`. */
  savedDeviceState: DeviceState;
  getState: () => PerformState;
  getControlState: (controlId: string) => LiveControlState;
  /** Returns the messages that have arrived since the previous call, formatted as "B2 40 7F". */
  takeMessages: () => string[];
  setAppActive: (isActive: boolean) => void;
  restoreLink: () => Promise<void>;
  /** Replaces `parts` of the content as one undo step. */
  editContent: (parts: ContentParts) => void;
}

/** Starts a session on a connected fake transport. `cues` defaults to `THREE_CUES`. */
export async function createPerformFixture({
  deviceState,
  ...parts
}: ContentParts & { deviceState?: Partial<DeviceState> } = {}): Promise<PerformFixture> {
  const transport = createFakeTransport('wifiBridge');
  const connection = startTestConnection(
    { wifiBridge: transport, usb: createFakeTransport('usb') },
    [],
  );
  const { appLifecycle } = connection;
  connection.connectionStore.getState().connectEndpoint(FAKE_ENDPOINTS.wifiBridge, 'never');
  // The fake transport connects in a microtask.
  await Promise.resolve();

  const projectStore = createProjectStore(createTestProject({ cues: THREE_CUES, ...parts }));
  const { savedDeviceState, deviceStateWriter } = createMemoryDeviceState();
  const session = startPerformSession({
    projectStore,
    midiSender: connection.midiSender,
    deviceState: { ...savedDeviceState, ...deviceState },
    deviceStateWriter,
    appLifecycle,
  });
  const { getState } = session.performStore;

  return {
    ...session,
    projectStore,
    connection,
    transport,
    savedDeviceState,
    getState,
    getControlState: (controlId) => getState().getControlState(controlId),
    takeMessages: () => transport.sentMessages.splice(0).map(formatHexBytes),
    setAppActive: appLifecycle.setActive,
    restoreLink: async () => transport.retryNow(),
    editContent(changes) {
      projectStore.getState().applyEdit((content) =>
        createTestProject({
          ...content,
          ...changes,
          project: { ...content.project, ...changes.project },
        }),
      );
    },
  };
}
