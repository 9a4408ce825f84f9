import type { Database } from 'better-sqlite3';

import type { Library } from '../assemble/library';
import { selectDrillVerses } from '../assemble/select-drill-verses';
import { insertRows } from './insert-rows';

const SCHEMA = `
  CREATE TABLE drillVerses (
    verseKey INTEGER PRIMARY KEY REFERENCES verses,
    topicId TEXT NOT NULL REFERENCES topics,
    documentCount INTEGER NOT NULL,
    passageId TEXT NOT NULL,
    proofNumber INTEGER NOT NULL,
    FOREIGN KEY (passageId, proofNumber) REFERENCES proofs
  ) STRICT;
`;

export function writeDrillTable(database: Database, library: Library): void {
  database.exec(SCHEMA);
  insertRows(database, 'drillVerses', selectDrillVerses(library));
}
