import type { TextRange } from '../text/text-range';
import type { IndexedTerm } from './search-index';
import { listKeywords, listQuotedPhrases, type QueryToken, type SearchQuery } from './search-query';
import { type Token, tokenizeText } from './tokenize-text';

/** What to highlight for a query. */
export interface MatchPattern {
  /** For each keyword, its term and the terms to highlight in a text that lacks it. */
  keywords: { term: string; alternativeTerms: ReadonlySet<string> }[];
  /** Runs of words that are highlighted whole, with their stop words. */
  phrases: QueryToken[][];
}

export interface Match extends TextRange {
  /** The indexes of the keywords that the range contains. */
  keywordIndexes: number[];
}

export const EMPTY_MATCH_PATTERN: MatchPattern = { keywords: [], phrases: [] };

export function createMatchPattern(query: SearchQuery, indexedTerms: ReadonlyMap<string, IndexedTerm>): MatchPattern {
  const quotedPhrases = listQuotedPhrases(query).filter((phrase) => phrase.length > 1);
  const keywords = listKeywords(query).filter((keyword) => !quotedPhrases.flat().includes(keyword));
  return {
    keywords: keywords.map(({ term, completions }) => ({
      term,
      alternativeTerms: new Set([...completions, ...(indexedTerms.get(term)?.synonyms ?? [])]),
    })),
    phrases: query.tokens.length > 1 ? [query.tokens, ...quotedPhrases] : [],
  };
}

/** Returns the ranges of `text` that match `pattern`, in order and without overlap. */
export function findMatches(text: string, { keywords, phrases }: MatchPattern): Match[] {
  if (keywords.length === 0 && phrases.length === 0) return [];
  const tokens = tokenizeText(text);
  const textTerms = new Set(tokens.map((token) => token.term));
  const keywordIndexByTerm = new Map<string, number>();
  keywords.forEach(({ term, alternativeTerms }, index) => {
    const matchedTerms = textTerms.has(term) ? [term] : alternativeTerms;
    for (const matchedTerm of matchedTerms) keywordIndexByTerm.set(matchedTerm, index);
  });

  const matches: Match[] = [];
  tokens.forEach((token, index) => {
    if (token.start < (matches.at(-1)?.end ?? 0)) return;
    const phrase = phrases.find((candidate) => isPhraseAt(candidate, tokens, index));
    if (!phrase && !keywordIndexByTerm.has(token.term)) return;
    const matchedTokens = tokens.slice(index, index + (phrase?.length ?? 1));
    matches.push({
      start: token.start,
      end: matchedTokens.at(-1)?.end ?? token.end,
      keywordIndexes: matchedTokens.flatMap(({ term }) => keywordIndexByTerm.get(term) ?? []),
    });
  });
  return matches;
}

function isPhraseAt(phrase: QueryToken[], tokens: Token[], startIndex: number): boolean {
  return phrase.every(({ term, completions }, offset) => {
    const textTerm = tokens[startIndex + offset]?.term;
    return textTerm !== undefined && (textTerm === term || completions.includes(textTerm));
  });
}
