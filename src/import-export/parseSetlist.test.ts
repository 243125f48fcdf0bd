import fc from 'fast-check';

import { CUE_FORM_SCHEMA, getCueFormValues } from '@/src/project/cues/cueForm';

import { parseSetlist } from './parseSetlist';

function parseTitles(text: string) {
  return parseSetlist(text).cues.map(({ title }) => title);
}

describe('columns', () => {
  test.each([
    [
      'a church plan',
      'Date,Song Title,CCLI #,Original Key,Our Key,Tempo (BPM),Time Sig\n3/1/27,Opener,22025,C,Em,120,4/4',
    ],
    [
      'a streaming export',
      'Track URI,Track Name,Album Name,Artist Name(s),Record Label,Key,Tempo\nx:1,Opener,Live,Us,Indie,Em,120',
    ],
    ['DJ software', '#\tArtwork\tTrack Title\tArtist\tBPM\tKey\n1\t\tOpener\tUs\t120.00\t9A'],
    ['a German sheet', 'Nr.;Titel;Tonart;Tempo\n1;Opener;e-Moll;120'],
    ['snake_case names', 'song_name,song_key,song_bpm\nOpener,Em,120'],
    ['a hymn number beside the title', 'Hymn,Name,Key,Tempo\n104,Opener,Em,120'],
    ['the mode in its own column', 'Song,Key,Mode,BPM\nOpener,E,minor,120'],
    ['a column for each gig', 'Song,Key,BPM,3/1/27,4/1/27\nOpener,Em,120,x,'],
    ['unknown names beside one known name', 'Kappale;Tempo;Sävellaji\nOpener;120;Em'],
    ['an empty first column', ',Song,BPM,Key\n,Opener,120,Em'],
    ['details above the header', 'Date,3/1/27\nBand,The Examples\nSong,BPM,Key\nOpener,120,Em'],
    ['Excel’s separator line', 'sep=;\nOpener;120;Em'],
    ['a delimiter after each row', 'Song,BPM,Key\nOpener,120,Em,'],
    [
      'a Markdown table',
      '```\n| **Song** | BPM | Key |\n|---|--:|:-:|\n| Opener | 120 | Em |\n```',
    ],
    ['no header', '1,Opener,Em,120,3:45'],
    ['no header and spaces', 'Opener, 120 bpm, E minor'],
    ['columns aligned with spaces', 'Opener     Em   120'],
    ['dashes between values', '1. Opener - Em - 120'],
  ])('finds title, tempo and key in %s', (_name, text) => {
    expect(parseSetlist(text)).toMatchObject({
      cues: [{ title: 'Opener', tempo: 120, key: 'E minor', sceneNumber: null, programSend: null }],
      warnings: [],
    });
  });

  test.each([
    ['Q#,Page,Description\nLX 4,12,Storm', { title: 'Storm', sceneNumber: 'LX 4', notes: null }],
    [
      'Cue,Description\nStorm,Thunder first',
      { title: 'Storm', sceneNumber: null, notes: 'Thunder first' },
    ],
    ['Number,Type,Name\n1.50,Audio,Storm', { title: 'Storm', sceneNumber: '1.50' }],
    ['Act,Scene,Song\n1,02,Storm', { title: 'Storm', sceneNumber: '02' }],
    ['title,sceneNumber\nStorm,2B', { title: 'Storm', sceneNumber: '2B' }],
    ['1a\tStorm', { title: 'Storm', sceneNumber: '1a', key: null }],
  ])('reads the cue sheet %j', (text, expectedCue) => {
    expect(parseSetlist(text).cues).toMatchObject([expectedCue]);
  });

  test('does not take numbers under an unknown header for tempos', () => {
    expect(parseSetlist('Song,Book\nOpener,96\nStorm,142').cues).toMatchObject([
      { tempo: null },
      { tempo: null },
    ]);
  });

  test('does not take hymn numbers before the titles for tempos', () => {
    expect(parseSetlist('104,Opener\n87,Storm').cues).toMatchObject([
      { tempo: null },
      { tempo: null },
    ]);
  });

  test('takes the first column of tempos even if some are unreadable', () => {
    expect(parseSetlist('Opener,120,60\nStorm,TBD,64').cues).toMatchObject([
      { tempo: 120 },
      { tempo: null },
    ]);
  });

  test('does not take durations with a thousands separator for tempos', () => {
    expect(parseSetlist('Opener;197,800').cues).toMatchObject([{ tempo: null }]);
  });

  test('does not take a repeating first column for the titles', () => {
    expect(parseTitles('First,Opener,G\nFirst,Storm,D\nFirst,Tide,A')).toEqual([
      'Opener',
      'Storm',
      'Tide',
    ]);
  });

  test('does not take the artist for a missing title column', () => {
    expect(parseTitles('Artist,Key\nThe Examples,G')).toEqual([]);
  });

  test('joins several notes columns', () => {
    expect(parseSetlist('Song,Notes,Lighting notes\nOpener,Capo 2,Blue').cues[0].notes).toBe(
      'Capo 2\nBlue',
    );
  });

  test.each([
    [1, 11],
    [0, 12],
  ] as const)('stores program 12 counted from %i as %i', (firstProgramNumber, number) => {
    const { cues } = parseSetlist('Song,Program\nOpener,PC 12', { channel: 3, firstProgramNumber });

    expect(cues[0].programSend).toEqual({
      type: 'programChange',
      channel: 3,
      number,
      value: 0,
      bankMsb: null,
      bankLsb: null,
    });
  });
});

describe('titles', () => {
  test.each([
    ['Opener\nEncore', ['Opener', 'Encore']],
    ['Songs\nOpener', ['Opener']],
    ['Name\nTempo\nBlue Notes', ['Name', 'Tempo', 'Blue Notes']],
    ['Hello, Goodbye\nStop, Look, Listen', ['Hello, Goodbye', 'Stop, Look, Listen']],
    ['1,000 Miles', ['1,000 Miles']],
    ['Opener\nDecember, 1963\nStorm', ['Opener', 'December, 1963', 'Storm']],
    ['Opener - The Examples\nStorm - Reprise', ['Opener - The Examples', 'Storm - Reprise']],
    ['Title\n"Wait, Wait"\nOpener', ['Wait, Wait', 'Opener']],
    ['1) Opener\n2) 1979\n10.Storm', ['Opener', '1979', 'Storm']],
    ['Set 1\n1. Opener\nSet 2\n1. Storm\nBows', ['Opener', 'Storm', 'Bows']],
    ['Preset,House open\nStorm,Thunder', ['Preset', 'Storm']],
    ['01 - Opener\n02 - Storm', ['Opener', 'Storm']],
    ['1 Opener\n2 99 Steps', ['Opener', '99 Steps']],
    ['1.\tOpener\n2.\tStorm', ['Opener', 'Storm']],
    ['• Opener\n- Storm', ['Opener', 'Storm']],
    ['•\tOpener\n•\tStorm', ['Opener', 'Storm']],
    ['99 Steps\n7 Years\n5:15\n1-2-3', ['99 Steps', '7 Years', '5:15', '1-2-3']],
    ['Song,BPM\n1979,127\n22,104', ['1979', '22']],
    [
      'Song,BPM\n"Heroes" (live),112\n"Opener,120\nStorm,96',
      ['"Heroes" (live)', '"Opener', 'Storm'],
    ],
    ['Opener,Count in\nBlue Notes,Watch the tempo', ['Opener', 'Blue Notes']],
    ['Walk-in,,\nOpener,120,Em\nBows,,', ['Walk-in', 'Opener', 'Bows']],
    ['Walk-in,,\nOpener,120,Em\nStorm,96,D', ['Opener', 'Storm']],
    ['Time,The Examples\nStorm,The Examples', ['Time', 'Storm']],
    ['Title:,Winter Tour\nOpener,Us,4\nStorm,Us,2', ['Opener', 'Storm']],
    ['12. Mai 2027\nOpener,Us,4\nStorm,Us,2', ['Opener', 'Storm']],
    ['Opener,\nWait, Wait,\nStorm,', ['Opener', 'Wait, Wait', 'Storm']],
    ['Leeds, 2027\n1. Opener,\n2. Storm,', ['Opener', 'Storm']],
    ['1.\u2060 \u2060Opener\n2.\u2060 \u2060Storm', ['Opener', 'Storm']],
    ['1️⃣ Opener\n🔟 Storm', ['Opener', 'Storm']],
    ['- [x] Opener\n- [ ] Storm', ['Opener', 'Storm']],
    ['Friday setlist\nOpener\nSet 2 (45 min)\nStorm', ['Opener', 'Storm']],
    ['# Winter Tour\nOpener\n#9 Dream', ['Opener', '#9 Dream']],
    ['99  Steps\nWait,  Wait', ['99 Steps', 'Wait, Wait']],
    ['夜の歌,120\nПесня,96', ['夜の歌', 'Песня']],
  ])('reads %j as %j', (text, expectedTitles) => {
    expect(parseTitles(text)).toEqual(expectedTitles);
  });
});

describe('values', () => {
  test.each([
    ['120.5', 120.5],
    ['120,5', 120.5],
    ['96BPM', 96],
    ['ca. 72', 72],
    ['♩ = 84', 84],
    ['-', null],
  ])('reads the tempo %j as %j', (cell, tempo) => {
    expect(parseSetlist(`Song;Tempo\nOpener;${cell}`)).toMatchObject({
      cues: [{ tempo }],
      warnings: [],
    });
  });

  test.each([
    [
      ['8A', '8B', '1A', '12B'],
      ['A minor', 'C major', 'G# minor', 'E major'],
    ],
    [
      ['B', 'Bm'],
      ['B major', 'B minor'],
    ],
    [
      ['B', 'Hm', 'Es-Dur', 'fis'],
      ['Bb major', 'B minor', 'Eb major', 'F# minor'],
    ],
    [
      ['CM', 'Am'],
      ['C major', 'A minor'],
    ],
    [
      ['EM', 'G'],
      ['E minor', 'G major'],
    ],
  ])('reads the key column %j as %j', (cells, expectedKeys) => {
    const { cues } = parseSetlist(
      ['Song,Key', ...cells.map((cell) => `Opener,${cell}`)].join('\n'),
    );

    expect(cues.map(({ key }) => key)).toEqual(expectedKeys);
  });
});

describe('warnings', () => {
  test.each([
    ['Song,BPM\n\nOpener,400', 'Row 3: “400” isn’t a tempo from 20 to 300, so it is left empty.'],
    [
      'Song,BPM\nOpener,120-130',
      'Row 2: “120-130” isn’t a tempo from 20 to 300, so it is left empty.',
    ],
    [
      'Song,Key\nOpener,D dorian',
      'Row 2: “D dorian” isn’t one major or minor key, so it is left empty.',
    ],
    ['Song,Key\nOpener,CM', 'Row 2: “CM” could be major or minor. It is read as C major.'],
    ['Song,Program\nOpener,0', 'Row 2: “0” isn’t a program from 1 to 128, so it is left empty.'],
    [
      'Song,Program\nOpener,1.5',
      'Row 2: “1.5” isn’t a program from 1 to 128, so it is left empty.',
    ],
    ['Song,BPM\n,120', 'Row 2: “120” is left out because it has no title.'],
    ['Song,BPM\nSET 2,', 'Row 2: “SET 2” is left out because it looks like a heading.'],
    ['Opener\n-- Encore --', 'Row 2: “-- Encore --” is left out because it looks like a heading.'],
    [
      'Song,Length\nTotal,45:00',
      'Row 2: “Total, 45:00” is left out because it looks like a total.',
    ],
    [
      'Song,BPM\nOpener,120\nSong,BPM',
      'Row 3: “Song, BPM” is left out because it repeats the header.',
    ],
    [
      'Song,Artist\nOpener,Us\nArtist,Song',
      'Row 3: “Artist, Song” is left out because it names the columns in another order. Import the rows below it on their own.',
    ],
    ['Friday\n1. Opener', 'Row 1: “Friday” is left out because it is above the start of the list.'],
    [
      'Song,Artist,Notes\nOpener,Us,\nStop, Look,Us,',
      'Row 3: “Stop, Look, Us” is left out because it has more cells than the header.',
    ],
    [
      'Opener,Us\nStorm,Us\nStop, Look,Us',
      'Row 3: “Stop” has more cells than most rows. Check its title.',
    ],
    [
      'Song,BPM\n"Opener,120\nStorm 12",96',
      'Row 2: “Opener,120 Storm 12” is joined from several lines. Check its title.',
    ],
    [
      'Song,Key,,Song,Key\nOpener,G,,Storm,D',
      'Row 1: “Song” (column 4) is left out. To add its cues, import the list again with that column as the title.',
    ],
    [
      'Song,Bank,Program\nOpener,2,12',
      'Row 1: “Bank” (column 2) is left out. Programs are sent on the show’s default channel, without a bank.',
    ],
  ])('%j gives %j', (text, expectedWarning) => {
    expect(parseSetlist(text).warnings).toEqual([expectedWarning]);
  });

  test.each([
    'Friday\n\nOpener\nStorm',
    'Friday,\nOpener,120\nBows,',
    '12. Mai\n1. Opener\n2. Storm',
  ])('the first row of %j is reported as a possible name of the list', (text) => {
    expect(parseSetlist(text).warnings).toEqual([
      expect.stringMatching(/^Row 1: .* could be the name of the list\./),
    ]);
  });

  test('a title is shortened to 120 code points with a warning', () => {
    expect(parseSetlist('🎹'.repeat(121))).toMatchObject({
      cues: [{ title: '🎹'.repeat(120) }],
      warnings: [expect.stringContaining('is shortened to 120 characters')],
    });
  });
});

test.each(['', ' \n\n', ',,,\n', 'Song,BPM\n'])('%j gives no cues', (text) => {
  expect(parseSetlist(text)).toEqual({ cues: [], warnings: [] });
});

test('any text gives only cues that the cue form accepts', () => {
  const fragments = [
    'Song',
    'Key',
    'BPM',
    'Program',
    'Cue',
    'Em',
    '120',
    '1.',
    '•',
    '-',
    ' ',
    '"',
    ',',
    ';',
    '\t',
    '|',
    '\n',
  ];
  const texts = fc
    .array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));

  fc.assert(
    fc.property(texts, (text) =>
      parseSetlist(text).cues.every((cue) => CUE_FORM_SCHEMA.isValidSync(getCueFormValues(cue))),
    ),
    { numRuns: 2000, seed: 1 },
  );
});
