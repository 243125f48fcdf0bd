import { readFileSync } from 'node:fs';
import path from 'node:path';

import { generateProject } from '@/test/generateProject';

import { NewerSchemaError } from './ImportError';
import {
  parseProjectFile,
  parseProjectJson,
  serializeProjectFile,
  validateProjectJson,
} from './projectFile';

const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, '../../test/fixtures/version-1.cuelight.json'),
  'utf8',
);

/** Returns the fixture with a new value at each dotted path. `undefined` removes the field. */
function editFixture(valuesByPath: Record<string, unknown>): string {
  const json = JSON.parse(VERSION_1_TEXT);
  for (const [dottedPath, value] of Object.entries(valuesByPath)) {
    const keys = dottedPath.split('.');
    const lastKey = keys.pop() as string;
    keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  }
  return JSON.stringify(json);
}

describe('the version 1 fixture', () => {
  test('parses to its project', () => {
    expect(parseProjectFile(VERSION_1_TEXT).project).toEqual({
      id: '00000000-0000-4000-8000-000000000007',
      name: 'Tour',
      createdAt: '2026-01-01T12:00:00.000Z',
      updatedAt: '2026-01-01T12:00:00.000Z',
      defaultChannel: 1,
      gridCols: 8,
      gridRows: 6,
      cueTriggerMode: 'go',
      schemaVersion: 1,
    });
  });

  test('parses to its cues', () => {
    expect(parseProjectFile(VERSION_1_TEXT).cues).toMatchObject([
      {
        title: 'Opener',
        sceneNumber: '1A',
        tempo: 120.5,
        key: 'E minor',
        programSend: { type: 'programChange', channel: 1, number: 5, bankMsb: 1, bankLsb: null },
        delayedSends: [{ type: 'cc', number: 69, value: 2, delayMs: 250 }],
      },
      { title: 'Café Ballad', useSharedLayout: true, programSend: null },
    ]);
  });

  test('parses to its controls', () => {
    expect(parseProjectFile(VERSION_1_TEXT).controls).toMatchObject([
      { kind: 'fader', label: 'Piano', cueId: null, h: 5 },
      { kind: 'button', icon: 'play', sendOnRelease: false },
      { kind: 'toggle', cueId: '00000000-0000-4000-8000-000000000001', channel: 3, number: 64 },
      { kind: 'smallButton', msgType: 'note', number: 60, velocity: 100 },
    ]);
  });
});

describe('parseProjectFile', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['unknown fields', editFixture({ author: 'Sam', 'cues.0.mood': 1, 'controls.0.curve': [] })],
    [
      'device state',
      editFixture({
        'project.syncEnabled': false,
        'controls.0.value': 99,
        'controls.2.latched': true,
      }),
    ],
    ['gaps between positions', editFixture({ 'cues.0.position': 1, 'cues.1.position': 5 })],
    ['the order of cues', editFixture({ cues: JSON.parse(VERSION_1_TEXT).cues.reverse() })],
    ['a missing nullable field', editFixture({ 'cues.1.notes': undefined })],
    ['a Program Change without a value', editFixture({ 'cues.0.programSend.value': null })],
  ])('ignores %s', (_description, text) => {
    expect(parseProjectFile(text)).toEqual(parseProjectFile(VERSION_1_TEXT));
  });

  test('gives missing optional fields their defaults', () => {
    const text = editFixture({
      'project.cueTriggerMode': undefined,
      'cues.0.programSend.bankMsb': undefined,
      'cues.0.programSend.bankLsb': undefined,
      'cues.0.delayedSends': undefined,
      'controls.1.sendOnRelease': undefined,
    });

    expect(parseProjectFile(text)).toMatchObject({
      project: { cueTriggerMode: 'select' },
      cues: [{ programSend: { bankMsb: null, bankLsb: null }, delayedSends: [] }, {}],
      controls: [{}, { sendOnRelease: true }, {}, {}],
    });
  });

  test('accepts an unknown icon name', () => {
    const text = editFixture({ 'controls.0.icon': 'theremin' });

    expect(parseProjectFile(text).controls[0]?.icon).toBe('theremin');
  });

  test('counts the length of a label in code points', () => {
    const text = editFixture({ 'controls.0.label': '🎹'.repeat(24) });

    expect(() => parseProjectFile(text)).not.toThrow();
  });

  test.each(['C# major', 'D♭ major', 'Db', 'c♯ maj'])('stores the key %s as Db major', (key) => {
    expect(parseProjectFile(editFixture({ 'cues.0.key': key })).cues[0]?.key).toBe('Db major');
  });

  test.each([
    ['2026-03-04T17:30:00+05:30', '2026-03-04T12:00:00.000Z'],
    ['2026-03-04T14:00:00+02', '2026-03-04T12:00:00.000Z'],
    ['2026-03-04T12:00Z', '2026-03-04T12:00:00.000Z'],
    ['2026-03-04 12:00:00.250000+00:00', '2026-03-04T12:00:00.250Z'],
    ['20260304T120000Z', '2026-03-04T12:00:00.000Z'],
    ['2026-03-04T12:00:00', new Date(2026, 2, 4, 12).toISOString()],
    ['2026-03-04', new Date(2026, 2, 4).toISOString()],
  ])('stores the time %s in UTC', (updatedAt, expectedTime) => {
    const text = editFixture({ 'project.updatedAt': updatedAt });

    expect(parseProjectFile(text).project.updatedAt).toBe(expectedTime);
  });

  test('reads back the export of a time that falls after the year 9999 in UTC', () => {
    const content = parseProjectFile(
      editFixture({ 'project.createdAt': '9999-12-31T23:00:00-05:00' }),
    );

    expect(parseProjectFile(serializeProjectFile(content))).toEqual(content);
  });

  test.each([
    ['#f80', '#f80'],
    ['#f808', '#f80'],
    ['#FF880080', '#FF8800'],
    ['FF8800', '#FF8800'],
  ])('stores the colour %s as %s', (color, expectedColor) => {
    const text = editFixture({ 'controls.0.color': color });

    expect(parseProjectFile(text).controls[0]?.color).toBe(expectedColor);
  });

  test('accepts a control that has the same id as a cue', () => {
    const text = editFixture({ 'cues.1.id': '1', 'controls.0.id': '1' });

    expect(() => parseProjectFile(text)).not.toThrow();
  });

  test('quotes a title of 40 code points in full', () => {
    const title = '🎹'.repeat(40);
    const text = editFixture({ 'cues.0.title': title, 'cues.0.tempo': 0 });

    expect(() => parseProjectFile(text)).toThrow(`Cue 1 “${title}”:`);
  });

  test.each([
    ['an empty file', '', 'This file is empty.'],
    ['a truncated file', VERSION_1_TEXT.slice(0, 500), 'it isn’t valid JSON'],
    ['JSON null', 'null', 'isn’t a Cuelight project'],
    ['JSON from another app', '{"name":"Tour"}', 'isn’t a Cuelight project'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => parseProjectFile(text)).toThrow(expectedMessage);
  });

  test('checks schemaVersion before any other field', () => {
    expect(() => parseProjectFile('{"schemaVersion":2,"cues":7}')).toThrow(NewerSchemaError);
  });

  // prettier-ignore
  test.each<[string, unknown, string]>([
    ['schemaVersion', '1', 'The file’s schemaVersion must be 1, but it is the text “1”.'],
    ['project', undefined, 'The project must be a set of fields, but it is missing.'],
    ['controls', undefined, 'The file’s controls field must be a list, but it is missing.'],
    ['project.name', '  ', 'The project: name must be text of 1 to 80 characters, but it is blank.'],
    ['project.gridCols', 13, 'The project: gridCols must be a whole number from 4 to 12'],
    ['project.updatedAt', '2026-13-45T12:00:00Z', 'The project: updatedAt must be a date and time'],
    ['project.updatedAt', '2026-02-30T12:00:00Z', 'The project: updatedAt must be a date and time'],
    ['cues.1', null, 'Cue 2 must be a set of fields, but it is null.'],
    ['cues.0.tempo', 301, 'Cue 1 “Opener”: tempo must be a number from 20 to 300, but it is 301.'],
    ['cues.0.key', 'H minor', 'Cue 1 “Opener”: key must be a key such as E minor'],
    ['cues.0.programSend.number', 128, 'Cue 1 “Opener”, program send: number must be'],
    ['cues.0.delayedSends.0.delayMs', 5001, 'Cue 1 “Opener”, delayed send 1: delayMs must be'],
    ['cues.0.delayedSends.0.value', undefined, 'Cue 1 “Opener”, delayed send 1: value must be'],
    ['cues.1.position', 0, 'Cue 2 “Café Ballad” has the same position (0) as another cue.'],
    ['cues.1.id', '00000000-0000-4000-8000-000000000001', 'Cue 2 “Café Ballad” has a duplicate id'],
    ['cues.1.projectId', 'other', 'Cue 2 “Café Ballad” belongs to a project that isn’t in the file.'],
    ['controls.0.channel', 17, 'Control 1 “Piano”: channel must be a whole number from 1 to 16, but it is 17.'],
    ['controls.1.channel', '1', 'Control 2 “Play”: channel must be a whole number from 1 to 16, but it is the text “1”.'],
    ['controls.0.number', 20.5, 'Control 1 “Piano”: number must be a whole number'],
    ['controls.0.msgType', undefined, 'Control 1 “Piano”: msgType must be one of cc, note, but it is missing.'],
    ['controls.0.color', 'blue', 'Control 1 “Piano”: color must be a hex colour'],
    ['controls.0.color', '#12345', 'Control 1 “Piano”: color must be a hex colour'],
    ['controls.1.sendOnRelease', 'false', 'Control 2 “Play”: sendOnRelease must be true or false'],
    ['controls.1.id', '00000000-0000-4000-8000-000000000003', 'Control 2 “Play” has a duplicate id'],
    ['controls.2.cueId', 'other', 'Control 3 “Sustain” belongs to a cue that isn’t in the file.'],
    ['controls.2.col', 2, 'overlaps “Play”'],
    ['controls.2.col', 7, 'is outside the 8 × 6 grid.'],
  ])('rejects %s = %p', (dottedPath, value, expectedMessage) => {
    expect(() => parseProjectFile(editFixture({ [dottedPath]: value }))).toThrow(expectedMessage);
  });

  test.each<[string, unknown, string]>([
    ['cues', Array(2001).fill(null), 'This file has 2,001 cues. The limit is 2,000 cues.'],
    ['controls', Array(20_001).fill(null), 'The limit is 20,000 controls.'],
    ['cues.0.notes', 'a'.repeat(5001), 'notes must be text of up to 5,000 characters'],
    ['cues.0.delayedSends', Array(8).fill(null), 'delayedSends must be a list of up to 7 sends'],
  ])('names the limit of %s', (dottedPath, value, expectedMessage) => {
    expect(() => parseProjectFile(editFixture({ [dottedPath]: value }))).toThrow(expectedMessage);
  });

  test('accepts a project at the row limits', () => {
    const text = serializeProjectFile(generateProject({ cueCount: 2000, controlCount: 20_000 }));

    expect(parseProjectFile(text).controls).toHaveLength(20_000);
  });
});

describe('serializeProjectFile', () => {
  test('writes the four top-level fields', () => {
    const json = JSON.parse(serializeProjectFile(parseProjectFile(VERSION_1_TEXT)));

    expect(Object.keys(json)).toEqual(['schemaVersion', 'project', 'cues', 'controls']);
  });

  test('writes device state with default values', () => {
    const { project, controls } = JSON.parse(
      serializeProjectFile(parseProjectFile(VERSION_1_TEXT)),
    );

    expect(project).toMatchObject({ lastOpenedAt: '2026-01-01T12:00:00.000Z', syncEnabled: true });
    expect(controls[0]).toMatchObject({ value: 0, latched: false });
  });
});

test('validateProjectJson reports progress after each batch of rows', async () => {
  const text = serializeProjectFile(generateProject({ cueCount: 500, controlCount: 1500 }));
  const fractions: number[] = [];

  await validateProjectJson(parseProjectJson(text), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
