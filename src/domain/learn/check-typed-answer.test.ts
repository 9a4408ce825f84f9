import type { TextRange } from '../text/text-range';
import { checkTypedAnswer } from './check-typed-answer';

const sliceRanges = (text: string, ranges: TextRange[]) => ranges.map(({ start, end }) => text.slice(start, end));

it.each([
  { difference: 'case and punctuation', answer: 'God’s word, and no other.', typed: 'gods WORD and no other' },
  { difference: 'spelling variants', answer: 'Honour the Saviour', typed: 'honor the savior' },
  { difference: 'a compound typed as one word', answer: 'keeps for ever', typed: 'keeps forever' },
  { difference: 'a compound typed as two words', answer: 'keeps forever', typed: 'keeps for ever' },
  { difference: 'hyphens', answer: 'his maid-servant', typed: 'his maidservant' },
  { difference: 'list numerals', answer: '1. To read.\n2. To pray.', typed: 'to read to pray' },
])('ignores $difference', ({ answer, typed }) => {
  expect(checkTypedAnswer(answer, typed).isPerfect).toBe(true);
});

it('marks only the omitted word, not those after it', () => {
  const answer = 'God freely forgives the guilty';

  expect(sliceRanges(answer, checkTypedAnswer(answer, 'God forgives the guilty').missedRanges)).toEqual(['freely']);
});

it('marks a replaced word in both texts', () => {
  const [answer, typed] = ['He pardoneth the guilty', 'He pardons the guilty'];

  const { missedRanges, extraRanges } = checkTypedAnswer(answer, typed);

  expect([sliceRanges(answer, missedRanges), sliceRanges(typed, extraRanges)]).toEqual([['pardoneth'], ['pardons']]);
});

it('accepts a compound next to a missed word', () => {
  const answer = 'keeps them for ever';

  expect(sliceRanges(answer, checkTypedAnswer(answer, 'keeps forever').missedRanges)).toEqual(['them']);
});

it.each([
  { fault: 'an extra word', typed: 'in thought and in word' },
  { fault: 'words out of order', typed: 'in word in thought' },
  { fault: 'no words', typed: ' … ' },
])('is not perfect with $fault', ({ typed }) => {
  expect(checkTypedAnswer('in thought, in word', typed).isPerfect).toBe(false);
});
