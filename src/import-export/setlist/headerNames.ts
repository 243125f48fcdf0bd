import type { ColumnRole } from './types';

/**
 * What a header cell says about its column. The kinds that are not roles get their role from the
 * other columns and from their own cells.
 */
export type HeaderKind = ColumnRole | 'description' | 'rowNumber' | 'mode' | 'midiAddress';

export interface HeaderName {
  readonly kind: HeaderKind;
  /** Among columns of the same kind, the lowest rank is the best match. */
  readonly rank: number;
  /** False if the cell only contains the name, as "Tempo (live)" and "Blue Notes" do. */
  readonly isExact: boolean;
}

const MAX_HEADER_LENGTH = 40;

/** The first pattern that matches the normalised cell decides, and its index is the rank. */
const HEADER_PATTERNS: readonly (readonly [HeaderKind, RegExp])[] = [
  ['tempo', /\b(bpm|b p m|beats per minute)\b/],
  ['notes', /\b(notes?|comments?|remarks?|memo|instructions?|directions?)\b/],
  ['notes', /^(notiz(en)?|bemerkung(en)?|kommentare?|notas|comentarios|commentaires?|remarques?)$/],
  ['tempo', /\btempos?\b|^(speed|click|metronome)$/],
  ['midiAddress', /\b(bank|msb|lsb|channel|ch)\b/],
  ['ignored', /\b(program|patch|preset) name\b|\bkey change\b/],
  ['program', /\b(pc|program change)\b/],
  ['program', /\b(program|programme?|prog|pgm)\b/],
  ['program', /\b(patch|preset)\b/],
  ['key', /^(key|tonart|tonalite|tonalidad|tonalita|tono|tom|toonsoort)$/],
  ['key', /(?<!orig\w* )\bkey\b(?! orig)/],
  ['key', /\bkey\b/],
  ['mode', /^(mode|scale|maj(or)? min(or)?)$/],
  ['scene', /^(act )?(scene|sc|szene|escena|scena) ?(#|no|nr|num|number|id)?$/],
  ['scene', /^((lx|sound|light|lighting|sfx) )?(cue|q|lx|sq|target) ?(#|no|nr|num|number|id)?$/],
  ['rowNumber', /^((song|track|item) )?(#|no|nr|num|number|order|pos|position|index)$/],
  ['title', /^((song|track|cue|hymn|item) ?)?(titles?|titel|titre|titulo|titolo)$/],
  ['title', /^(song|track|cue|hymn) ?name$|^(name of )?songs?$/],
  ['title', /^(song|song title|song name|title) (and |or )?(artist|scene|cue|item)$/],
  [
    'title',
    /^(name|tracks?|hymns?|piece|musical number|lied|stuck|chanson|morceau|cancion|musica|brano)$/,
  ],
  ['title', /^((cue )?label|scene (name|title)|tunes?|item|element|(set|song) ?list)$/],
  ['title', /^set \d$/],
  ['description', /^((cue|scene) )?(description|desc|details?|action|effect|info)$/],
  ['ignored', /^(artists?|band|album|composer|author|singer|vocals?|lead|leader)( name)?$/],
  ['ignored', /^(duration|length|time|time sig(nature)?|meter|capo|tuning|genre|year|date)$/],
  ['ignored', /^(set|act|page|type|id|ccli( #| number)?)$/],
];

/** Turns "Tempo (BPM)", "song_title" and "sceneNumber" into lower-case words without accents. */
function normalizeHeaderCell(cell: string): string {
  return cell
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z#])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9#]+/g, ' ')
    .trim();
}

/** Returns null if `cell` is not a known column name. */
export function matchHeaderName(cell: string): HeaderName | null {
  if (cell.length > MAX_HEADER_LENGTH) return null;
  const words = normalizeHeaderCell(cell);
  const rank = HEADER_PATTERNS.findIndex(([, pattern]) => pattern.test(words));
  const [kind, pattern] = HEADER_PATTERNS[rank] ?? [];
  return kind && pattern ? { kind, rank, isExact: words.replace(pattern, '') === '' } : null;
}
