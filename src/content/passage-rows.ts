import type { PassageSummary } from '../domain/library/passage';

/** The columns of a `PassageSummary`, for any query that joins `passages`. */
export const PASSAGE_SUMMARY_COLUMNS = `passages.id, passages.documentId, passages.sequence, passages.sectionNumber,
  passages.sectionTitle, passages.number, passages.label, passages.title, passages.editorialHeading,
  passages.excerpt, passages.isRejection`;

export const PASSAGE_COLUMNS = `${PASSAGE_SUMMARY_COLUMNS}, passages.longLabel, passages.body`;

/** SQLite has no boolean type. */
export type PassageRow<Value extends PassageSummary> = Omit<Value, 'isRejection'> & { isRejection: number };

export function decodePassageRow<Row extends { isRejection: number }>(
  row: Row,
): Omit<Row, 'isRejection'> & { isRejection: boolean } {
  return { ...row, isRejection: row.isRejection === 1 };
}
