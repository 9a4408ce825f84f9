import { splitWords } from '../text/words';
import { abbreviateWords, selectHiddenWords } from './recitation-cues';

it('abbreviates words and keeps punctuation, numerals and paragraphs', () => {
  expect(abbreviateWords('It is God’s world;\n10. I made it.')).toBe('I i G w;\n10. I m i.');
});

it('hides a further quarter of the words at each step', () => {
  const words = splitWords('a b c d e f g h');

  expect([0, 1, 2, 3, 4].map((step) => selectHiddenWords(words, step).length)).toEqual([0, 2, 4, 6, 8]);
});
