// Checks the types and ranges of one project, cue or control at a time.
import { parseISO } from 'date-fns/parseISO';

import { parseMusicalKey } from '@/src/project/cues/parseMusicalKey';
import { CONTROL_DEFAULTS, CUE_DEFAULTS, PROJECT_DEFAULTS } from '@/src/project/defaults';
import { MAX_DELAYED_SEND_COUNT } from '@/src/project/limits';
import {
  CONTROL_SCHEMAS,
  CUE_SCHEMAS,
  CUE_SEND_SCHEMAS,
  DELAYED_SEND_SCHEMAS,
  PROJECT_SCHEMAS,
} from '@/src/project/schemas';
import type { Control, Cue, CueSend, DelayedSend, Project } from '@/src/project/types';
import { countCodePoints, truncateCodePoints } from '@/src/utils/text';

import { createRowParser, createValueError, isJsonObject, type JsonObject } from './rowParser';

type CueFields = Omit<Cue, 'programSend' | 'delayedSends'>;

const MAX_QUOTED_NAME_LENGTH = 40;
/** Captures the colour digits of "#RGBA", and of "#RRGGBBAA" with or without "#" and "AA". */
const HEX_COLOR_PATTERN = /^#([\da-f]{3})[\da-f]$|^#?([\da-f]{6})(?:[\da-f]{2})?$/i;
const CUE_SEND_DEFAULTS = { bankMsb: null, bankLsb: null };

/** Names a row by its number in the file and, if it has one, its name: "Cue 3 “Opener”". */
export function describeRow(noun: 'Cue' | 'Control', index: number, name: unknown): string {
  const subject = `${noun} ${index + 1}`;
  if (typeof name !== 'string' || name.trim() === '') return subject;
  if (countCodePoints(name) <= MAX_QUOTED_NAME_LENGTH) return `${subject} “${name}”`;
  return `${subject} “${truncateCodePoints(name, MAX_QUOTED_NAME_LENGTH)}…”`;
}

function getFields(input: unknown): JsonObject {
  return isJsonObject(input) ? input : {};
}

/** A Program Change ignores `value`, so only that type of send may leave it out. */
function fillProgramChangeValue(send: unknown): unknown {
  if (!isJsonObject(send) || send.type !== 'programChange') return send;
  return { ...send, value: send.value ?? 0 };
}

/** "C# major" and "D♭" both name the key that is stored as "Db major". */
function normalizeKeySpelling(cue: unknown): unknown {
  if (!isJsonObject(cue) || typeof cue.key !== 'string') return cue;
  return { ...cue, key: parseMusicalKey(cue.key) ?? cue.key };
}

/** Adds a missing "#" and drops the alpha digits, since controls are always opaque. */
function normalizeColor(control: unknown): unknown {
  if (!isJsonObject(control) || typeof control.color !== 'string') return control;
  return { ...control, color: control.color.replace(HEX_COLOR_PATTERN, '#$1$2') };
}

export function parseProjectRow(input: unknown): Project {
  const project = createRowParser<Project>(PROJECT_SCHEMAS, PROJECT_DEFAULTS)(input, 'The project');
  return {
    ...project,
    createdAt: parseISO(project.createdAt).toISOString(),
    updatedAt: parseISO(project.updatedAt).toISOString(),
  };
}

export function createCueParser(): (input: unknown, index: number) => Cue {
  const parseFields = createRowParser<CueFields>(CUE_SCHEMAS, CUE_DEFAULTS);
  const parseSend = createRowParser<CueSend>(CUE_SEND_SCHEMAS, CUE_SEND_DEFAULTS);
  const parseDelayedSend = createRowParser<DelayedSend>(DELAYED_SEND_SCHEMAS, CUE_SEND_DEFAULTS);

  return (input, index) => {
    const { title, programSend = null, delayedSends = [] } = getFields(input);
    const subject = describeRow('Cue', index, title);
    if (!Array.isArray(delayedSends) || delayedSends.length > MAX_DELAYED_SEND_COUNT) {
      const requirement = `a list of up to ${MAX_DELAYED_SEND_COUNT} sends`;
      throw createValueError(`${subject}: delayedSends`, requirement, delayedSends);
    }
    return {
      ...parseFields(normalizeKeySpelling(input), subject),
      programSend:
        programSend === null
          ? null
          : parseSend(fillProgramChangeValue(programSend), `${subject}, program send`),
      delayedSends: delayedSends.map((send, sendIndex) =>
        parseDelayedSend(fillProgramChangeValue(send), `${subject}, delayed send ${sendIndex + 1}`),
      ),
    };
  };
}

export function createControlParser(): (input: unknown, index: number) => Control {
  // No part of a MIDI address has a default: a guess would drive the wrong parameter.
  const defaults = { ...CONTROL_DEFAULTS, msgType: undefined };
  const parseFields = createRowParser<Control>(CONTROL_SCHEMAS, defaults);
  return (input, index) =>
    parseFields(normalizeColor(input), describeRow('Control', index, getFields(input).label));
}
