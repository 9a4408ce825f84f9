// The formats of the search index, which the pipeline writes and the app reads.

/** Weights and shares are stored as integers from 0 to this value. */
export const POSTING_SCALE = 100;

/** One passage that contains a term. */
export interface Posting {
  ordinal: number;
  /** The term's saturated BM25F frequency. */
  weight: number;
  /** The part of the passage's title, or of its editorial heading, that the term makes up. */
  titleShare: number;
}

/** One paraphrase that contains a term, the part of it that the term makes up, and the passages that it stands for. */
export type ParaphrasePosting = [paraphraseId: number, share: number, questionType: string | null, ordinals: number[]];

export interface IndexedTerm {
  term: string;
  postings: Posting[];
  paraphrases: ParaphrasePosting[];
  /** The documents' own terms for the same idea. Their passages are already among `postings`. */
  synonyms: string[];
}

export interface VocabularyWord {
  word: string;
  term: string;
  occurrenceCount: number;
}

/** A name of a doctrine, and the passages that teach it. */
export interface Concept {
  key: string;
  topicId: string;
  passages: [ordinal: number, weight: number][];
}

/** A term that no passage contains is weighted like one that this share of them contains. */
const UNKNOWN_WORD_FREQUENCY = 0.1;
const PACKING_RADIX = POSTING_SCALE + 1;
const CONNECTIVE_TERMS = new Set(['a', 'an', 'and', 'of', 'the']);

/** Returns two short numbers for each posting: the step from the previous ordinal, and its two values packed. */
export function encodePostings(postings: Posting[]): number[] {
  return postings.flatMap(({ ordinal, weight, titleShare }, index) => [
    ordinal - (postings[index - 1]?.ordinal ?? 0),
    titleShare * PACKING_RADIX + weight,
  ]);
}

export function decodePostings(values: number[]): Posting[] {
  const postings: Posting[] = [];
  let ordinal = 0;
  for (let index = 0; index < values.length; index += 2) {
    ordinal += values[index] ?? 0;
    const packedValue = values[index + 1] ?? 0;
    postings.push({
      ordinal,
      weight: packedValue % PACKING_RADIX,
      titleShare: Math.floor(packedValue / PACKING_RADIX),
    });
  }
  return postings;
}

export function isConnectiveTerm(term: string): boolean {
  return CONNECTIVE_TERMS.has(term);
}

/** Ignores word order and connectives, so "Christ’s resurrection" has the key of "resurrection of Christ". */
export function getConceptKey(terms: string[]): string {
  return terms
    .filter((term) => !isConnectiveTerm(term))
    .sort()
    .join(' ');
}

/** Returns the BM25 weight of a term that occurs in `matchCount` of `passageCount` passages. */
export function getInverseDocumentFrequency(matchCount: number, passageCount: number): number {
  const documentFrequency = matchCount > 0 ? matchCount : passageCount * UNKNOWN_WORD_FREQUENCY;
  return Math.log(1 + (passageCount - documentFrequency + 0.5) / (documentFrequency + 0.5));
}
