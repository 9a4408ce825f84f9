import {
  createFilterableText,
  findFilterMatches,
  getMatchingExcerpt,
  matchesFilter,
  parseTextFilter,
} from './text-filter';

it.each([
  ['ROM', true],
  ["grace god's", true],
  ['8:28-39', true],
  ['romans law', false],
  ['.*', false],
  ['(', false],
])('matches the filter "%s": %s', (filterText, expected) => {
  const text = createFilterableText(['Romans 8:28–39', null, 'God’s free grace']);

  expect(matchesFilter(parseTextFilter(filterText), text)).toBe(expected);
});

it.each([
  ['savior', 'our Saviour,'],
  ['saviour', 'our Savior'],
  ['saviou', 'our Saviour'],
  ['lords', 'the Lord’s Supper'],
  ['beze', 'Théodore de Bèze'],
  ['🙏', 'Amen🙏'],
  ['שלום', 'שלום עליכם'],
])('matches "%s" in "%s"', (filterText, text) => {
  expect(matchesFilter(parseTextFilter(filterText), createFilterableText([text]))).toBe(true);
});

it.each(['🙏', 'שלום'])('does not match "%s" in a text without it', (filterText) => {
  expect(matchesFilter(parseTextFilter(filterText), createFilterableText(['Amen 😀 עליכם']))).toBe(false);
});

it('finds the whole of a word in another spelling', () => {
  expect(findFilterMatches(parseTextFilter('savior'), 'our Saviour,')).toEqual([{ start: 4, end: 11 }]);
});

it('finds every match of a word', () => {
  expect(findFilterMatches(parseTextFilter('ab'), 'Ab ab')).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 5 },
  ]);
});

it('starts an excerpt shortly before a match that is deep in the text', () => {
  const excerpt = getMatchingExcerpt(parseTextFilter('grace'), `${'lorem\n'.repeat(200)}grace alone`);

  expect(excerpt).toBe('…lorem lorem lorem lorem grace alone');
});

it('starts an excerpt at the match when no space precedes it', () => {
  expect(getMatchingExcerpt(parseTextFilter('恩典'), `${'我'.repeat(400)}恩典`)).toBe('…恩典');
});
