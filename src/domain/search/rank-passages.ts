import { matchParaphrases } from './match-paraphrases';
import { getQuestionType } from './question-type';
import { type ScoredPassage, scorePassages, type ScoringInput } from './score-passages';
import {
  type Concept,
  getInverseDocumentFrequency,
  type IndexedTerm,
  isConnectiveTerm,
  type Posting,
} from './search-index';
import { listKeywords, type QueryToken, type SearchQuery } from './search-query';
import { isStopTerm } from './tokenize-text';

export const MAX_RESULT_COUNT = 200;

/** The weight of a completion beside the word that the user most likely means. */
const COMPLETION_WEIGHT = 0.4;
/** Key passages define a doctrine, so they count less in a quotation or a question of "why" or "how". */
const MENTIONED_CONCEPT_WEIGHT = 0.4;
/** A concept's topic is offered when its name makes up this share of the query. */
const MIN_TOPIC_COVERAGE = 0.5;
/** With fewer passages than this that contain every keyword, more of the partial matches are shown. */
const MIN_FULL_MATCH_COUNT = 10;
/** The share of the best score that a partial match needs. */
const PARTIAL_MATCH_THRESHOLD = { strict: 0.5, relaxed: 0.12 };

/** What the index holds for one query. A passage is identified by its ordinal, its position in the library. */
interface RankingInput extends Pick<ScoringInput, 'passageCount' | 'phraseMatches'> {
  query: SearchQuery;
  indexedTerms: ReadonlyMap<string, IndexedTerm>;
  /** Returns the postings of each of the terms that complete a prefix. */
  listPostings: (terms: string[]) => Posting[][];
  conceptPhrases: { concept: Concept; phrase: QueryToken[] }[];
}

interface Ranking {
  /** The best passage first. */
  ordinals: number[];
  /** The topics that the query names. */
  topicIds: string[];
}

/** Ranks the passages from `firstOrdinal` to `lastOrdinal`. */
export function rankPassages(input: RankingInput, [firstOrdinal, lastOrdinal]: [number, number]): Ranking {
  const { query, passageCount, indexedTerms, phraseMatches } = input;
  const keywords = getWeightedKeywords(input);
  const questionType = getQuestionType(query.tokens.map((token) => token.term));
  const conceptMatches = input.conceptPhrases.map(({ concept, phrase }) => ({
    concept,
    weight: isDefinitionQuery(query, questionType, phrase) ? 1 : MENTIONED_CONCEPT_WEIGHT,
    coverage: sumWeights(keywords.filter(({ term }) => phrase.some((token) => token.term === term))),
  }));
  const paraphraseMatches = matchParaphrases(keywords, questionType, indexedTerms);

  const quotationMatches = phraseMatches.filter(({ rule }) => rule.isRequired).map(({ ordinals }) => new Set(ordinals));
  const passages = scorePassages({ passageCount, keywords, conceptMatches, paraphraseMatches, phraseMatches }).filter(
    ({ ordinal }) =>
      firstOrdinal <= ordinal && ordinal <= lastOrdinal && quotationMatches.every((matches) => matches.has(ordinal)),
  );
  return { ordinals: selectResults(passages), topicIds: selectTopicIds(conceptMatches) };
}

/** Returns each distinct keyword with its postings and its share of the query, in which rare words count more. */
function getWeightedKeywords({ query, indexedTerms, listPostings, passageCount }: RankingInput) {
  const tokensByTerm = new Map(listKeywords(query).map((token) => [token.term, token]));
  const keywords = [...tokensByTerm].map(([term, token]) => {
    const termPostings = indexedTerms.get(term)?.postings ?? [];
    const completionPostings = listPostings(token.completions.filter((completion) => completion !== term));
    const weight = getInverseDocumentFrequency(termPostings.length, passageCount);
    return { term, postings: mergePostings(termPostings, completionPostings), weight };
  });
  const totalWeight = sumWeights(keywords);
  return keywords.map((keyword) => ({ ...keyword, weight: keyword.weight / totalWeight }));
}

/** Returns one posting for each passage that contains the keyword or one of its completions. */
function mergePostings(termPostings: Posting[], completionPostings: Posting[][]): Posting[] {
  if (completionPostings.length === 0) return termPostings;

  const mergedPostings = [...termPostings];
  const ordinals = new Set(termPostings.map((posting) => posting.ordinal));
  for (const postings of completionPostings) {
    for (const { ordinal, weight, titleShare } of postings) {
      if (ordinals.has(ordinal)) continue;
      ordinals.add(ordinal);
      mergedPostings.push({ ordinal, weight: weight * COMPLETION_WEIGHT, titleShare: titleShare * COMPLETION_WEIGHT });
    }
  }
  return mergedPostings;
}

function isDefinitionQuery({ tokens }: SearchQuery, questionType: string | null, phrase: QueryToken[]): boolean {
  if (questionType !== null) return questionType === 'what';
  return tokens.every((token) => phrase.includes(token) || isConnectiveTerm(token.term) || !isStopTerm(token.term));
}

function selectResults(passages: ScoredPassage[]): number[] {
  const bestScore = passages.reduce((best, { score }) => Math.max(best, score), 0);
  const isRelaxed = passages.filter((passage) => passage.isFullMatch).length < MIN_FULL_MATCH_COUNT;
  const minPartialScore = bestScore * PARTIAL_MATCH_THRESHOLD[isRelaxed ? 'relaxed' : 'strict'];
  return passages
    .filter(({ isFullMatch, score }) => isFullMatch || score >= minPartialScore)
    .sort((left, right) => right.score - left.score || left.ordinal - right.ordinal)
    .slice(0, MAX_RESULT_COUNT)
    .map((passage) => passage.ordinal);
}

function selectTopicIds(conceptMatches: ScoringInput['conceptMatches']): string[] {
  const minCoverage = Math.max(MIN_TOPIC_COVERAGE, ...conceptMatches.map(({ coverage }) => coverage));
  const bestMatches = conceptMatches.filter(({ coverage }) => coverage >= minCoverage);
  return [...new Set(bestMatches.map(({ concept }) => concept.topicId))];
}

function sumWeights(items: { weight: number }[]): number {
  return items.reduce((total, item) => total + item.weight, 0);
}
