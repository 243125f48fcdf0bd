import { useMemo, useState } from 'react';

import { addControl, duplicateControl, getNewControlCueId } from '@/src/project/layout/addControl';
import { deleteControl, setControlRect } from '@/src/project/layout/editControl';
import { getCellRect, type GridCell } from '@/src/project/layout/gridGeometry';
import { findPlacementConflict } from '@/src/project/layout/placement';
import type { Control, ControlKind, GridRect, ProjectContent } from '@/src/project/types';
import { getVisibleControls } from '@/src/project/visibleControls';
import { useNoticeStore, useServices } from '@/src/runtime/appContext';
import { useApplyEdit, useCurrentCue, useProjectStore } from '@/src/runtime/projectContext';
import { playImpactHaptic, playSelectionHaptic } from '@/src/services/haptics';

import { type AutoAssignModel, useAutoAssign } from './useAutoAssign';

type EditorSheet =
  { name: 'inspector' | 'copyLayout' | 'grid' } | { name: 'kindPicker'; cell: GridCell | null };

export interface LayoutEditorModel {
  /** The controls on the current cue's grid. */
  controls: readonly Control[];
  selectedControl: Control | null;
  sheet: EditorSheet | null;
  /** The `cueId` that a new control gets. */
  newControlCueId: string | null;
  autoAssign: AutoAssignModel;

  setSheet: (sheet: EditorSheet | null) => void;
  setAddingShared: (isAddingShared: boolean) => void;
  /** Stops the toolbar's Auto-assign from treating the control as new. */
  confirmNumber: (controlId: string) => void;
  inspectControl: (controlId: string) => void;
  openKindPicker: (cell: GridCell | null) => void;
  createControl: (kind: ControlKind, cell: GridCell | null) => void;
  dropControl: (controlId: string, rect: GridRect) => void;
  duplicateSelection: () => void;
  deleteSelection: () => void;
}

/** The state and the actions of one editing session, from Edit to Done. */
export function useLayoutEditor(): LayoutEditorModel {
  const { createUuid } = useServices();
  const applyEdit = useApplyEdit();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const content = useProjectStore((state) => state.content);
  const cue = useCurrentCue();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<EditorSheet | null>(null);
  const [isAddingShared, setAddingShared] = useState(false);
  // The controls added since Edit was pressed that have not been numbered by hand or tested.
  const [provisionalIds, setProvisionalIds] = useState<readonly string[]>([]);
  const autoAssign = useAutoAssign(provisionalIds);

  const cueId = cue?.id ?? null;
  const controls = useMemo(() => getVisibleControls(content, cueId), [content, cueId]);
  const selectedControl = controls.find(({ id }) => id === selectedId) ?? null;
  const newControlCueId = getNewControlCueId(cue, isAddingShared);
  // Undo, Delete and a cue change can each take the inspected control off the grid.
  if (sheet?.name === 'inspector' && !selectedControl) setSheet(null);

  function applyAddition(edit: (current: ProjectContent, id: string) => ProjectContent): void {
    const id = createUuid();
    if (!applyEdit((current) => edit(current, id))) return;
    setSelectedId(id);
    setProvisionalIds((ids) => [...ids, id]);
    playImpactHaptic();
  }

  return {
    controls,
    selectedControl,
    sheet,
    newControlCueId,
    autoAssign,
    setSheet,
    setAddingShared,

    confirmNumber(controlId) {
      setProvisionalIds((ids) => ids.filter((id) => id !== controlId));
    },

    inspectControl(controlId) {
      setSelectedId(controlId);
      setSheet({ name: 'inspector' });
      playSelectionHaptic();
    },

    openKindPicker(cell) {
      const conflict =
        cell && findPlacementConflict(content, { ...getCellRect(cell), cueId: newControlCueId });
      if (conflict) showNotice(conflict, 'warning');
      else setSheet({ name: 'kindPicker', cell });
    },

    createControl(kind, cell) {
      setSheet(null);
      applyAddition((current, id) =>
        addControl(current, { id, kind, cell, cueId, isShared: isAddingShared }),
      );
    },

    dropControl(controlId, rect) {
      setSelectedId(controlId);
      applyEdit((current) => setControlRect(current, controlId, rect));
    },

    duplicateSelection() {
      if (!selectedControl) return;
      applyAddition((current, id) => duplicateControl(current, selectedControl.id, id));
    },

    deleteSelection() {
      if (!selectedControl) return;
      applyEdit((current) => deleteControl(current, selectedControl.id));
      playImpactHaptic();
    },
  };
}
