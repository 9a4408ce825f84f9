import type { DrillCandidate, DrillCitation } from '../domain/learn/drill';
import type { PassageSummary } from '../domain/library/passage';
import { createVerseReference } from '../domain/scripture/reference';
import { decodeVerseKey } from '../domain/scripture/verse-key';
import type { SqlDatabase } from '../services/sql-database';
import { decodePassageRow, PASSAGE_SUMMARY_COLUMNS, type PassageRow } from './passage-rows';
import { listVerses } from './scripture-queries';

export function listDrillCandidates(database: SqlDatabase): DrillCandidate[] {
  return database.getAll('SELECT verseKey, topicId, documentCount FROM drillVerses ORDER BY verseKey');
}

/** Throws when `verseKey` is not the key of a drill candidate. */
export function getDrillCitation(database: SqlDatabase, verseKey: number): DrillCitation {
  const [verse] = listVerses(database, createVerseReference(decodeVerseKey(verseKey)));
  const [row] = database.getAll<PassageRow<PassageSummary> & { proofSpanExcerpt: string }>(
    `SELECT ${PASSAGE_SUMMARY_COLUMNS}, proofSpanExcerpt FROM drillVerses
     JOIN passages ON passages.id = drillVerses.passageId
     JOIN proofs ON proofs.passageId = passages.id AND proofs.number = proofNumber
     WHERE verseKey = ?`,
    [verseKey],
  );
  if (!verse || !row) throw new Error(`Verse ${verseKey} is not a drill candidate`);

  const { proofSpanExcerpt, ...passage } = row;
  const linkedTopicIds = database
    .getAll<{ topicId: string }>(
      'SELECT DISTINCT topicId FROM citations JOIN topicLinks USING (passageId) WHERE verseKey = ?',
      [verseKey],
    )
    .map(({ topicId }) => topicId);
  return { verse, passage: decodePassageRow(passage), proofSpanExcerpt, linkedTopicIds };
}
