import { findMatches, getMatchingExcerpt, matchesFilter, parseTextFilter } from './text-filter';

it.each([
  ['ROM', true],
  ["grace god's", true],
  ['8:28-39', true],
  ['romans law', false],
  ['.*', false],
  ['(', false],
])('matches the filter "%s": %s', (filterText, expected) => {
  expect(matchesFilter(parseTextFilter(filterText), ['Romans 8:28–39', null, 'God’s free grace'])).toBe(expected);
});

it('finds every match of a word', () => {
  expect(findMatches(parseTextFilter('ab'), 'Ab ab')).toEqual([
    { start: 0, end: 2 },
    { start: 3, end: 5 },
  ]);
});

it('starts an excerpt shortly before a match that is deep in the text', () => {
  const excerpt = getMatchingExcerpt(parseTextFilter('grace'), `${'lorem\n'.repeat(200)}grace alone`);

  expect(excerpt).toBe('…lorem lorem lorem lorem grace alone');
});
