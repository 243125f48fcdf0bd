import type { Schema } from 'yup';

import type { FieldSchemas } from '@/src/project/schemas';
import { countCodePoints, formatCount } from '@/src/utils/text';

import { ImportError } from './ImportError';

const MAX_QUOTED_TEXT_LENGTH = 24;

export type JsonObject = Record<string, unknown>;

/** `subject` names the row in an error message, as in "Cue 3 “Opener”". */
export type RowParser<Row> = (input: unknown, subject: string) => Row;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function createValueError(
  subject: string,
  requirement: string,
  value: unknown,
): ImportError {
  return new ImportError(`${subject} must be ${requirement}, but it is ${describeValue(value)}.`);
}

function describeValue(value: unknown): string {
  if (value === undefined) return 'missing';
  if (Array.isArray(value)) return `a list of ${formatCount(value.length, 'item')}`;
  if (isJsonObject(value)) return 'a set of fields';
  if (typeof value !== 'string') return String(value);
  if (value.trim() === '') return 'blank';
  const length = countCodePoints(value);
  if (length > MAX_QUOTED_TEXT_LENGTH) return `text of ${formatCount(length, 'character')}`;
  return `the text “${value}”`;
}

/**
 * Returns a parser that keeps the fields in `schemas`, takes missing ones from `defaults`, and
 * throws an `ImportError` for the first invalid one. Create one for each file: it caches values.
 */
export function createRowParser<Row>(
  schemas: FieldSchemas<Row>,
  defaults: Partial<Row>,
): RowParser<Row> {
  // Most fields have few distinct values, so validating each value once saves most calls to yup.
  const fields = Object.entries<Schema>(schemas).map(([name, schema]) => ({
    name,
    schema,
    defaultValue: defaults[name as keyof Row],
    validValues: new Set<unknown>(),
  }));

  return (input, subject) => {
    if (!isJsonObject(input)) throw createValueError(subject, 'a set of fields', input);
    const row: JsonObject = {};
    for (const { name, schema, defaultValue, validValues } of fields) {
      const value = input[name] === undefined ? defaultValue : input[name];
      if (!validValues.has(value) && !schema.isValidSync(value)) {
        throw createValueError(`${subject}: ${name}`, schema.meta()?.requirement, value);
      }
      validValues.add(value);
      row[name] = value;
    }
    return row as Row;
  };
}
