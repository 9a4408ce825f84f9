import type { Verse } from '../domain/scripture/verse';
import { decodeVerseKey } from '../domain/scripture/verse-key';

/** The columns of a `VerseRow`. */
export const VERSE_COLUMNS = 'key, citationCount, blbText, kjvText';

export type VerseRow = Pick<Verse, 'key' | 'citationCount' | 'blbText' | 'kjvText'>;

export function decodeVerseRow<Row extends VerseRow>(row: Row): Row & Verse {
  return { ...row, ...decodeVerseKey(row.key) };
}
