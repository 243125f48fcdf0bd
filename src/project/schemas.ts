// The rule for each field of a project. Forms show a rule's message; import and sync quote its
// `requirement`. Every rule is strict: "3" is not a channel.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { boolean, number, type NumberSchema, type Schema, string, type StringSchema } from 'yup';

import type { NumberRange } from '@/src/utils/numberRange';
import { countCodePoints, formatCount } from '@/src/utils/text';

import {
  CHANNEL_RANGE,
  DATA_BYTE_RANGE,
  DELAY_MS_RANGE,
  GRID_COLS_RANGE,
  GRID_ROWS_RANGE,
  MAX_CONTROL_LABEL_LENGTH,
  MAX_CUE_TITLE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SCENE_NUMBER_LENGTH,
  TEMPO_RANGE,
  VELOCITY_RANGE,
} from './limits';
import { MUSICAL_KEYS } from './musicalKeys';
import {
  type Control,
  CONTROL_KINDS,
  type Cue,
  CUE_SEND_TYPES,
  CUE_TRIGGER_MODES,
  type CueSend,
  type DelayedSend,
  ORIENTATIONS,
  type Project,
  SCHEMA_VERSION,
} from './types';

export type FieldSchemas<Row> = { [Name in keyof Row]: Schema<Row[Name]> };

const MAX_IDENTIFIER_LENGTH = 128;

function createIntegerSchema({ min, max }: NumberRange): NumberSchema<number> {
  const requirement = `a whole number from ${min} to ${max}`;
  return number().strict().defined().integer().min(min).max(max).meta({ requirement });
}

function createTextSchema(maxLength: number): StringSchema<string> {
  const limit = formatCount(maxLength, 'character');
  return string()
    .strict()
    .defined()
    .test(
      'maxLength',
      `Use at most ${limit}.`,
      (text) => !text || countCodePoints(text) <= maxLength,
    )
    .meta({ requirement: `text of up to ${limit}` });
}

function createRequiredTextSchema(maxLength: number, blankMessage?: string): StringSchema<string> {
  return createTextSchema(maxLength)
    .matches(/\S/, blankMessage)
    .meta({ requirement: `text of 1 to ${maxLength} characters` });
}

function createEnumSchema<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  const requirement = `one of ${values.join(', ')}`;
  return string<Value>().strict().defined().oneOf(values).meta({ requirement });
}

const idSchema = createRequiredTextSchema(MAX_IDENTIFIER_LENGTH);
const channelSchema = createIntegerSchema(CHANNEL_RANGE);
const dataByteSchema = createIntegerSchema(DATA_BYTE_RANGE);
const flagSchema = boolean().strict().defined().meta({ requirement: 'true or false' });
const timestampSchema = string()
  .strict()
  .defined()
  .test((text) => isValid(parseISO(text)))
  .meta({ requirement: 'a date and time such as 2026-01-31T19:30:00Z' });

export const PROJECT_SCHEMAS = {
  id: idSchema,
  name: createRequiredTextSchema(MAX_PROJECT_NAME_LENGTH, 'Enter a name.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  defaultChannel: channelSchema,
  gridCols: createIntegerSchema(GRID_COLS_RANGE),
  gridRows: createIntegerSchema(GRID_ROWS_RANGE),
  cueTriggerMode: createEnumSchema(CUE_TRIGGER_MODES),
  schemaVersion: createIntegerSchema({ min: 1, max: SCHEMA_VERSION }).meta({
    requirement: String(SCHEMA_VERSION),
  }),
} satisfies FieldSchemas<Project>;

export const CUE_SCHEMAS = {
  id: idSchema,
  projectId: idSchema,
  position: createIntegerSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }).meta({
    requirement: 'a whole number from 0',
  }),
  title: createRequiredTextSchema(MAX_CUE_TITLE_LENGTH, 'Enter a title.'),
  sceneNumber: createTextSchema(MAX_SCENE_NUMBER_LENGTH).nullable(),
  tempo: number()
    .strict()
    .defined()
    .nullable()
    .min(TEMPO_RANGE.min)
    .max(TEMPO_RANGE.max)
    .meta({ requirement: `a number from ${TEMPO_RANGE.min} to ${TEMPO_RANGE.max}` }),
  key: createEnumSchema(MUSICAL_KEYS)
    .nullable()
    .meta({ requirement: 'a key such as E minor, Bb major or F# minor' }),
  notes: createTextSchema(MAX_NOTES_LENGTH).nullable(),
  useSharedLayout: flagSchema,
} satisfies FieldSchemas<Omit<Cue, 'programSend' | 'delayedSends'>>;

export const CUE_SEND_SCHEMAS = {
  type: createEnumSchema(CUE_SEND_TYPES),
  channel: channelSchema,
  number: dataByteSchema,
  value: dataByteSchema,
  bankMsb: dataByteSchema.nullable(),
  bankLsb: dataByteSchema.nullable(),
} satisfies FieldSchemas<CueSend>;

export const DELAYED_SEND_SCHEMAS = {
  ...CUE_SEND_SCHEMAS,
  delayMs: createIntegerSchema(DELAY_MS_RANGE),
} satisfies FieldSchemas<DelayedSend>;

export const CONTROL_SCHEMAS = {
  id: idSchema,
  projectId: idSchema,
  cueId: idSchema.nullable(),
  kind: createEnumSchema(CONTROL_KINDS),
  label: createTextSchema(MAX_CONTROL_LABEL_LENGTH),
  icon: createTextSchema(MAX_IDENTIFIER_LENGTH).nullable(),
  color: string()
    .strict()
    .defined()
    .matches(/^#([0-9a-f]{3}){1,2}$/i)
    .meta({ requirement: 'a hex colour such as #0A84FF' }),
  col: createIntegerSchema({ min: 0, max: GRID_COLS_RANGE.max - 1 }),
  row: createIntegerSchema({ min: 0, max: GRID_ROWS_RANGE.max - 1 }),
  w: createIntegerSchema({ min: 1, max: GRID_COLS_RANGE.max }),
  h: createIntegerSchema({ min: 1, max: GRID_ROWS_RANGE.max }),
  orientation: createEnumSchema(ORIENTATIONS),
  msgType: createEnumSchema(['cc', 'note'] as const),
  channel: channelSchema,
  number: dataByteSchema,
  velocity: createIntegerSchema(VELOCITY_RANGE),
  min: dataByteSchema,
  max: dataByteSchema,
  sendOnRelease: flagSchema,
} satisfies FieldSchemas<Control>;
