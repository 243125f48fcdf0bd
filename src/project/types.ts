import type { MessageType } from '@/src/midi/messages';

import type { MusicalKey } from './musicalKeys';

export const SCHEMA_VERSION = 1;

export const CUE_TRIGGER_MODES = ['select', 'go'] as const;
export const CUE_SEND_TYPES = ['programChange', 'cc', 'note'] as const;
export const CONTROL_KINDS = ['fader', 'button', 'smallButton', 'toggle'] as const;
export const ORIENTATIONS = ['vertical', 'horizontal'] as const;

export type CueTriggerMode = (typeof CUE_TRIGGER_MODES)[number];
export type CueSendType = (typeof CUE_SEND_TYPES)[number];
export type ControlKind = (typeof CONTROL_KINDS)[number];
export type Orientation = (typeof ORIENTATIONS)[number];

export interface GridSize {
  readonly gridCols: number;
  readonly gridRows: number;
}

/** A block of grid cells. `col` and `row` start at 0. */
export interface GridRect {
  readonly col: number;
  readonly row: number;
  readonly w: number;
  readonly h: number;
}

export interface Project extends GridSize {
  readonly id: string;
  readonly name: string;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly defaultChannel: number;
  readonly cueTriggerMode: CueTriggerMode;
  readonly schemaVersion: number;
}

export interface CueSend {
  readonly type: CueSendType;
  readonly channel: number;
  /** The program (0 to 127), the controller or the note. */
  readonly number: number;
  /** The CC value or the note's velocity. A Program Change ignores it. */
  readonly value: number;
  readonly bankMsb: number | null;
  readonly bankLsb: number | null;
}

export interface DelayedSend extends CueSend {
  /** The delay after the previous send of the cue, or after selection for the first send. */
  readonly delayMs: number;
}

export interface Cue {
  readonly id: string;
  readonly projectId: string;
  readonly position: number;
  readonly title: string;
  readonly sceneNumber: string | null;
  readonly tempo: number | null;
  readonly key: MusicalKey | null;
  readonly notes: string | null;
  /** True hides the cue's own controls without deleting them. */
  readonly useSharedLayout: boolean;
  readonly programSend: CueSend | null;
  readonly delayedSends: readonly DelayedSend[];
}

export interface Control extends GridRect {
  readonly id: string;
  readonly projectId: string;
  /** Null for a shared control, which appears on every cue. */
  readonly cueId: string | null;
  readonly kind: ControlKind;
  readonly label: string;
  readonly icon: string | null;
  readonly color: string;
  readonly orientation: Orientation;
  readonly msgType: MessageType;
  readonly channel: number;
  readonly number: number;
  readonly velocity: number;
  readonly min: number;
  readonly max: number;
  readonly sendOnRelease: boolean;
}

/** Everything that is edited, undone, exported and synced. Unchanged rows keep their identity. */
export interface ProjectContent {
  readonly project: Project;
  /** In setlist order: `cues[index].position === index`. */
  readonly cues: readonly Cue[];
  /** Oldest first. Edits append and remove controls; they never reorder them. */
  readonly controls: readonly Control[];
}

export interface ControlState {
  readonly value: number;
  readonly latched: boolean;
}

/** Saved on this device only. It is outside undo and never changes `updatedAt`. */
export interface DeviceState {
  readonly currentCueId: string | null;
  /** By control id. A control without an entry has value 0 and is not latched. */
  readonly controlStates: ReadonlyMap<string, ControlState>;
}

/** Records changes to the open project's device state for autosave. Both calls return at once. */
export interface DeviceStateWriter {
  saveCurrentCue: (cueId: string | null) => void;
  saveControlState: (controlId: string, state: ControlState) => void;
}

/** An empty `text` and null fields match every cue. The tempo bounds are inclusive. */
export interface CueFilter {
  readonly text: string;
  readonly key: MusicalKey | null;
  readonly minTempo: number | null;
  readonly maxTempo: number | null;
}
