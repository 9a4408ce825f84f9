import { listTerms, tokenizeText } from './tokenize-text';

it.each([
  ['pardons', 'pardoneth'],
  ['makes', 'maketh'],
  ['sits', 'sitteth'],
  ['dies', 'dieth'],
  ['uses', 'useth'],
  ['justification', 'justifieth'],
  ['does', 'doth'],
  ['you', 'thou'],
  ['your', 'thy'],
  ['savior', 'Saviour'],
  ['forever', 'for ever'],
  ['coeternal', 'co-eternal'],
  ['Holy Spirit', 'Holy Ghost'],
  ['church', 'Kirk'],
  ['lords', 'Lord’s'],
  ["Lord's", 'Lord’s'],
  ['Pílate', 'PILATE'],
  ['3rd', 'third'],
])('gives "%s" the terms of "%s"', (typedText, documentText) => {
  expect(listTerms(typedText)).toEqual(listTerms(documentText));
});

it.each([
  ['providence', 'provide'],
  ['holiness', 'holy'],
  ['faithful', 'faith'],
  ['use', 'us'],
  ['teeth', 'tee'],
])('gives "%s" a different term from "%s"', (left, right) => {
  expect(listTerms(left)).not.toEqual(listTerms(right));
});

it('gives a joined word the range of both its words', () => {
  expect(tokenizeText('live for ever').at(-1)).toMatchObject({ word: 'forever', start: 5, end: 13 });
});

it('does not join words across punctuation', () => {
  expect(tokenizeText('for, ever')).toHaveLength(2);
});
