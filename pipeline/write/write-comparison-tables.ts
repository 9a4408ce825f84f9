import type { Database } from 'better-sqlite3';

import type { Library } from '../assemble/library';
import { insertRows } from './insert-rows';

const SCHEMA = `
  -- "json" is a ChapterPair, which is always read whole.
  CREATE TABLE chapterPairs (number INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT;

  -- "json" is a ComparePair, which is always read whole.
  CREATE TABLE comparePairs (
    id INTEGER PRIMARY KEY,
    chapterPairNumber INTEGER NOT NULL REFERENCES chapterPairs,
    json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX comparePairsByChapter ON comparePairs (chapterPairNumber);

  CREATE TABLE comparedPassages (
    passageId TEXT PRIMARY KEY REFERENCES passages (id),
    comparePairId INTEGER NOT NULL REFERENCES comparePairs
  ) STRICT, WITHOUT ROWID;
`;

export function writeComparisonTables(database: Database, { chapterPairs, comparePairs }: Library): void {
  const chapterRows = chapterPairs.map((chapterPair) => ({ number: chapterPair.number, json: chapterPair }));
  const pairRows = comparePairs.map((pair) => ({ id: pair.id, chapterPairNumber: pair.chapterPairNumber, json: pair }));
  const passageRows = comparePairs.flatMap(({ id, passages }) =>
    [...passages.base, ...passages.revision].map((passage) => ({ passageId: passage.id, comparePairId: id })),
  );

  database.exec(SCHEMA);
  insertRows(database, 'chapterPairs', chapterRows);
  insertRows(database, 'comparePairs', pairRows);
  insertRows(database, 'comparedPassages', passageRows);
}
