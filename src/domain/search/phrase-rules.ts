import { getQuestionType } from './question-type';
import { listKeywords, listQuotedPhrases, type QueryToken, type SearchQuery } from './search-query';
import { isStopTerm } from './tokenize-text';

/** An FTS5 match expression, and what a passage gains by matching it. */
export interface PhraseRule {
  expression: string;
  /** The share by which the passage's score grows. */
  boost: number;
  /** Whether it is a quotation, which every result must contain. */
  isRequired: boolean;
}

const BOOSTS = {
  quotation: 1,
  phrase: 1,
  /** Added for a phrase of `LONG_PHRASE_LENGTH` words, which rarely occurs by chance. */
  longPhrase: 1.5,
  partialPhrase: 0.7,
  titleStart: 0.9,
  /** For a question that opens with the query's first word, such as "why". */
  questionWord: 0.25,
  /** Shared among the pairs of neighboring keywords. */
  keywordPairs: 0.5,
  nearKeywords: 0.25,
};
const LONG_PHRASE_LENGTH = 3;
const PARTIAL_PHRASE_LENGTH = 4;
/** The number of other words that may lie among keywords that count as near, for each keyword. */
const NEAR_DISTANCE_PER_KEYWORD = 3;
/** Longer queries are selective enough without the rules that grow with their length. */
const MAX_WINDOW_COUNT = 8;

/** Returns the rules that rank words in the order typed above the same words scattered. */
export function createPhraseRules(query: SearchQuery): PhraseRule[] {
  const quotationRules = listQuotedPhrases(query).map((phrase) => ({
    expression: formatPhrase(phrase),
    boost: BOOSTS.quotation,
    isRequired: true,
  }));
  if (query.tokens.length < 2) return quotationRules;

  const phrase = formatPhrase(query.tokens);
  return [
    ...quotationRules,
    createOptionalRule(phrase, BOOSTS.phrase + (query.tokens.length >= LONG_PHRASE_LENGTH ? BOOSTS.longPhrase : 0)),
    createOptionalRule(`title: ^${formatOpenPhrase(query.tokens)}`, BOOSTS.titleStart),
    ...createPartialPhraseRules(query.tokens),
    ...createQuestionRules(query.tokens),
    ...createProximityRules(listKeywords(query)),
  ];
}

/** A quotation from memory is rarely exact from end to end. */
function createPartialPhraseRules(tokens: QueryToken[]): PhraseRule[] {
  if (tokens.length <= PARTIAL_PHRASE_LENGTH) return [];
  return listWindows(tokens, PARTIAL_PHRASE_LENGTH)
    .filter((phrase) => phrase.filter((token) => !isStopTerm(token.term)).length >= 2)
    .map((phrase) => createOptionalRule(`body: ${formatPhrase(phrase)}`, BOOSTS.partialPhrase));
}

function createQuestionRules([firstToken]: QueryToken[]): PhraseRule[] {
  if (!firstToken || getQuestionType([firstToken.term]) === null) return [];
  return [createOptionalRule(`title: ^${formatToken(firstToken)}`, BOOSTS.questionWord)];
}

function createProximityRules(keywords: QueryToken[]): PhraseRule[] {
  if (keywords.length < 2) return [];
  const pairs = listWindows(keywords, 2);
  return [
    ...pairs.map((pair) => createOptionalRule(formatNearGroup(pair, 2), BOOSTS.keywordPairs / pairs.length)),
    createOptionalRule(formatNearGroup(keywords, NEAR_DISTANCE_PER_KEYWORD * keywords.length), BOOSTS.nearKeywords),
  ];
}

/** Returns the first runs of `length` neighboring tokens. */
function listWindows(tokens: QueryToken[], length: number): QueryToken[][] {
  const windowCount = Math.min(MAX_WINDOW_COUNT, tokens.length - length + 1);
  return Array.from({ length: windowCount }, (_, index) => tokens.slice(index, index + length));
}

function createOptionalRule(expression: string, boost: number): PhraseRule {
  return { expression, boost, isRequired: false };
}

function formatPhrase(tokens: QueryToken[]): string {
  return tokens.map(formatToken).join(' + ');
}

/** Lets a last word that is complete in itself continue: "what is just" opens "What is justification?". */
function formatOpenPhrase(tokens: QueryToken[]): string {
  const phrase = formatPhrase(tokens);
  return tokens.at(-1)?.isPrefix && !phrase.endsWith('*') ? `${phrase}*` : phrase;
}

function formatNearGroup(tokens: QueryToken[], distance: number): string {
  return `NEAR(${tokens.map(formatToken).join(' ')}, ${distance})`;
}

/** A token holds only letters and digits, so quoting makes any of them, such as "NEAR", a plain string. */
function formatToken({ word, term, completions }: QueryToken): string {
  const isUnfinished = term === completions[0] && term !== word && term.startsWith(word);
  return isUnfinished ? `"${word}"*` : `"${term}"`;
}
