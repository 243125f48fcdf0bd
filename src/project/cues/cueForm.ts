import { array, object, type ObjectSchema, string } from 'yup';

import { listCueSends, splitCueSends } from '../cueSends';
import { formatMusicalKey, type MusicalKey } from '../musicalKeys';
import { CUE_SCHEMAS, DELAYED_SEND_SCHEMAS } from '../schemas';
import type { DelayedSend } from '../types';
import type { CueFields } from './cueEdits';
import { parseMusicalKey } from './parseMusicalKey';
import { isWithinSendLimit, SEND_LIMIT_MESSAGE } from './sendList';

export const KEY_FORMAT_MESSAGE = 'Type a key such as Em or Bb.';

export interface CueFormValues {
  title: string;
  sceneNumber: string;
  tempo: number | null;
  /** Blank, or a key in any spelling. */
  key: string;
  notes: string;
  sends: DelayedSend[];
}

export const EMPTY_CUE_FORM: CueFormValues = {
  title: '',
  sceneNumber: '',
  tempo: null,
  key: '',
  notes: '',
  sends: [],
};

export const CUE_FORM_SCHEMA: ObjectSchema<CueFormValues> = object({
  title: CUE_SCHEMAS.title,
  sceneNumber: CUE_SCHEMAS.sceneNumber.nonNullable(),
  tempo: CUE_SCHEMAS.tempo,
  key: string().defined().test('keyFormat', KEY_FORMAT_MESSAGE, isValidKeyText),
  notes: CUE_SCHEMAS.notes.nonNullable(),
  sends: array(object(DELAYED_SEND_SCHEMAS))
    .defined()
    .test('sendLimit', SEND_LIMIT_MESSAGE, isWithinSendLimit),
});

export function isValidKeyText(text: string): boolean {
  return text.trim() === '' || parseMusicalKey(text) !== null;
}

export function formatKeyText(key: MusicalKey | null): string {
  return key ? formatMusicalKey(key) : '';
}

export function getCueFormValues(cue: CueFields): CueFormValues {
  return {
    title: cue.title,
    sceneNumber: cue.sceneNumber ?? '',
    tempo: cue.tempo,
    key: formatKeyText(cue.key),
    notes: cue.notes ?? '',
    sends: listCueSends(cue),
  };
}

export function getCueFields(values: CueFormValues): CueFields {
  return {
    title: values.title.trim(),
    sceneNumber: values.sceneNumber.trim() || null,
    tempo: values.tempo,
    key: parseMusicalKey(values.key),
    notes: values.notes.trim() || null,
    ...splitCueSends(values.sends),
  };
}
