import { createImportDraft, listDraftColumns, setColumnRole, toggleHeaderRow } from './importDraft';
import { readTable } from './readTable';

const draft = createImportDraft(readTable('Song,Artist,,Notes\nOpener,The Examples,,Capo 2'));

test('listDraftColumns omits a column without a header or content', () => {
  expect(listDraftColumns(draft).map(({ name }) => name)).toEqual(['Song', 'Artist', 'Notes']);
});

test('setColumnRole takes the role from the column that had it', () => {
  expect(setColumnRole(draft, 1, 'title').roles).toEqual(['ignored', 'title', 'ignored', 'notes']);
});

test('setColumnRole allows several notes columns', () => {
  expect(setColumnRole(draft, 1, 'notes').roles).toEqual(['title', 'notes', 'ignored', 'notes']);
});

test('toggleHeaderRow makes the header the first body row', () => {
  expect(toggleHeaderRow(draft).table).toMatchObject({
    headerRow: null,
    bodyRows: [{ rowNumber: 1 }, { rowNumber: 2 }],
  });
});

test('toggleHeaderRow is its own inverse', () => {
  expect(toggleHeaderRow(toggleHeaderRow(draft))).toEqual(draft);
});

test('toggleHeaderRow pads a one-cell title to the width of the table', () => {
  const titledDraft = createImportDraft(readTable('Friday\nOpener,120\nStorm,96\nTide,80\nBows'));

  expect(toggleHeaderRow(titledDraft).table.headerRow?.cells).toEqual(['Friday', '']);
});
