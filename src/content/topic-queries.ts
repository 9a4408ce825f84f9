import type { Passage, PassageSummary } from '../domain/library/passage';
import type { Topic } from '../domain/library/topic';
import type { Verse } from '../domain/scripture/verse';
import type { TopicPassage } from '../domain/topics/topic-comparison';
import type { SqlDatabase } from '../services/sql-database';
import { selectJsonValues } from './json-rows';
import { decodePassageRow, PASSAGE_COLUMNS, PASSAGE_SUMMARY_COLUMNS, type PassageRow } from './passage-rows';
import { decodeVerseRow, VERSE_COLUMNS, type VerseRow } from './verse-rows';

interface TopicVerse extends Verse {
  /** The number of documents that cite the verse in their passages on the topic. */
  documentCount: number;
}

/** Returns every topic in alphabetical order. */
export function listTopics(database: SqlDatabase): Topic[] {
  return selectJsonValues(database, 'SELECT json FROM topics ORDER BY name COLLATE NOCASE');
}

export function findTopic(database: SqlDatabase, topicId: string): Topic | undefined {
  return selectJsonValues<Topic>(database, 'SELECT json FROM topics WHERE id = ?', [topicId])[0];
}

/** Returns the topics of a passage in the order of its editorial row, which starts with the primary ones. */
export function listPassageTopics(database: SqlDatabase, passageId: string): Topic[] {
  const sql =
    'SELECT json FROM topics JOIN topicLinks ON topicId = topics.id WHERE passageId = ? ORDER BY topicLinks.rowid';
  return selectJsonValues(database, sql, [passageId]);
}

/** Returns the number of passages on a topic by document id, without the documents that have none. */
export function countTopicPassages(database: SqlDatabase, topicId: string): Map<string, number> {
  const rows = database.getAll<{ documentId: string; passageCount: number }>(
    `SELECT documentId, count(*) AS passageCount FROM topicLinks JOIN passages ON passages.id = passageId
     WHERE topicId = ? GROUP BY documentId`,
    [topicId],
  );
  return new Map(rows.map(({ documentId, passageCount }) => [documentId, passageCount]));
}

/**
 * Returns a topic's lead passages, other primary ones, remaining ones and then rejections, each in library order. A null
 * `documentId` means all documents.
 */
export function listTopicPassages(
  database: SqlDatabase,
  topicId: string,
  documentId: string | null = null,
): TopicPassage[] {
  return database
    .getAll<PassageRow<Passage> & { isPrimary: number }>(
      `SELECT ${PASSAGE_COLUMNS}, isPrimary FROM topicLinks JOIN passages ON passages.id = passageId
       WHERE topicId = ? AND documentId = coalesce(?, documentId)
       ORDER BY isLead DESC, isPrimary DESC, isRejection, ordinal`,
      [topicId, documentId],
    )
    .map((row) => ({ ...decodePassageRow(row), isPrimary: row.isPrimary === 1 }));
}

/**
 * Returns the verses that the most documents cite on a topic. Whole-chapter references, suspected misprints and the
 * proofs of rejections do not count. Citations by primary passages break a tie.
 */
export function listTopicVerses(database: SqlDatabase, topicId: string, limit: number): TopicVerse[] {
  return database
    .getAll<VerseRow & { documentCount: number }>(
      `SELECT ${VERSE_COLUMNS}, documentCount FROM (
         SELECT verseKey, count(DISTINCT documentId) AS documentCount, sum(isPrimary) AS primaryCitationCount
         FROM topicLinks JOIN passages ON passages.id = topicLinks.passageId JOIN citations USING (passageId)
         WHERE topicId = ? AND NOT (isWholeChapter OR isSuspectedMisprint OR isRejection)
         GROUP BY verseKey ORDER BY documentCount DESC, primaryCitationCount DESC, verseKey LIMIT ?
       ) JOIN verses ON key = verseKey
       ORDER BY documentCount DESC, primaryCitationCount DESC, key`,
      [topicId, limit],
    )
    .map(decodeVerseRow);
}

/** Returns the parallels of a passage in other documents, closest first. */
export function listRelatedPassages(database: SqlDatabase, passageId: string): PassageSummary[] {
  return database
    .getAll<PassageRow<PassageSummary>>(
      `SELECT ${PASSAGE_SUMMARY_COLUMNS} FROM relatedPassages JOIN passages ON passages.id = relatedPassageId
       WHERE passageId = ? ORDER BY position`,
      [passageId],
    )
    .map(decodePassageRow);
}
