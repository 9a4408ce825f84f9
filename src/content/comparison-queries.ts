import type { ChapterPair, ComparePair } from '../domain/compare/comparison';
import type { SqlDatabase } from '../services/sql-database';
import { selectJsonValues } from './json-rows';

export function listChapterPairs(database: SqlDatabase): ChapterPair[] {
  return selectJsonValues(database, 'SELECT json FROM chapterPairs ORDER BY number');
}

/** Returns the paragraph pairs of a chapter pair, in the order of the base document. */
export function listComparePairs(database: SqlDatabase, chapterPairNumber: number): ComparePair[] {
  const sql = 'SELECT json FROM comparePairs WHERE chapterPairNumber = ? ORDER BY id';
  return selectJsonValues(database, sql, [chapterPairNumber]);
}

/** Returns the pair that holds a passage of either compared document. */
export function findComparePair(database: SqlDatabase, passageId: string): ComparePair | undefined {
  const sql = 'SELECT json FROM comparePairs JOIN comparedPassages ON comparePairId = id WHERE passageId = ?';
  return selectJsonValues<ComparePair>(database, sql, [passageId])[0];
}
