import { containsRange, listMatchRanges, type TextRange } from '../text/text-range';
import { isStopTerm, type Token, tokenizeText } from './tokenize-text';

const MIN_QUERY_LENGTH = 2;
/** Characters past this length are ignored. */
export const MAX_QUERY_LENGTH = 200;

// An unclosed quotation runs to the end of the text, because the user is still typing it.
const QUOTATION_PATTERN = /["“”„][^"“”„]*["“”„]?/g;

export interface QueryToken extends Token {
  /** Whether the user may still be typing the word. */
  isPrefix: boolean;
  /** The terms of the longer words that start with a prefix, the most frequent first. */
  completions: string[];
  /** Whether `word` replaces a typed word that is not in the vocabulary. */
  isCorrected: boolean;
}

export interface SearchQuery {
  text: string;
  tokens: QueryToken[];
  quotations: TextRange[];
}

export function isSearchableText(text: string): boolean {
  return text.trim().length >= MIN_QUERY_LENGTH;
}

/** Cuts `text` to `MAX_QUERY_LENGTH`, without leaving half of a surrogate pair, which a URL cannot encode. */
export function truncateQuery(text: string): string {
  return text.slice(0, MAX_QUERY_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** Only words and double quotation marks have a meaning; every other character separates words. */
export function parseSearchQuery(typedText: string): SearchQuery {
  const text = truncateQuery(typedText);
  const tokens = tokenizeText(text).map((token) => ({
    ...token,
    isPrefix: token.end === text.length,
    completions: [],
    isCorrected: false,
  }));
  return { text, tokens, quotations: listMatchRanges(text, QUOTATION_PATTERN) };
}

export function removeQuotationMarks(text: string): string {
  return text.replace(/["“”„]/g, ' ');
}

/** Returns the tokens that select passages: all but the stop words, unless the query has nothing else. */
export function listKeywords({ tokens }: SearchQuery): QueryToken[] {
  const keywords = tokens.filter((token) => !isStopTerm(token.term));
  return keywords.length > 0 ? keywords : tokens;
}

export function listQuotedPhrases({ tokens, quotations }: SearchQuery): QueryToken[][] {
  return quotations
    .map((quotation) => tokens.filter((token) => containsRange(quotation, token)))
    .filter((phrase) => phrase.length > 0);
}

/** Returns the text with its misspelled words replaced, or null when it has none. */
export function formatCorrectedText({ text, tokens }: SearchQuery): string | null {
  const corrections = tokens.filter((token) => token.isCorrected);
  if (corrections.length === 0) return null;
  return corrections
    .reduceRight((result, { start, end, word }) => result.slice(0, start) + word + result.slice(end), text)
    .trim();
}
