import { groupBy } from '../../src/domain/collections/group-by';
import { getQuestionType } from '../../src/domain/search/question-type';
import {
  getInverseDocumentFrequency,
  type IndexedTerm,
  type ParaphrasePosting,
  type Posting,
  POSTING_SCALE,
} from '../../src/domain/search/search-index';
import { isStopTerm, listTerms } from '../../src/domain/search/tokenize-text';
import type { SearchLexicon } from '../assemble/assemble-search-lexicon';
import { getTermFrequencies, type IndexedPassage } from './get-term-frequencies';

/** BM25's k1. */
const SATURATION = 1.2;
const SYNONYM_WEIGHT = 0.75;
/** A rejection mostly states what the document denies. */
const REJECTION_WEIGHT = 0.7;
/** An editorial heading is weaker evidence than a title of the text itself. */
const HEADING_WEIGHT = 0.7;

type GetTermWeight = (term: string) => number;

/** Returns the index entry of every term of the passages, the paraphrases and the synonyms. */
export function indexTerms(
  passages: IndexedPassage[],
  lexicon: SearchLexicon,
  getOrdinal: (passageId: string) => number,
): IndexedTerm[] {
  const frequencies = getTermFrequencies(passages);
  const occurrences = groupBy(frequencies, ({ term }) => term);
  const synonymsByTerm = getSynonymsByTerm(lexicon);
  // A word that the passages lack is as common as its synonyms.
  const getTermWeight: GetTermWeight = (term) => {
    const matchCounts = [term, ...(synonymsByTerm.get(term) ?? [])].map((key) => occurrences.get(key)?.length ?? 0);
    return getInverseDocumentFrequency(Math.max(...matchCounts), passages.length);
  };

  const listPostings = (term: string, factor: number): Posting[] =>
    (occurrences.get(term) ?? []).map(({ passage, frequency }) => {
      const scale = POSTING_SCALE * factor * (passage.isRejection ? REJECTION_WEIGHT : 1);
      return {
        ordinal: passage.ordinal,
        weight: Math.round((scale * frequency) / (frequency + SATURATION)),
        titleShare: Math.round(scale * getTitleShare(term, passage, getTermWeight)),
      };
    });
  const paraphrases = lexicon.paraphrases.map(({ text, isQuestion, passageIds }) => {
    const terms = listTerms(text);
    return { terms, type: isQuestion ? getQuestionType(terms) : null, ordinals: passageIds.map(getOrdinal) };
  });
  const listParaphrasePostings = (term: string, synonyms: string[]) =>
    paraphrases.flatMap(({ terms, type, ordinals }, paraphraseId): ParaphrasePosting[] => {
      const synonymShares = synonyms.map((synonym) => SYNONYM_WEIGHT * getShare(synonym, terms, getTermWeight));
      const share = Math.max(getShare(term, terms, getTermWeight), ...synonymShares);
      return share > 0 ? [[paraphraseId, Math.round(POSTING_SCALE * share), type, ordinals]] : [];
    });

  const terms = new Set([...occurrences.keys(), ...synonymsByTerm.keys(), ...paraphrases.flatMap((row) => row.terms)]);
  return [...terms].map((term) => {
    const synonyms = synonymsByTerm.get(term) ?? [];
    const synonymPostings = synonyms.flatMap((synonym) => listPostings(synonym, SYNONYM_WEIGHT));
    const postings = mergePostingsByPassage([...listPostings(term, 1), ...synonymPostings]);
    return { term, postings, paraphrases: listParaphrasePostings(term, synonyms), synonyms };
  });
}

function getSynonymsByTerm({ synonyms }: SearchLexicon): Map<string, string[]> {
  const synonymsByTerm = new Map<string, string[]>();
  for (const row of synonyms) {
    for (const term of row.words.flatMap(listTerms)) {
      const synonymTerms = new Set([...(synonymsByTerm.get(term) ?? []), ...row.synonyms.flatMap(listTerms)]);
      synonymTerms.delete(term);
      synonymsByTerm.set(term, [...synonymTerms]);
    }
  }
  return synonymsByTerm;
}

function getTitleShare(term: string, { terms }: IndexedPassage, getTermWeight: GetTermWeight): number {
  return terms.title.length > 0
    ? getShare(term, terms.title, getTermWeight)
    : HEADING_WEIGHT * getShare(term, terms.heading, getTermWeight);
}

/** Returns the part of a short text that `term` makes up, by the weights of its distinct keywords. */
function getShare(term: string, textTerms: string[], getTermWeight: GetTermWeight): number {
  if (!textTerms.includes(term) || isStopTerm(term)) return 0;
  const keywords = [...new Set(textTerms)].filter((textTerm) => !isStopTerm(textTerm));
  return getTermWeight(term) / keywords.reduce((total, keyword) => total + getTermWeight(keyword), 0);
}

/** Returns one posting for each passage, in library order, with the greatest values among its postings. */
function mergePostingsByPassage(postings: Posting[]): Posting[] {
  return [...groupBy(postings, (posting) => posting.ordinal)]
    .map(([ordinal, group]) => ({
      ordinal,
      weight: Math.max(...group.map((posting) => posting.weight)),
      titleShare: Math.max(...group.map((posting) => posting.titleShare)),
    }))
    .sort((left, right) => left.ordinal - right.ordinal);
}
