// Reads and writes the project file, which docs/file-format.md describes.
import { findLayoutConflict } from '@/src/project/layout/findLayoutConflict';
import { MAX_CONTROL_COUNT, MAX_CUE_COUNT, MAX_PROJECT_FILE_BYTES } from '@/src/project/limits';
import { type Control, type Cue, type ProjectContent, SCHEMA_VERSION } from '@/src/project/types';
import { formatCount } from '@/src/utils/text';
import { waitForTimeout } from '@/src/utils/timers';

import { ImportError, NewerSchemaError } from './ImportError';
import { checkReferences, sortCues } from './projectReferences';
import { createControlParser, createCueParser, parseProjectRow } from './projectRows';
import { checkFileSize } from './readTextFile';
import { createValueError, isJsonObject, type JsonObject } from './rowParser';

const ROWS_PER_BATCH = 500;

/** Returns the text of the file. Device state is written with its default values. */
export function serializeProjectFile(
  { project, cues, controls }: ProjectContent,
  extraFields: object = {},
): string {
  const json = {
    schemaVersion: SCHEMA_VERSION,
    ...extraFields,
    project: { ...project, lastOpenedAt: project.createdAt, syncEnabled: true },
    cues,
    controls: controls.map((control) => ({ ...control, value: 0, latched: false })),
  };
  return `${JSON.stringify(json, null, 2)}\n`;
}

/** Returns the content of a project file, or throws an `ImportError` that names the cause. */
export function parseProjectFile(text: string): ProjectContent {
  const batches = validateInBatches(parseProjectJson(text));
  let batch = batches.next();
  while (!batch.done) batch = batches.next();
  return batch.value;
}

/** The first half of `parseProjectFile`: parses `text` and checks only its `schemaVersion`. */
export function parseProjectJson(text: string): JsonObject {
  // A UTF-16 code unit takes at least one byte, so the length is a lower bound of the file size.
  checkFileSize(text.length, MAX_PROJECT_FILE_BYTES);
  const json = parseJson(text);
  if (!isJsonObject(json) || json.schemaVersion === undefined) {
    throw new ImportError('This file isn’t a Cuelight project: it has no schemaVersion.');
  }
  if (typeof json.schemaVersion === 'number' && json.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      'This file is from a newer version of Cuelight. Update the app to open it.',
    );
  }
  if (json.schemaVersion !== SCHEMA_VERSION) {
    throw createValueError('The file’s schemaVersion', String(SCHEMA_VERSION), json.schemaVersion);
  }
  return json;
}

/**
 * The second half of `parseProjectFile`. It yields to the event loop between batches of rows, and
 * passes the completed fraction (0 to 1) to `onProgress`.
 */
export async function validateProjectJson(
  json: JsonObject,
  onProgress?: (fraction: number) => void,
): Promise<ProjectContent> {
  const batches = validateInBatches(json);
  let batch = batches.next();
  while (!batch.done) {
    onProgress?.(batch.value);
    await waitForTimeout(0);
    batch = batches.next();
  }
  return batch.value;
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') throw new ImportError('This file is empty.');
  try {
    return JSON.parse(trimmedText);
  } catch (cause) {
    throw new ImportError(
      'This file is damaged or isn’t a Cuelight project: it isn’t valid JSON.',
      { cause },
    );
  }
}

/** Yields the completed fraction after each `ROWS_PER_BATCH` rows, and returns the content. */
function* validateInBatches(json: JsonObject): Generator<number, ProjectContent, void> {
  const cueInputs = getRowInputs(json.cues, 'cue', MAX_CUE_COUNT);
  const controlInputs = getRowInputs(json.controls, 'control', MAX_CONTROL_COUNT);
  const rowCount = cueInputs.length + controlInputs.length;
  const project = parseProjectRow(json.project);

  const cues: Cue[] = [];
  const parseCue = createCueParser();
  for (const input of cueInputs) {
    cues.push(parseCue(input, cues.length));
    if (cues.length % ROWS_PER_BATCH === 0) yield cues.length / rowCount;
  }

  const controls: Control[] = [];
  const parseControl = createControlParser();
  for (const input of controlInputs) {
    controls.push(parseControl(input, controls.length));
    if (controls.length % ROWS_PER_BATCH === 0) yield (cues.length + controls.length) / rowCount;
  }

  checkReferences({ project, cues, controls });
  const content = { project, cues: sortCues(cues), controls };
  const layoutConflict = findLayoutConflict(content);
  if (layoutConflict !== null) throw new ImportError(layoutConflict);
  return content;
}

function getRowInputs(value: unknown, noun: string, maxCount: number): unknown[] {
  if (!Array.isArray(value)) throw createValueError(`The file’s ${noun}s field`, 'a list', value);
  if (value.length > maxCount) {
    const count = formatCount(value.length, noun);
    throw new ImportError(`This file has ${count}. The limit is ${formatCount(maxCount, noun)}.`);
  }
  return value;
}
