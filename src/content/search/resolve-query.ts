import { createMatchPattern, type MatchPattern } from '../../domain/search/find-matches';
import { findNearestWord, MIN_CORRECTED_WORD_LENGTH } from '../../domain/search/find-nearest-word';
import type { IndexedTerm } from '../../domain/search/search-index';
import { listKeywords, parseSearchQuery, type QueryToken, type SearchQuery } from '../../domain/search/search-query';
import { isInflectedWord, isStopTerm } from '../../domain/search/tokenize-text';
import type { SqlDatabase } from '../../services/sql-database';
import {
  getIndexedTerms,
  listCompletionTerms,
  listUnknownWords,
  listWordsWithInitial,
  listWordsWithOtherInitial,
} from './index-queries';

/** A text with more unknown words than this is not a misspelled query, and correcting them all would be slow. */
const MAX_CORRECTION_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 4;

interface ResolvedQuery {
  query: SearchQuery;
  indexedTerms: Map<string, IndexedTerm>;
}

/** Parses `text`, completes its last word and corrects its misspelled words against the vocabulary. */
export function resolveQuery(database: SqlDatabase, text: string): ResolvedQuery {
  const typedQuery = parseSearchQuery(text);
  const typedKeywords = listKeywords(typedQuery);
  const unknownWords = listUnknownWords(
    database,
    typedKeywords.map((token) => token.word),
  ).slice(0, MAX_CORRECTION_COUNT);

  const tokens = typedQuery.tokens.map((token) => {
    if (!typedKeywords.includes(token)) return token;
    const completions = token.isPrefix ? listCompletionTerms(database, token.word) : [];
    if (!unknownWords.includes(token.word)) return { ...token, completions };
    if (completions[0]) return { ...token, term: completions[0], completions };
    return isCorrectable(token, typedQuery) ? correctToken(database, token) : token;
  });
  const query = { ...typedQuery, tokens };
  const terms = listKeywords(query).map(({ term }) => term);
  return { query, indexedTerms: getIndexedTerms(database, terms) };
}

/** Returns what a search for `text` highlights, without ranking any passage. */
export function getMatchPattern(database: SqlDatabase, text: string): MatchPattern {
  const { query, indexedTerms } = resolveQuery(database, text);
  return createMatchPattern(query, indexedTerms);
}

/** A short unknown word in a sentence is more often a modern word, such as "talk", than a misspelling. */
function isCorrectable({ word, term }: QueryToken, { tokens }: SearchQuery): boolean {
  const minLength = MIN_CORRECTED_WORD_LENGTH + (tokens.length >= MIN_SENTENCE_WORD_COUNT ? 1 : 0);
  return word.length >= minLength && !/\d/.test(word) && !isStopTerm(term);
}

function correctToken(database: SqlDatabase, token: QueryToken): QueryToken {
  const { word, term, isPrefix } = token;
  // "Pardons" is spelled correctly even if the documents have only "pardoneth".
  if (isInflectedWord(word) && getIndexedTerms(database, [term]).has(term)) return token;

  const nearestWord =
    findNearestWord(word, isPrefix, listWordsWithInitial(database, word, isPrefix)) ??
    findNearestWord(word, false, listWordsWithOtherInitial(database, word));
  return nearestWord ? { ...token, word: nearestWord.word, term: nearestWord.term, isCorrected: true } : token;
}
