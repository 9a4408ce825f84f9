import type { Database } from 'better-sqlite3';

import { groupBy } from '../../src/domain/collections/group-by';
import { isWholeChapter } from '../../src/domain/scripture/reference';
import { decodeVerseKey, listVerseKeys } from '../../src/domain/scripture/verse-key';
import type { AssembledPassage, Library } from '../assemble/library';
import type { Bible } from '../parse/parse-bible';
import { insertRows } from './insert-rows';

// Counts are of distinct (passage, verse) pairs and leave out whole-chapter references.
const SCHEMA = `
  CREATE TABLE verses (
    key INTEGER PRIMARY KEY,
    citationCount INTEGER NOT NULL,
    blbText TEXT,
    kjvText TEXT NOT NULL
  ) STRICT;

  CREATE TABLE chapters (
    bookCode TEXT NOT NULL,
    chapter INTEGER NOT NULL,
    verseCount INTEGER NOT NULL,
    citedVerseCount INTEGER NOT NULL,
    citationCount INTEGER NOT NULL,
    PRIMARY KEY (bookCode, chapter)
  ) STRICT, WITHOUT ROWID;

  -- One row for each verse of each reference; "referenceIndex" indexes proofs.scriptureReferences.
  CREATE TABLE citations (
    verseKey INTEGER NOT NULL REFERENCES verses,
    passageId TEXT NOT NULL REFERENCES passages (id),
    proofNumber INTEGER NOT NULL,
    referenceIndex INTEGER NOT NULL,
    isWholeChapter INTEGER NOT NULL,
    isSuspectedMisprint INTEGER NOT NULL,
    PRIMARY KEY (verseKey, passageId, proofNumber, referenceIndex)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX citationsByPassage ON citations (passageId);
`;

export function writeScriptureTables(database: Database, { bible, passagesById }: Library): void {
  const citationRows = [...passagesById.values()].flatMap((passage) => createCitationRows(passage, bible));
  const verseCitations = citationRows.filter((citation) => !citation.isWholeChapter);
  const citationsByVerseKey = groupBy(verseCitations, (citation) => citation.verseKey);
  const verseRows = [...bible].map(([key, texts]) => ({
    key,
    citationCount: new Set(citationsByVerseKey.get(key)?.map((citation) => citation.passageId)).size,
    ...texts,
  }));

  database.exec(SCHEMA);
  insertRows(database, 'verses', verseRows);
  insertRows(database, 'chapters', createChapterRows(verseRows));
  insertRows(database, 'citations', citationRows);
}

function createCitationRows(passage: AssembledPassage, bible: Bible) {
  return passage.proofs.flatMap((proof) =>
    proof.references.flatMap((reference, referenceIndex) =>
      listVerseKeys(reference)
        .filter((verseKey) => bible.has(verseKey))
        .map((verseKey) => ({
          verseKey,
          passageId: passage.id,
          proofNumber: proof.number,
          referenceIndex,
          isWholeChapter: isWholeChapter(reference),
          isSuspectedMisprint: reference.isSuspectedMisprint,
        })),
    ),
  );
}

function createChapterRows(verseRows: { key: number; citationCount: number }[]) {
  const versesByChapterKey = groupBy(verseRows, ({ key }) => key - decodeVerseKey(key).verse);
  return [...versesByChapterKey].map(([chapterKey, verses]) => {
    const { bookCode, chapter } = decodeVerseKey(chapterKey);
    return {
      bookCode,
      chapter,
      verseCount: verses.length,
      citedVerseCount: verses.filter((verse) => verse.citationCount > 0).length,
      citationCount: verses.reduce((sum, verse) => sum + verse.citationCount, 0),
    };
  });
}
