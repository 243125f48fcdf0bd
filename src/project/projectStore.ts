import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProjectContent } from './types';

const MAX_UNDO_STEP_COUNT = 100;

/** A pure edit. It returns `content` itself for no change, or throws `EditRefusedError`. */
export type ContentEdit = (content: ProjectContent) => ProjectContent;

export interface ProjectState {
  content: ProjectContent;
  undoStack: readonly ProjectContent[];
  redoStack: readonly ProjectContent[];
  /** Consecutive edits with the same `mergeKey` form one undo step, until `endUndoStep`. */
  applyEdit: (edit: ContentEdit, mergeKey?: string) => void;
  endUndoStep: () => void;
  undoEdit: () => void;
  redoEdit: () => void;
}

export type ProjectStore = StoreApi<ProjectState>;

/** Returns `content` with `updatedAt` set to the current time. */
export function markContentUpdated(content: ProjectContent): ProjectContent {
  return { ...content, project: { ...content.project, updatedAt: new Date().toISOString() } };
}

/** Holds the open project's content and its undo history. */
export function createProjectStore(initialContent: ProjectContent): ProjectStore {
  let lastMergeKey: string | undefined;

  return createStore<ProjectState>((set, get) => ({
    content: initialContent,
    undoStack: [],
    redoStack: [],

    applyEdit(edit, mergeKey) {
      const { content, undoStack } = get();
      const editedContent = edit(content);
      if (editedContent === content) return;
      const isSameStep = mergeKey !== undefined && mergeKey === lastMergeKey;
      lastMergeKey = mergeKey;
      set({
        content: markContentUpdated(editedContent),
        undoStack: isSameStep ? undoStack : [...undoStack, content].slice(-MAX_UNDO_STEP_COUNT),
        redoStack: [],
      });
    },

    endUndoStep() {
      lastMergeKey = undefined;
    },

    undoEdit() {
      const { content, undoStack, redoStack, endUndoStep } = get();
      const previousContent = undoStack.at(-1);
      if (!previousContent) return;
      endUndoStep();
      set({
        content: markContentUpdated(previousContent),
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, content],
      });
    },

    redoEdit() {
      const { content, undoStack, redoStack } = get();
      const nextContent = redoStack.at(-1);
      if (!nextContent) return;
      set({
        content: markContentUpdated(nextContent),
        undoStack: [...undoStack, content],
        redoStack: redoStack.slice(0, -1),
      });
    },
  }));
}
