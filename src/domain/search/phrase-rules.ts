import { getQuestionType } from './question-type';
import { listKeywords, listQuotedPhrases, type QueryToken, type SearchQuery } from './search-query';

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
  phraseInTitle: 0.3,
  titleStart: 0.3,
  /** For a question that opens with the query's first word, such as "why". */
  questionWord: 0.15,
  /** Shared among the pairs of neighboring keywords. */
  keywordPairs: 0.5,
  nearKeywords: 0.25,
};
const LONG_PHRASE_LENGTH = 3;
/** The number of other words that may lie among keywords that count as near, for each keyword. */
const NEAR_DISTANCE_PER_KEYWORD = 3;
/** Longer queries are selective enough without the rules that grow with their length. */
const MAX_PAIR_COUNT = 8;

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
    createOptionalRule(`title: ${phrase}`, BOOSTS.phraseInTitle),
    createOptionalRule(`title: ^${phrase}`, BOOSTS.titleStart),
    ...createQuestionRules(query.tokens),
    ...createProximityRules(listKeywords(query).slice(0, MAX_PAIR_COUNT + 1)),
  ];
}

function createQuestionRules([firstToken]: QueryToken[]): PhraseRule[] {
  if (!firstToken || getQuestionType([firstToken.term]) === null) return [];
  return [createOptionalRule(`title: ^${formatToken(firstToken)}`, BOOSTS.questionWord)];
}

function createProximityRules(keywords: QueryToken[]): PhraseRule[] {
  if (keywords.length < 2) return [];
  const pairs = keywords.slice(1).map((_, index) => keywords.slice(index, index + 2));
  return [
    ...pairs.map((pair) => createOptionalRule(formatNearGroup(pair, 2), BOOSTS.keywordPairs / pairs.length)),
    createOptionalRule(formatNearGroup(keywords, NEAR_DISTANCE_PER_KEYWORD * keywords.length), BOOSTS.nearKeywords),
  ];
}

function createOptionalRule(expression: string, boost: number): PhraseRule {
  return { expression, boost, isRequired: false };
}

function formatPhrase(tokens: QueryToken[]): string {
  return tokens.map(formatToken).join(' + ');
}

function formatNearGroup(tokens: QueryToken[], distance: number): string {
  return `NEAR(${tokens.map(formatToken).join(' ')}, ${distance})`;
}

/** A token holds only letters and digits, so quoting makes any of them, such as "NEAR", a plain string. */
function formatToken({ word, term, completions }: QueryToken): string {
  const isUnfinished = term === completions[0] && term !== word && term.startsWith(word);
  return isUnfinished ? `"${word}"*` : `"${term}"`;
}
