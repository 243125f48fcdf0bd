import { createStore, type StoreApi } from 'zustand/vanilla';

export type NoticeTone = 'info' | 'warning';

const DURATIONS_MS: Record<NoticeTone, number> = { info: 2500, warning: 5000 };

export interface Notice {
  readonly text: string;
  readonly tone: NoticeTone;
}

export interface NoticeState {
  transientNotice: Notice | null;
  /** A warning that stays until its cause is gone, such as a failed write. */
  persistentNotice: Notice | null;
  /** Shows `text` for a few seconds. An info notice does not replace a warning. */
  showNotice: (text: string, tone?: NoticeTone) => void;
  dismissTransientWarning: () => void;
  setPersistentWarning: (text: string | null) => void;
}

export type NoticeStore = StoreApi<NoticeState>;

export function selectVisibleNotice(state: NoticeState): Notice | null {
  return state.transientNotice ?? state.persistentNotice;
}

export function createNoticeStore(): NoticeStore {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<NoticeState>((set, get) => ({
    transientNotice: null,
    persistentNotice: null,

    showNotice(text, tone = 'info') {
      if (tone === 'info' && get().transientNotice?.tone === 'warning') return;
      clearTimeout(dismissTimer);
      dismissTimer = setTimeout(() => set({ transientNotice: null }), DURATIONS_MS[tone]);
      set({ transientNotice: { text, tone } });
    },

    dismissTransientWarning() {
      if (get().transientNotice?.tone === 'warning') set({ transientNotice: null });
    },

    setPersistentWarning(text) {
      set({ persistentNotice: text === null ? null : { text, tone: 'warning' } });
    },
  }));
}
