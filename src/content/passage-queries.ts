import type { Section } from '../domain/library/document';
import type { Passage, PassageLocator, PassageSummary, Proof, ProofReference } from '../domain/library/passage';
import type { SqlDatabase, SqlParameter } from '../services/sql-database';
import { selectJsonArray } from './json-rows';
import { decodePassageRow, PASSAGE_COLUMNS, PASSAGE_SUMMARY_COLUMNS, type PassageRow } from './passage-rows';

interface ProofRow extends Omit<Proof, 'proofSpan' | 'references'> {
  proofSpanStart: number;
  proofSpanEnd: number;
  scriptureReferences: string;
}

export function findPassage(database: SqlDatabase, passageId: string): Passage | undefined {
  return selectPassages(database, 'id = ?', [passageId])[0];
}

export function findPassageBySequence(
  database: SqlDatabase,
  documentId: string,
  sequence: number,
): PassageSummary | undefined {
  return selectSummaries(database, 'documentId = ? AND sequence = ?', [documentId, sequence])[0];
}

export function listPassages(database: SqlDatabase, documentId: string): Passage[] {
  return selectPassages(database, 'documentId = ?', [documentId]);
}

export function listPassageSummaries(database: SqlDatabase, documentId: string): PassageSummary[] {
  return selectSummaries(database, 'documentId = ?', [documentId]);
}

export function listPassageLocators(database: SqlDatabase, documentId: string): PassageLocator[] {
  return selectJsonArray(
    database,
    `SELECT json_group_array(
       json_object(
         'id', id, 'sectionNumber', sectionNumber, 'number', number, 'label', label,
         'isRejection', json(iif(isRejection, 'true', 'false'))
       ) ORDER BY sequence
     ) AS json FROM passages WHERE documentId = ?`,
    [documentId],
  );
}

export function listSectionPassages(database: SqlDatabase, documentId: string, sectionNumber: number): Passage[] {
  return selectPassages(database, 'documentId = ? AND sectionNumber = ?', [documentId, sectionNumber]);
}

export function listSections(database: SqlDatabase, documentId: string): Section[] {
  return database.getAll('SELECT number, label, title FROM sections WHERE documentId = ? ORDER BY number', [
    documentId,
  ]);
}

export function listProofs(database: SqlDatabase, passageId: string): Proof[] {
  const rows = database.getAll<ProofRow>(
    `SELECT number, field, markerOffset, proofSpanStart, proofSpanEnd, proofSpanExcerpt, scriptureReferences
     FROM proofs WHERE passageId = ? ORDER BY number`,
    [passageId],
  );
  return rows.map(({ proofSpanStart, proofSpanEnd, scriptureReferences, ...proof }) => ({
    ...proof,
    proofSpan: { start: proofSpanStart, end: proofSpanEnd },
    references: JSON.parse(scriptureReferences) as ProofReference[],
  }));
}

function selectPassages(database: SqlDatabase, condition: string, parameters: SqlParameter[]): Passage[] {
  const sql = `SELECT ${PASSAGE_COLUMNS} FROM passages WHERE ${condition} ORDER BY sequence`;
  return database.getAll<PassageRow<Passage>>(sql, parameters).map(decodePassageRow);
}

function selectSummaries(database: SqlDatabase, condition: string, parameters: SqlParameter[]): PassageSummary[] {
  const sql = `SELECT ${PASSAGE_SUMMARY_COLUMNS} FROM passages WHERE ${condition} ORDER BY sequence`;
  return database.getAll<PassageRow<PassageSummary>>(sql, parameters).map(decodePassageRow);
}
