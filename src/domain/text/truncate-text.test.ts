import { truncateText } from './truncate-text';

it('keeps text that fits', () => {
  expect(truncateText('one two', 7)).toBe('one two');
});

it('cuts at a word boundary and drops the punctuation there', () => {
  expect(truncateText('one two, three', 11)).toBe('one two…');
});
