import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { type Control, type FieldErrors, useForm } from 'react-hook-form';

import { type CueFields, updateCue } from '@/src/project/cues/cueEdits';
import {
  CUE_FORM_SCHEMA,
  type CueFormValues,
  EMPTY_CUE_FORM,
  formatKeyText,
  getCueFields,
  getCueFormValues,
  KEY_FORMAT_MESSAGE,
} from '@/src/project/cues/cueForm';
import { SEND_LIMIT_MESSAGE } from '@/src/project/cues/sendList';
import { findCue } from '@/src/project/findCue';
import type { Cue } from '@/src/project/types';
import { useNoticeStore } from '@/src/runtime/appContext';
import { useApplyEdit, useProjectStore } from '@/src/runtime/projectContext';
import { playSelectionHaptic, playWarningHaptic } from '@/src/services/haptics';

import { type DiscardPrompt, useDiscardGuard } from './useDiscardGuard';

export interface FormTarget {
  /** Null for a new cue. */
  cueId: string | null;
  /** The title of the cue that "Save and add another" has just saved. */
  savedTitle?: string;
}

export interface CueEditor {
  control: Control<CueFormValues>;
  isOpen: boolean;
  /** Null for a new cue. If the cue is deleted, its unsaved changes become a new cue. */
  cue: Cue | null;
  savedTitle: string | undefined;
  discardPrompt: DiscardPrompt | null;
  /** Null opens the form for a new cue. */
  openForm: (cue: Cue | null) => void;
  cancelForm: () => void;
  saveAndClose: () => void;
  saveAndAddAnother: () => void;
}

/** The state of the cue form. `addCues` returns false if the edit was refused. */
export function useCueEditor(
  initialTarget: FormTarget | null,
  addCues: (cues: readonly CueFields[]) => boolean,
): CueEditor {
  const applyEdit = useApplyEdit();
  const showNotice = useNoticeStore((state) => state.showNotice);
  const [target, setTarget] = useState(initialTarget);
  const cue = useProjectStore(({ content }) => findCue(content.cues, target?.cueId ?? null));
  const { control, formState, handleSubmit, reset, setFocus } = useForm<CueFormValues>({
    defaultValues: cue ? getCueFormValues(cue) : EMPTY_CUE_FORM,
    resolver: yupResolver(CUE_FORM_SCHEMA),
  });
  const { isDirty } = formState;
  const { runGuarded, discardPrompt } = useDiscardGuard(isDirty);

  // Undo and redo can change the cue while its form is open beside the list.
  const followCue = useEffectEvent((changedCue: Cue | null) => {
    if (changedCue && !isDirty) reset(getCueFormValues(changedCue), { keepFieldsRef: true });
  });
  useEffect(() => followCue(cue), [cue]);

  const loadForm = useCallback(
    (nextTarget: FormTarget | null, values = EMPTY_CUE_FORM) => {
      reset(values, { keepFieldsRef: true });
      if (nextTarget?.cueId === null) setFocus('title');
      setTarget(nextTarget);
    },
    [reset, setFocus],
  );

  // Every row receives this, so a new function would render them all on each search keystroke.
  const openForm = useCallback(
    (nextCue: Cue | null) => {
      if (nextCue && nextCue === cue) return;
      const values = nextCue ? getCueFormValues(nextCue) : EMPTY_CUE_FORM;
      runGuarded(() => loadForm({ cueId: nextCue?.id ?? null }, values));
    },
    [cue, loadForm, runGuarded],
  );

  function saveFields(fields: CueFields): boolean {
    if (!cue) return addCues([fields]);
    return !isDirty || applyEdit((content) => updateCue(content, cue.id, fields));
  }

  function reportErrors({ key, sends }: FieldErrors<CueFormValues>): void {
    // The form focuses a blank title, but the other fields can be scrolled out of view.
    if (key) showNotice(KEY_FORMAT_MESSAGE, 'warning');
    if (sends) showNotice(SEND_LIMIT_MESSAGE, 'warning');
    playWarningHaptic();
  }

  function submitForm(onSaved: (fields: CueFields) => void): void {
    void handleSubmit((values) => {
      const fields = getCueFields(values);
      if (!saveFields(fields)) return;
      onSaved(fields);
      playSelectionHaptic();
    }, reportErrors)();
  }

  return {
    control,
    isOpen: target !== null && (target.cueId === null || cue !== null || isDirty),
    cue,
    savedTitle: target?.savedTitle,
    discardPrompt,
    openForm,
    cancelForm: () => runGuarded(() => loadForm(null)),
    saveAndClose: () => submitForm(() => loadForm(null)),
    saveAndAddAnother: () =>
      submitForm(({ title, key }) =>
        loadForm(
          { cueId: null, savedTitle: title },
          { ...EMPTY_CUE_FORM, key: formatKeyText(key) },
        ),
      ),
  };
}
