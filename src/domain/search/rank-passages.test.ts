import { rankPassages } from './rank-passages';
import { parseSearchQuery } from './search-query';

/** Ranks a library of 1,000 passages in which each term has the same weight in the passages `ordinalsByTerm`. */
function rankOrdinals(text: string, ordinalsByTerm: Record<string, number[]>) {
  const indexedTerms = new Map(
    Object.entries(ordinalsByTerm).map(([term, ordinals]) => [
      term,
      {
        term,
        postings: ordinals.map((ordinal) => ({ ordinal, weight: 50, titleShare: 0 })),
        paraphrases: [],
        synonyms: [],
      },
    ]),
  );
  const query = parseSearchQuery(text);
  return rankPassages(
    { query, indexedTerms, listPostings: () => [], passageCount: 1000, phraseMatches: [], conceptPhrases: [] },
    [1, 1000],
  ).ordinals;
}

const listOrdinals = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

it('returns at most 200 passages', () => {
  expect(rankOrdinals('god', { god: listOrdinals(300) })).toHaveLength(200);
});

it('ranks a rare keyword above a common one', () => {
  expect(rankOrdinals('god ark', { god: listOrdinals(300), ark: [500] })[0]).toBe(500);
});

it('adds partial matches when few passages have every keyword', () => {
  expect(rankOrdinals('sin law', { sin: [1, 2], law: [2, 3] })).toEqual([2, 1, 3]);
});

it('excludes partial matches when many passages have every keyword', () => {
  expect(rankOrdinals('sin law', { sin: listOrdinals(11), law: listOrdinals(10) })).toEqual(listOrdinals(10));
});
