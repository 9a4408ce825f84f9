import type { Citation } from '../domain/library/citation';
import type { PassageSummary, ProofReference } from '../domain/library/passage';
import { createChapterReference, type ScriptureReference } from '../domain/scripture/reference';
import type { Verse } from '../domain/scripture/verse';
import { decodeVerseKey, getEndpointVerseKeys, getVerseKeyRange } from '../domain/scripture/verse-key';
import type { SqlDatabase } from '../services/sql-database';
import { selectJsonArray } from './json-rows';
import { decodePassageRow, PASSAGE_SUMMARY_COLUMNS, type PassageRow } from './passage-rows';
import { decodeVerseRow, VERSE_COLUMNS, type VerseRow } from './verse-rows';

/** Both counts leave out whole-chapter references. A citation is one distinct (passage, verse) pair. */
export interface CitationCounts {
  citedVerseCount: number;
  citationCount: number;
}

export interface ChapterStatistics extends CitationCounts {
  chapter: number;
  verseCount: number;
}

type CitationRow = PassageRow<PassageSummary> & {
  proofNumber: number;
  proofSpanExcerpt: string;
  scriptureReference: string;
};

export function isExistingReference(database: SqlDatabase, reference: ScriptureReference): boolean {
  const verseKeys = getEndpointVerseKeys(reference);
  return database.getAll('SELECT key FROM verses WHERE key IN (?, ?)', verseKeys).length === new Set(verseKeys).size;
}

export function listVerses(database: SqlDatabase, reference: ScriptureReference): Verse[] {
  return database
    .getAll<VerseRow>(
      `SELECT ${VERSE_COLUMNS} FROM verses WHERE key BETWEEN ? AND ? ORDER BY key`,
      getVerseKeyRange(reference),
    )
    .map(decodeVerseRow);
}

/** Returns the chapter of the verse before or after `reference`, which may be in another book. */
export function findAdjacentChapter(
  database: SqlDatabase,
  reference: ScriptureReference,
  direction: 'previous' | 'next',
): ScriptureReference | undefined {
  const [firstKey, lastKey] = getVerseKeyRange(reference);
  const [row] =
    direction === 'previous'
      ? database.getAll<{ key: number }>('SELECT key FROM verses WHERE key < ? ORDER BY key DESC LIMIT 1', [firstKey])
      : database.getAll<{ key: number }>('SELECT key FROM verses WHERE key > ? ORDER BY key LIMIT 1', [lastKey]);
  const location = row && decodeVerseKey(row.key);
  return location && createChapterReference(location.bookCode, location.chapter);
}

/** Returns every proof reference that overlaps `reference`, in library order. */
export function listCitations(database: SqlDatabase, reference: ScriptureReference): Citation[] {
  const rows = database.getAll<CitationRow>(
    `SELECT ${PASSAGE_SUMMARY_COLUMNS}, proofNumber, proofSpanExcerpt,
       scriptureReferences -> referenceIndex AS scriptureReference
     FROM (SELECT DISTINCT passageId, proofNumber, referenceIndex FROM citations WHERE verseKey BETWEEN ? AND ?) AS hits
     JOIN proofs ON proofs.passageId = hits.passageId AND proofs.number = hits.proofNumber
     JOIN passages ON passages.id = hits.passageId
     ORDER BY ordinal, proofNumber, referenceIndex`,
    getVerseKeyRange(reference),
  );
  return rows.map(({ proofNumber, proofSpanExcerpt, scriptureReference, ...passage }) => ({
    passage: decodePassageRow(passage),
    proofNumber,
    proofSpanExcerpt,
    reference: JSON.parse(scriptureReference) as ProofReference,
  }));
}

/** Returns the ids of the passages that cite `reference`, in library order. A null `documentId` means all documents. */
export function listCitingPassageIds(
  database: SqlDatabase,
  reference: ScriptureReference,
  documentId: string | null = null,
): string[] {
  return selectJsonArray(
    database,
    `SELECT json_group_array(id ORDER BY ordinal) AS json FROM passages
     WHERE id IN (SELECT passageId FROM citations WHERE verseKey BETWEEN ? AND ?)
       AND documentId = coalesce(?, documentId)`,
    [...getVerseKeyRange(reference), documentId],
  );
}

export function getCitationCountsByBook(database: SqlDatabase): Map<string, CitationCounts> {
  const rows = database.getAll<CitationCounts & { bookCode: string }>(
    `SELECT bookCode, sum(citedVerseCount) AS citedVerseCount, sum(citationCount) AS citationCount
     FROM chapters GROUP BY bookCode`,
  );
  return new Map(rows.map(({ bookCode, ...counts }) => [bookCode, counts]));
}

export function listChapters(database: SqlDatabase, bookCode: string): ChapterStatistics[] {
  return database.getAll(
    'SELECT chapter, verseCount, citedVerseCount, citationCount FROM chapters WHERE bookCode = ? ORDER BY chapter',
    [bookCode],
  );
}

/** Returns the most cited verses of a book, or of one chapter of it, in descending order. */
export function listMostCitedVerses(database: SqlDatabase, reference: ScriptureReference, limit: number): Verse[] {
  return database
    .getAll<VerseRow>(
      `SELECT ${VERSE_COLUMNS} FROM verses WHERE key BETWEEN ? AND ? AND citationCount > 0
       ORDER BY citationCount DESC, key LIMIT ?`,
      [...getVerseKeyRange(reference), limit],
    )
    .map(decodeVerseRow);
}
