import type { Database } from 'better-sqlite3';

import type { Library } from '../assemble/library';
import { insertRows } from './insert-rows';

const SCHEMA = `
  CREATE TABLE library (isSample INTEGER NOT NULL) STRICT;

  -- "json" is a LibraryDocument, which is always read whole.
  CREATE TABLE documents (id TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  CREATE TABLE sections (
    documentId TEXT NOT NULL REFERENCES documents,
    number INTEGER NOT NULL,
    label TEXT NOT NULL,
    title TEXT,
    PRIMARY KEY (documentId, number)
  ) STRICT, WITHOUT ROWID;

  -- "ordinal" is the position in the whole library.
  CREATE TABLE passages (
    ordinal INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    documentId TEXT NOT NULL REFERENCES documents,
    sequence INTEGER NOT NULL,
    sectionNumber INTEGER,
    sectionTitle TEXT,
    number TEXT NOT NULL,
    label TEXT NOT NULL,
    longLabel TEXT NOT NULL,
    title TEXT,
    editorialHeading TEXT,
    excerpt TEXT NOT NULL,
    isRejection INTEGER NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (documentId, sequence)
  ) STRICT;

  -- "scriptureReferences" is a JSON array of ProofReference.
  CREATE TABLE proofs (
    passageId TEXT NOT NULL REFERENCES passages (id),
    number INTEGER NOT NULL,
    field TEXT NOT NULL,
    markerOffset INTEGER NOT NULL,
    proofSpanStart INTEGER NOT NULL,
    proofSpanEnd INTEGER NOT NULL,
    proofSpanExcerpt TEXT NOT NULL,
    scriptureReferences TEXT NOT NULL,
    PRIMARY KEY (passageId, number)
  ) STRICT;
`;

export function writeDocumentTables(database: Database, library: Library): void {
  const passages = [...library.passagesById.values()];
  const documentRows = library.documents.map(({ document }) => ({ id: document.id, json: document }));
  const sectionRows = library.documents.flatMap(({ document, sections }) =>
    sections.map((section) => ({ documentId: document.id, ...section })),
  );
  const passageRows = passages.map(({ proofs, ...passage }) => ({
    ...passage,
    editorialHeading: library.editorialHeadings.get(passage.id) ?? null,
  }));
  const proofRows = passages.flatMap((passage) =>
    passage.proofs.map(({ proofSpan, references, ...proof }) => ({
      ...proof,
      passageId: passage.id,
      proofSpanStart: proofSpan.start,
      proofSpanEnd: proofSpan.end,
      scriptureReferences: references,
    })),
  );

  database.exec(SCHEMA);
  insertRows(database, 'library', [{ isSample: library.isSample }]);
  insertRows(database, 'documents', documentRows);
  insertRows(database, 'sections', sectionRows);
  insertRows(database, 'passages', passageRows);
  insertRows(database, 'proofs', proofRows);
}
