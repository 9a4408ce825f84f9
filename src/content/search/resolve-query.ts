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

export interface ResolvedQuery {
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
    return completions[0] ? { ...token, term: completions[0], completions } : correctToken(database, token);
  });
  const query = { ...typedQuery, tokens };
  const terms = listKeywords(query).flatMap(({ term, completions }) => [term, ...completions]);
  return { query, indexedTerms: getIndexedTerms(database, terms) };
}

/** Returns what a search for `text` highlights, without ranking any passage. */
export function getMatchPattern(database: SqlDatabase, text: string): MatchPattern {
  const { query, indexedTerms } = resolveQuery(database, text);
  return createMatchPattern(query, indexedTerms);
}

function correctToken(database: SqlDatabase, token: QueryToken): QueryToken {
  const { word, term, isPrefix } = token;
  if (word.length < MIN_CORRECTED_WORD_LENGTH || /\d/.test(word) || isStopTerm(term)) return token;
  // "Pardons" is spelled correctly even if the documents have only "pardoneth".
  if (isInflectedWord(word) && getIndexedTerms(database, [term]).has(term)) return token;

  const nearestWord =
    findNearestWord(word, isPrefix, listWordsWithInitial(database, word, isPrefix)) ??
    findNearestWord(word, false, listWordsWithOtherInitial(database, word));
  return nearestWord ? { ...token, word: nearestWord.word, term: nearestWord.term, isCorrected: true } : token;
}
