import { normalizeSpelling, splitWords } from './words';

const listWords = (text: string) => splitWords(text).map(({ start, end }) => text.slice(start, end));

describe('splitWords', () => {
  it('excludes punctuation and splits at hyphens', () => {
    expect(listWords('Holy, co-eternal; (one).')).toEqual(['Holy', 'co', 'eternal', 'one']);
  });

  it('keeps an apostrophe only inside a word', () => {
    expect(listWords("‘God’s’ man's apostles’")).toEqual(['God’s', "man's", 'apostles']);
  });

  it('keeps precomposed and combining diacritics inside a word', () => {
    expect(listWords('Aëtius Pi\u0301late')).toEqual(['Aëtius', 'Pi\u0301late']);
  });
});

describe('normalizeSpelling', () => {
  it.each([
    ['Lord’s', 'lords'],
    ["LORD'S", 'lords'],
    ['Pílate', 'pilate'],
    ['Nicæa', 'nicaea'],
    ['dishonoured', 'dishonored'],
    ['Saviour', 'savior'],
    ['judgement', 'judgment'],
    ['fulness', 'fullness'],
    ['fulfil', 'fulfill'],
    ['baptised', 'baptized'],
    ['offences', 'offenses'],
    ['sepulchres', 'sepulchers'],
    ['ingrafted', 'engrafted'],
    ['shewing', 'showing'],
  ])('normalizes "%s" to "%s"', (word, expectedSpelling) => {
    expect(normalizeSpelling(word)).toBe(expectedSpelling);
  });

  it.each(['four', 'your', 'promise', 'baptism', 'induced', 'sinfulness', 'pardoneth', 'thou'])(
    'leaves "%s" unchanged',
    (word) => {
      expect(normalizeSpelling(word)).toBe(word);
    },
  );
});
