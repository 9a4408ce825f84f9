import { findNearestWord } from './find-nearest-word';

function findWord(typedWord: string, countsByWord: Record<string, number>, isPrefix = false) {
  const candidates = Object.entries(countsByWord).map(([word, occurrenceCount]) => ({
    word,
    term: word,
    occurrenceCount,
  }));
  return findNearestWord(typedWord, isPrefix, candidates)?.word;
}

it.each([
  ['braed', 'bread'],
  ['sabath', 'sabbath'],
  ['pilot', 'pilate'],
  ['ressurection', 'resurrection'],
])('corrects "%s" to "%s"', (typedWord, expectedWord) => {
  expect(findWord(typedWord, { [expectedWord]: 1, zeal: 100 })).toBe(expectedWord);
});

it('prefers the more frequent of two equally near words', () => {
  expect(findWord('grase', { grave: 5, grace: 200 })).toBe('grace');
});

it('prefers a nearer word to a more frequent one', () => {
  expect(findWord('precius', { previous: 300, precious: 1 })).toBe('precious');
});

it('allows one edit in a word of four letters', () => {
  expect(findWord('lamp', { land: 10 })).toBeUndefined();
});

it('completes a misspelled prefix', () => {
  expect(findWord('sanctifca', { sanctification: 1 }, true)).toBe('sanctification');
});

it('does not complete a finished word', () => {
  expect(findWord('sanctifca', { sanctification: 1 })).toBeUndefined();
});
