import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { parseSetlist } from './parseSetlist';

function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '../../test/fixtures/setlists', fileName), 'utf8');
}

const expectedResults: Record<string, { cues: object[]; expectedWarningSubstrings?: string[] }> =
  JSON.parse(readFixture('expected.json'));
const TABLE_DELIMITERS = {
  'band-catalog.csv': ',',
  'no-header.csv': ',',
  'theatre-cues.tsv': '\t',
  'title-above-header.csv': ';',
  'unquoted-comma.csv': ',',
};

function expectSampleResult(fileName: string, text: string) {
  const { cues, expectedWarningSubstrings = [] } = expectedResults[fileName];
  expect(parseSetlist(text)).toMatchObject({
    cues,
    warnings: expect.arrayContaining(
      expectedWarningSubstrings.map((substring) => expect.stringContaining(substring)),
    ),
  });
}

describe.each(Object.keys(expectedResults))('%s', (fileName) => {
  test.each<[string, (text: string) => string]>([
    ['as saved', (text) => text],
    ['with CRLF line ends', (text) => text.replace(/\r?\n/g, '\r\n')],
    ['with CR line ends', (text) => text.replace(/\r?\n/g, '\r')],
    ['without the last line end', (text) => text.replace(/\r?\n$/, '')],
    ['between empty rows', (text) => `\n \n${text}\n\n`],
    ['below a title row', (text) => `Winter Tour\n${text}`],
    ['below two title rows', (text) => `Winter Tour\nSaturday at the Town Hall\n\n${text}`],
    ['below a title row with commas', (text) => `Winter Tour, Leeds, second night\n\n${text}`],
    ['below a title row with a date', (text) => `Setlist - March 3, 2027\n${text}`],
    ['below a title row with trailing commas', (text) => `Winter Tour,,\n,,\n${text}`],
    ['below a title row with trailing semicolons', (text) => `Winter Tour;;\n;;\n${text}`],
    ['below a labelled band name', (text) => `Band,The Examples\n${text}`],
    ['above rows of only separators', (text) => `${text},,\n;;\n`],
    ['inside a code fence', (text) => '```csv\n' + text + '```'],
    ['with decomposed accents', (text) => text.normalize('NFD')],
  ])('gives the expected cues %s', (_name, transformText) => {
    expectSampleResult(fileName, transformText(readFixture(fileName)));
  });
});

describe.each(Object.entries(TABLE_DELIMITERS))('%s', (fileName, delimiter) => {
  const records = Papa.parse<string[]>(readFixture(fileName), { delimiter }).data;

  test.each([',', ';', '\t', '|', ', ', ' , ', ' ; ', ' \t ', ' | '])(
    'gives the expected cues with %j between cells',
    (separator) => {
      const quotes = (cell: string) => cell.includes(separator.trim() || '\t');
      expectSampleResult(fileName, Papa.unparse(records, { delimiter: separator, quotes }));
    },
  );

  test('gives the expected cues with every cell quoted', () => {
    expectSampleResult(fileName, Papa.unparse(records, { quotes: true }));
  });

  test('gives the expected cues with an empty row after each row', () => {
    const spacedRecords = records.flatMap((record) => [record, record.map(() => '')]);
    expectSampleResult(fileName, Papa.unparse(spacedRecords));
  });

  test.each(['toUpperCase', 'toLowerCase'] as const)(
    'gives the same tempos and keys after %s',
    (method) => {
      const text = readFixture(fileName);
      const expectedCues = parseSetlist(text).cues.map(({ title, tempo, key }) => ({
        title: title[method](),
        tempo,
        key,
      }));

      expect(parseSetlist(text[method]()).cues).toMatchObject(expectedCues);
    },
  );
});
