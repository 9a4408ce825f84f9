import fc from 'fast-check';

import { type ComparisonSide, selectSideSegments } from '../../src/domain/compare/diff-segment';
import { diffTexts } from './diff-texts';

/** Returns the diff in the notation of `git diff --word-diff`. */
function formatDiff(baseText: string, revisionText: string): string {
  const formatters = {
    eq: (words: string) => words,
    del: (words: string) => `[-${words}-]`,
    ins: (words: string) => `{+${words}+}`,
  };
  return diffTexts(baseText, revisionText)
    .map(({ op, text }) => formatters[op](text.trim()))
    .join(' ');
}

it.each([
  { kind: 'spelling', base: 'We honor the judgment', revision: 'We honour the judgement' },
  { kind: 'case', base: 'the holy Church', revision: 'the Holy church' },
  { kind: 'punctuation', base: 'grace, mercy; (and peace).', revision: 'grace mercy, and peace!' },
  { kind: 'an apostrophe', base: 'each other’s gifts', revision: 'each others gifts' },
  { kind: 'a hyphen', base: 'the self-same body', revision: 'the selfsame body' },
  { kind: 'an open compound', base: 'he reigns forever', revision: 'he reigns for ever' },
  { kind: 'a Roman numeral', base: '1 Kings, 2 Kings', revision: 'I Kings, II Kings' },
  { kind: 'a paragraph break', base: 'He spoke. We heard.', revision: 'He spoke.\nWe heard.' },
])('finds no change in $kind alone', ({ base, revision }) => {
  expect(diffTexts(base, revision)).toEqual([{ op: 'eq', text: revision, baseText: base }]);
});

it('treats an inflection as a change', () => {
  expect(formatDiff('for former sins', 'for former sin')).toBe('for former [-sins-] {+sin+}');
});

it('keeps an opening parenthesis with the inserted words', () => {
  expect(formatDiff('the church stands', 'the church (so called) stands')).toBe('the church {+(so called)+} stands');
});

it('does not split a rewritten phrase at its function words', () => {
  const diff = formatDiff('We trust the mercy of the king today', 'We trust a promise of the shepherd today');

  expect(diff).toBe('We trust [-the mercy of the king-] {+a promise of the shepherd+} today');
});

it('does not split a rewritten sentence at one shared word', () => {
  const diff = formatDiff('Kings must guard worship with their swords', 'Elders gladly lead worship by good example');

  expect(diff).toBe('[-Kings must guard worship with their swords-] {+Elders gladly lead worship by good example+}');
});

it('keeps a shared phrase between two long changes', () => {
  const diff = formatDiff(
    'One two three four five six seven eight throughout the world nine ten eleven twelve red green blue gold',
    'Ash elm oak fir yew pine beech lime throughout the world cat dog hen fox owl bee ant elk',
  );

  expect(diff).toContain('+} throughout the world [-');
});

it('keeps a shared word between two one-word changes', () => {
  expect(formatDiff('great Creator reigns', 'good Creator rules')).toBe(
    '[-great-] {+good+} Creator [-reigns-] {+rules+}',
  );
});

it('does not mark the words between two insertions as deleted', () => {
  expect(formatDiff('faith and love', 'faith alone and true love')).toBe('faith {+alone+} and {+true+} love');
});

it('joins two insertions when the word between them also follows them', () => {
  const diff = formatDiff('we trust in Christ', 'we trust wholly in God and in Christ');

  expect(diff).toBe('we trust {+wholly in God and+} in Christ');
});

it('does not leave a lone article between two deletions', () => {
  expect(formatDiff('and of the church and for peace', 'and the peace')).toBe(
    'and [-of the church and for-] {+the+} peace',
  );
});

it('ends an insertion at the end of a clause where it can', () => {
  expect(formatDiff('faith, and love', 'faith, and hope, and love')).toBe('faith, {+and hope,+} and love');
});

it('returns one insertion when the base is empty', () => {
  expect(diffTexts('', 'All is new.')).toEqual([{ op: 'ins', text: 'All is new.' }]);
});

it('reproduces both texts exactly, for any two texts', () => {
  const words = ['the', 'The', 'of', 'and,', 'grace;', '(faith)', 'for', 'ever', 'forever', 'self-same', 'end.\n', '—'];
  const textArbitrary = fc.array(fc.constantFrom(...words), { maxLength: 30 }).map((list) => list.join(' '));

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (base, revision) => {
      const diff = diffTexts(base, revision);
      const joinSide = (side: ComparisonSide) =>
        selectSideSegments(diff, side).reduce((sum, { text }) => sum + text, '');

      expect({ base: joinSide('base'), revision: joinSide('revision') }).toEqual({ base, revision });
    }),
    { numRuns: 1_000, seed: 1 },
  );
});
