import type { Database } from 'better-sqlite3';

import { type CitationName, normalizeCitationText } from '../../src/domain/search/parse-citation';
import { encodePostings } from '../../src/domain/search/search-index';
import { listTerms } from '../../src/domain/search/tokenize-text';
import { BASE_WORDS } from '../../src/domain/search/word-forms';
import { REJECTION_HEADING_PREFIX } from '../assemble/assemble-topic-links';
import type { Library } from '../assemble/library';
import type { FieldName, IndexedPassage } from '../index/get-term-frequencies';
import { indexConcepts } from '../index/index-concepts';
import { indexTerms } from '../index/index-terms';
import { indexWords } from '../index/index-words';
import { insertRows } from './insert-rows';

const SCHEMA = `
  -- The normalized terms of each passage, by its ordinal, for phrase and proximity matching. The prefix index
  -- serves a phrase that ends in the first letter of a word.
  CREATE VIRTUAL TABLE searchText USING fts5 (title, body, content = '', columnsize = 0, prefix = 1, tokenize = 'ascii');

  -- Each row is an IndexedTerm. The lists are JSON.
  CREATE TABLE searchTerms (
    term TEXT PRIMARY KEY,
    postings TEXT NOT NULL,
    paraphrases TEXT NOT NULL,
    synonyms TEXT NOT NULL
  ) STRICT;

  CREATE TABLE searchWords (
    word TEXT PRIMARY KEY,
    term TEXT NOT NULL,
    occurrenceCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- Each row is a Concept. "passages" is JSON.
  CREATE TABLE searchConcepts (
    key TEXT NOT NULL,
    topicId TEXT NOT NULL REFERENCES topics,
    passages TEXT NOT NULL,
    PRIMARY KEY (key, topicId)
  ) STRICT, WITHOUT ROWID;

  -- The documents that share a name are offered in row order.
  CREATE TABLE citationNames (name TEXT NOT NULL, documentId TEXT NOT NULL REFERENCES documents) STRICT;
`;

type PassageTextRow = Record<FieldName, string | null> & { ordinal: number; id: string; isRejection: number };

/** Indexes the `passages` table, so it runs after the document and topic tables are written. */
export function writeSearchTables(database: Database, library: Library): void {
  const rows = database
    .prepare<[], PassageTextRow>(
      `SELECT ordinal, passages.id, isRejection, title, sectionTitle, body,
         replace(editorialHeading, '${REJECTION_HEADING_PREFIX}', '') AS heading,
         concat_ws(' ', json ->> 'abbreviation', json ->> iif(json ->> 'kind' = 'creed', 'name', 'shortName')) AS documentName
       FROM passages JOIN documents ON documents.id = documentId ORDER BY ordinal`,
    )
    .all();
  const passages = rows.map(createIndexedPassage);
  const ordinalsById = new Map(rows.map(({ id, ordinal }) => [id, ordinal]));
  const passageTexts = rows.flatMap((row) =>
    [row.title, row.heading, row.sectionTitle, row.body].map((text) => text ?? ''),
  );
  const getOrdinal = (passageId: string) => ordinalsById.get(passageId) ?? 0;
  const termRows = indexTerms(passages, library.searchLexicon, getOrdinal).map((indexedTerm) => ({
    ...indexedTerm,
    postings: encodePostings(indexedTerm.postings),
  }));
  const textRows = passages.map(({ ordinal, terms }) => ({
    rowid: ordinal,
    title: (terms.title.length > 0 ? terms.title : terms.heading).join(' '),
    body: terms.body.join(' '),
  }));

  database.exec(SCHEMA);
  insertRows(database, 'searchText', textRows);
  database.exec(`INSERT INTO searchText (searchText) VALUES ('optimize')`);
  insertRows(database, 'searchTerms', termRows);
  insertRows(database, 'searchWords', indexWords([...passageTexts, ...listLexiconTexts(library)]));
  insertRows(database, 'searchConcepts', indexConcepts(library, getOrdinal));
  insertRows(database, 'citationNames', listCitationNames(library));
}

function createIndexedPassage({ ordinal, isRejection, ...row }: PassageTextRow): IndexedPassage {
  const terms = {
    title: listTerms(row.title ?? ''),
    heading: listTerms(row.heading ?? ''),
    sectionTitle: listTerms(row.sectionTitle ?? ''),
    documentName: listTerms(row.documentName ?? ''),
    body: listTerms(row.body ?? ''),
  };
  return { ordinal, isRejection: isRejection === 1, terms };
}

/** Returns the words that people may type although no passage contains them. */
function listLexiconTexts({ topics, documents, searchLexicon }: Library): string[] {
  return [
    ...topics.flatMap((topic) => [topic.name, ...topic.aliases]),
    ...documents.map(({ document }) => document.title),
    ...searchLexicon.keyPassages.flatMap(({ names }) => names),
    ...searchLexicon.paraphrases.map(({ text }) => text),
    ...searchLexicon.synonyms.flatMap(({ words }) => words),
    ...[...BASE_WORDS].flat(),
  ];
}

function listCitationNames({ documents, searchLexicon }: Library): CitationName[] {
  const manifestNames = documents.flatMap(({ document: { id, title, name, shortName, abbreviation } }) =>
    [id, title, name, shortName, abbreviation].map((text) => ({ name: text, documentId: id })),
  );
  const names = [...searchLexicon.citationNames, ...manifestNames].map(({ name, documentId }) => ({
    name: normalizeCitationText(name),
    documentId,
  }));
  return [...new Map(names.map((row) => [`${row.documentId} ${row.name}`, row])).values()];
}
