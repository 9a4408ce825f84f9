import { isSearchableText, listQuotedPhrases, parseSearchQuery, truncateQuery } from './search-query';

const listPhrases = (text: string) =>
  listQuotedPhrases(parseSearchQuery(text)).map((phrase) => phrase.map((token) => token.word).join(' '));

it.each(['"free grace" alone', '“free grace” alone', 'alone "free grace'])('finds the quotation in %s', (text) => {
  expect(listPhrases(text)).toEqual(['free grace']);
});

it('treats only the last word as a prefix', () => {
  expect(parseSearchQuery('free gra').tokens.map((token) => token.isPrefix)).toEqual([false, true]);
});

it('treats a word before a final space as finished', () => {
  expect(parseSearchQuery('sin ').tokens[0]?.isPrefix).toBe(false);
});

it('does not cut a long text inside an emoji', () => {
  expect(truncateQuery(`${'a'.repeat(199)}🙏`)).toBe('a'.repeat(199));
});

it.each([
  { text: 'g', expected: false },
  { text: ' g ', expected: false },
  { text: 'go', expected: true },
])('returns $expected for "$text" under the two-character minimum', ({ text, expected }) => {
  expect(isSearchableText(text)).toBe(expected);
});
