import { type ChapterPair, type ComparePair, getOppositeSide, getPassageSide } from '../domain/compare/comparison';
import type { SqlDatabase, SqlParameter } from '../services/sql-database';

export function listChapterPairs(database: SqlDatabase): ChapterPair[] {
  return selectJson(database, 'chapterPairs ORDER BY number', []);
}

/** Returns the paragraph pairs of a chapter pair, in the order of the base document. */
export function listComparePairs(database: SqlDatabase, chapterPairNumber: number): ComparePair[] {
  return selectJson(database, 'comparePairs WHERE chapterPairNumber = ? ORDER BY id', [chapterPairNumber]);
}

/** Returns the pair that holds a passage of either compared document. */
export function findComparePair(database: SqlDatabase, passageId: string): ComparePair | undefined {
  const source = 'comparePairs JOIN comparedPassages ON comparePairId = id WHERE passageId = ?';
  return selectJson<ComparePair>(database, source, [passageId])[0];
}

/** Returns the passages of the other document that are aligned with a passage: none when it was added or omitted. */
export function listAlignedPassageIds(database: SqlDatabase, passageId: string): string[] {
  const pair = findComparePair(database, passageId);
  if (!pair) return [];
  return pair.passages[getOppositeSide(getPassageSide(pair, passageId))].map((passage) => passage.id);
}

function selectJson<Value>(database: SqlDatabase, source: string, parameters: SqlParameter[]): Value[] {
  return database
    .getAll<{ json: string }>(`SELECT json FROM ${source}`, parameters)
    .map((row) => JSON.parse(row.json) as Value);
}
