import type { ParaphraseMatch } from './match-paraphrases';
import type { PhraseRule } from './phrase-rules';
import { type Concept, type Posting, POSTING_SCALE } from './search-index';

/** The gain of a passage whose title consists of exactly the keywords. */
const TITLE_BOOST = 0.8;
/** The gain of the first passage of a concept or paraphrase that equals the query. */
const EDITORIAL_BOOST = 2;
/** What each later passage of a paraphrase loses. */
const PARAPHRASE_PASSAGE_STEP = 0.05;
/** Allows for the rounding error in a sum of keyword weights. */
const FULL_COVERAGE = 0.9999;

/** A keyword's `weight` and a concept's `coverage` are shares of the query. */
export interface ScoringInput {
  passageCount: number;
  keywords: { weight: number; postings: Posting[] }[];
  conceptMatches: { concept: Concept; weight: number; coverage: number }[];
  paraphraseMatches: ParaphraseMatch[];
  phraseMatches: { rule: PhraseRule; ordinals: number[] }[];
}

export interface ScoredPassage {
  ordinal: number;
  score: number;
  /** Whether it contains every keyword, or teaches a concept that the whole query names. */
  isFullMatch: boolean;
}

/** The parts of a score. Each but `phraseBoost` is from 0 to 1. */
interface Candidate extends ScoredPassage {
  coverage: number;
  frequency: number;
  titleShare: number;
  coverageInTitle: number;
  editorialWeight: number;
  phraseBoost: number;
}

/** Scores every passage that has a keyword, concept or paraphrase of the query. docs/search.md explains the score. */
export function scorePassages(input: ScoringInput): ScoredPassage[] {
  const candidatesByOrdinal = new Array<Candidate | undefined>(input.passageCount + 1);
  const getCandidate = (ordinal: number) => (candidatesByOrdinal[ordinal] ??= createCandidate(ordinal));

  for (const { weight, postings } of input.keywords) {
    for (const posting of postings) addPosting(getCandidate(posting.ordinal), posting, weight);
  }
  for (const { concept, weight, coverage } of input.conceptMatches) {
    for (const [ordinal, passageWeight] of concept.passages) {
      const candidate = getCandidate(ordinal);
      // The cube keeps a doctrine that the query only mentions from outranking the query's own words.
      raiseEditorialWeight(candidate, (weight * coverage ** 3 * passageWeight) / POSTING_SCALE);
      candidate.isFullMatch ||= coverage >= FULL_COVERAGE;
    }
  }
  for (const { similarity, ordinals } of input.paraphraseMatches) {
    ordinals.forEach((ordinal, index) =>
      raiseEditorialWeight(getCandidate(ordinal), similarity * (1 - index * PARAPHRASE_PASSAGE_STEP)),
    );
  }
  for (const { rule, ordinals } of input.phraseMatches) {
    for (const ordinal of ordinals) {
      const candidate = candidatesByOrdinal[ordinal];
      if (candidate) candidate.phraseBoost += rule.boost;
    }
  }

  const candidates = candidatesByOrdinal.filter((candidate) => candidate !== undefined);
  for (const candidate of candidates) candidate.score = getScore(candidate);
  return candidates;
}

function createCandidate(ordinal: number): Candidate {
  return {
    ordinal,
    score: 0,
    isFullMatch: false,
    coverage: 0,
    frequency: 0,
    titleShare: 0,
    coverageInTitle: 0,
    editorialWeight: 0,
    phraseBoost: 0,
  };
}

function addPosting(candidate: Candidate, { weight, titleShare }: Posting, keywordWeight: number): void {
  candidate.coverage += keywordWeight;
  candidate.frequency += (keywordWeight * weight) / POSTING_SCALE;
  candidate.titleShare = Math.min(1, candidate.titleShare + titleShare / POSTING_SCALE);
  if (titleShare > 0) candidate.coverageInTitle += keywordWeight;
  candidate.isFullMatch = candidate.coverage >= FULL_COVERAGE;
}

function raiseEditorialWeight(candidate: Candidate, weight: number): void {
  candidate.editorialWeight = Math.max(candidate.editorialWeight, weight);
}

function getScore(candidate: Candidate): number {
  const { coverage, frequency, titleShare, coverageInTitle, phraseBoost, editorialWeight } = candidate;
  const textScore = (frequency + TITLE_BOOST * titleShare * coverageInTitle) * Math.sqrt(coverage);
  return textScore * (1 + phraseBoost) + EDITORIAL_BOOST * editorialWeight;
}
