import type { ContentEdit, ProjectStore } from '@/src/project/projectStore';
import { getVisibleControls } from '@/src/project/visibleControls';

import { createTestProject } from '../factories';
import type { SeededRandom } from './seededRandom';
import { remapControl } from './soakProject';

/** Applies one of the edits that a running session must follow to cue `cueId` or its controls. */
export function applyRandomEdit(
  projectStore: ProjectStore,
  cueId: string | null,
  random: SeededRandom,
): void {
  const { content, applyEdit, undoEdit } = projectStore.getState();
  const { project, cues, controls } = content;
  const target = random.pickItem(getVisibleControls(content, cueId));

  /** Deletions are undone so that the project keeps its size. */
  function applyAndUndo(edit: ContentEdit): void {
    applyEdit(edit);
    undoEdit();
  }

  function remapTarget(): void {
    const editedControls = controls.map((control) =>
      control === target ? remapControl(control) : control,
    );
    applyEdit(() => ({ project, cues, controls: editedControls }));
  }

  function deleteTarget(): void {
    applyAndUndo(() => ({
      project,
      cues,
      controls: controls.filter((control) => control !== target),
    }));
  }

  function deleteCue(): void {
    const otherCues = cues.filter(({ id }) => id !== cueId);
    const otherControls = controls.filter((control) => control.cueId !== cueId);
    applyAndUndo(() => createTestProject({ project, cues: otherCues, controls: otherControls }));
  }

  function setSharedLayout(): void {
    const useSharedLayout = random.getFraction() < 0.25;
    const editedCues = cues.map((cue) => (cue.id === cueId ? { ...cue, useSharedLayout } : cue));
    applyEdit(() => ({ project, cues: editedCues, controls }));
  }

  function setTriggerMode(): void {
    const cueTriggerMode = random.getFraction() < 0.25 ? 'go' : 'select';
    applyEdit(() => ({ project: { ...project, cueTriggerMode }, cues, controls }));
  }

  random.pickItem([
    remapTarget,
    deleteTarget,
    deleteCue,
    setSharedLayout,
    setTriggerMode,
    undoEdit,
  ])?.();
}
