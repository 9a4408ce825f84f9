import { MAX_EDIT_COUNT } from '../../domain/search/find-nearest-word';
import type { CitationName } from '../../domain/search/parse-citation';
import {
  type Concept,
  decodePostings,
  type IndexedTerm,
  type Posting,
  type VocabularyWord,
} from '../../domain/search/search-index';
import type { SqlDatabase, SqlParameter } from '../../services/sql-database';
import { cacheQuery } from '../cache-query';
import { selectJsonArray } from '../json-rows';

// Lists go in and come out as JSON, so that each step of a search is one statement with few rows.

/** Sorts after every character of a word, so `prefix + LAST_CHARACTER` is an upper bound for the prefix. */
const LAST_CHARACTER = '\uffff';

export function getIndexedTerms(database: SqlDatabase, terms: string[]): Map<string, IndexedTerm> {
  const rows = database.getAll<Record<keyof IndexedTerm, string>>(
    'SELECT searchTerms.* FROM json_each(?) CROSS JOIN searchTerms ON term = value',
    [JSON.stringify([...new Set(terms)])],
  );
  return new Map(
    rows.map(({ term, postings, paraphrases, synonyms }) => [
      term,
      {
        term,
        postings: decodePostings(JSON.parse(postings) as number[]),
        paraphrases: JSON.parse(paraphrases) as IndexedTerm['paraphrases'],
        synonyms: JSON.parse(synonyms) as string[],
      },
    ]),
  );
}

/** Returns the postings of each of `terms` that is in the index, in order. A short prefix has over a hundred terms. */
export function listPostings(database: SqlDatabase, terms: string[]): Posting[][] {
  if (terms.length === 0) return [];
  return selectJsonArray<number[]>(
    database,
    `SELECT concat('[', group_concat(postings, ',' ORDER BY key), ']') AS json
     FROM json_each(?) CROSS JOIN searchTerms ON term = value`,
    [JSON.stringify(terms)],
  ).map(decodePostings);
}

export function listUnknownWords(database: SqlDatabase, words: string[]): string[] {
  return database
    .getAll<{ value: string }>('SELECT value FROM json_each(?) WHERE value NOT IN (SELECT word FROM searchWords)', [
      JSON.stringify(words),
    ])
    .map((row) => row.value);
}

/** Returns the terms of the words that start with `prefix`, the most frequent first. */
export function listCompletionTerms(database: SqlDatabase, prefix: string): string[] {
  return selectJsonArray(
    database,
    `SELECT json_group_array(term ORDER BY occurrenceCount DESC, term) AS json FROM (
       SELECT term, sum(occurrenceCount) AS occurrenceCount FROM searchWords WHERE word BETWEEN ? AND ? GROUP BY term
     )`,
    [prefix, prefix + LAST_CHARACTER],
  );
}

/** Returns the words of a similar length that share the first letter of `word`. A prefix has no greatest length. */
export function listWordsWithInitial(database: SqlDatabase, word: string, isPrefix: boolean): VocabularyWord[] {
  return selectWords(database, 'word BETWEEN ? AND ? AND length(word) >= ? AND (length(word) <= ? OR ?)', [
    word.charAt(0),
    word.charAt(0) + LAST_CHARACTER,
    word.length - MAX_EDIT_COUNT,
    word.length + MAX_EDIT_COUNT,
    Number(isPrefix),
  ]);
}

/** Returns the words that differ from `word` by one edit of its first letter. */
export function listWordsWithOtherInitial(database: SqlDatabase, word: string): VocabularyWord[] {
  const transposedWord = word.charAt(1) + word.charAt(0) + word.slice(2);
  return selectWords(database, 'word IN (?, ?) OR substr(word, 2) IN (?, ?)', [
    transposedWord,
    word.slice(1),
    word.slice(1),
    word,
  ]);
}

/** Returns the ordinals of the passages that match each of the FTS5 `expressions`. */
export function listPhraseMatches(database: SqlDatabase, expressions: string[]): number[][] {
  if (expressions.length === 0) return [];
  return database
    .getAll<{ ordinals: string }>(
      `SELECT (SELECT json_group_array(rowid) FROM searchText WHERE searchText MATCH value) AS ordinals
       FROM json_each(?) ORDER BY key`,
      [JSON.stringify(expressions)],
    )
    .map((row) => JSON.parse(row.ordinals) as number[]);
}

export function listConcepts(database: SqlDatabase, keys: string[]): Concept[] {
  return database
    .getAll<Omit<Concept, 'passages'> & { passages: string }>(
      'SELECT concepts.* FROM json_each(?) CROSS JOIN searchConcepts AS concepts ON concepts.key = value',
      [JSON.stringify(keys)],
    )
    .map((row) => ({ ...row, passages: JSON.parse(row.passages) as Concept['passages'] }));
}

const listAllPassageIds = cacheQuery<string>((database) =>
  selectJsonArray(database, 'SELECT json_group_array(id ORDER BY ordinal) AS json FROM passages'),
);

export function listPassageIds(database: SqlDatabase, ordinals: number[]): string[] {
  const passageIds = listAllPassageIds(database);
  return ordinals.flatMap((ordinal) => passageIds[ordinal - 1] ?? []);
}

export const listCitationNames = cacheQuery<CitationName>((database) =>
  database.getAll('SELECT name, documentId FROM citationNames ORDER BY rowid'),
);

function selectWords(database: SqlDatabase, condition: string, parameters: SqlParameter[]): VocabularyWord[] {
  return selectJsonArray(
    database,
    `SELECT json_group_array(json_object('word', word, 'term', term, 'occurrenceCount', occurrenceCount)) AS json
     FROM searchWords WHERE ${condition}`,
    parameters,
  );
}
