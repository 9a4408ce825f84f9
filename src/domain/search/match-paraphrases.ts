import { type IndexedTerm, type ParaphrasePosting, POSTING_SCALE } from './search-index';

/** How much a paraphrase counts, by how its question type compares with the query's. */
const TYPE_WEIGHTS = { sameType: 1, otherType: 0.75, subject: 0.5, statementQuery: 0.5 };
const MIN_SIMILARITY = 0.25;
/** Above 1, so that a near match counts for much more than a partial one. */
const SIMILARITY_EXPONENT = 1.5;

interface WeightedKeyword {
  term: string;
  /** The keyword's share of the query. */
  weight: number;
}

export interface ParaphraseMatch {
  /** From 0 to 1. */
  similarity: number;
  ordinals: number[];
}

/** Returns the paraphrases that resemble the query, whose question type is `questionType`. */
export function matchParaphrases(
  keywords: WeightedKeyword[],
  questionType: string | null,
  indexedTerms: ReadonlyMap<string, IndexedTerm>,
): ParaphraseMatch[] {
  const overlaps = new Map<number, { posting: ParaphrasePosting; paraphraseShare: number; queryShare: number }>();
  for (const { term, weight } of keywords) {
    for (const posting of indexedTerms.get(term)?.paraphrases ?? []) {
      const [paraphraseId, share] = posting;
      const overlap = overlaps.get(paraphraseId) ?? { posting, paraphraseShare: 0, queryShare: 0 };
      overlap.paraphraseShare = Math.min(1, overlap.paraphraseShare + share / POSTING_SCALE);
      overlap.queryShare += weight;
      overlaps.set(paraphraseId, overlap);
    }
  }
  return [...overlaps.values()]
    .filter(({ paraphraseShare, queryShare }) => paraphraseShare * queryShare >= MIN_SIMILARITY)
    .map(({ posting: [, , paraphraseType, ordinals], paraphraseShare, queryShare }) => ({
      similarity: (paraphraseShare * queryShare) ** SIMILARITY_EXPONENT * getTypeWeight(paraphraseType, questionType),
      ordinals,
    }));
}

function getTypeWeight(paraphraseType: string | null, queryType: string | null): number {
  if (paraphraseType === null) return TYPE_WEIGHTS.subject;
  if (queryType === null) return TYPE_WEIGHTS.statementQuery;
  return paraphraseType === queryType ? TYPE_WEIGHTS.sameType : TYPE_WEIGHTS.otherType;
}
