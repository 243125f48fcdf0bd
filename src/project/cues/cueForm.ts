import { array, object, type ObjectSchema } from 'yup';

import { listCueSends, splitCueSends } from '../cueSends';
import type { MusicalKey } from '../musicalKeys';
import { CUE_SCHEMAS, DELAYED_SEND_SCHEMAS } from '../schemas';
import type { DelayedSend } from '../types';
import type { CueFields } from './cueEdits';
import { isWithinSendLimit, SEND_LIMIT_MESSAGE } from './sendList';

export interface CueFormValues {
  title: string;
  sceneNumber: string;
  tempo: number | null;
  key: MusicalKey | null;
  notes: string;
  sends: DelayedSend[];
}

export const EMPTY_CUE_FORM: CueFormValues = {
  title: '',
  sceneNumber: '',
  tempo: null,
  key: null,
  notes: '',
  sends: [],
};

export const CUE_FORM_SCHEMA: ObjectSchema<CueFormValues> = object({
  title: CUE_SCHEMAS.title,
  sceneNumber: CUE_SCHEMAS.sceneNumber.nonNullable(),
  tempo: CUE_SCHEMAS.tempo,
  key: CUE_SCHEMAS.key,
  notes: CUE_SCHEMAS.notes.nonNullable(),
  sends: array(object(DELAYED_SEND_SCHEMAS))
    .defined()
    .test('sendLimit', SEND_LIMIT_MESSAGE, isWithinSendLimit),
});

export function getCueFormValues(cue: CueFields): CueFormValues {
  return {
    title: cue.title,
    sceneNumber: cue.sceneNumber ?? '',
    tempo: cue.tempo,
    key: cue.key,
    notes: cue.notes ?? '',
    sends: listCueSends(cue),
  };
}

export function getCueFields(values: CueFormValues): CueFields {
  return {
    title: values.title.trim(),
    sceneNumber: values.sceneNumber.trim() || null,
    tempo: values.tempo,
    key: values.key,
    notes: values.notes.trim() || null,
    ...splitCueSends(values.sends),
  };
}
