import { useForm, useWatch } from 'react-hook-form';

import { type ControlSettings, setControlSettings } from '@/src/project/layout/editControl';
import { CONTROL_SCHEMAS } from '@/src/project/schemas';
import type { Control } from '@/src/project/types';
import { useApplyEdit } from '@/src/runtime/projectContext';

export interface ControlForm {
  values: Control;
  /** Sets a field as one undo step. */
  setField: <Name extends keyof ControlSettings>(name: Name, value: Control[Name]) => void;
  /** Sets a field that is being typed or dragged: its changes merge until `endUndoStep`. */
  typeField: ControlForm['setField'];
}

/**
 * The inspector's form. Each valid change is applied at once, and the form follows undo. It has no
 * resolver, because an asynchronous check would apply a step after its undo step had ended.
 */
export function useControlForm(control: Control): ControlForm {
  const applyEdit = useApplyEdit();
  const form = useForm<Control>({ values: control });
  const values = useWatch({ control: form.control, compute: (allValues) => allValues });

  function applyField(
    name: keyof ControlSettings,
    value: ControlSettings[keyof ControlSettings],
    mergeKey?: string,
  ): void {
    if (!CONTROL_SCHEMAS[name].isValidSync(value)) return;
    form.setValue(name, value);
    applyEdit((content) => setControlSettings(content, control.id, { [name]: value }), mergeKey);
  }

  return {
    values,
    setField: (name, value) => applyField(name, value),
    typeField: (name, value) => applyField(name, value, `${control.id}:${name}`),
  };
}
