import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MidiMessage } from '@/src/midi/messages';

export const MAX_LOG_ENTRY_COUNT = 50;

export type DeliveryStatus = 'sent' | 'notSent' | 'notConfirmed';

export interface MessageLogEntry {
  readonly id: number;
  /** Milliseconds since the Unix epoch. */
  readonly ts: number;
  readonly bytes: MidiMessage;
  readonly endpointId: string | null;
  readonly status: DeliveryStatus;
}

export interface MessageLogState {
  /** Newest first. */
  entries: readonly MessageLogEntry[];
  addEntry: (entry: MessageLogEntry) => void;
  markNotConfirmed: (entryId: number) => void;
  clearEntries: () => void;
}

export type MessageLogStore = StoreApi<MessageLogState>;

export function createMessageLogStore(): MessageLogStore {
  return createStore<MessageLogState>((set, get) => ({
    entries: [],

    addEntry(entry) {
      set({ entries: [entry, ...get().entries.slice(0, MAX_LOG_ENTRY_COUNT - 1)] });
    },

    markNotConfirmed(entryId) {
      set({
        entries: get().entries.map((entry) =>
          entry.id === entryId ? { ...entry, status: 'notConfirmed' } : entry,
        ),
      });
    },

    clearEntries: () => set({ entries: [] }),
  }));
}
