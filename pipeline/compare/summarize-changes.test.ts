import { summarizeChanges } from './summarize-changes';

const BOTH_SIDES = { base: true, revision: true };

it('measures the changed words against the words of both texts', () => {
  const summary = summarizeChanges(
    [
      { op: 'eq', text: 'one two three ' },
      { op: 'del', text: 'four' },
      { op: 'ins', text: 'five' },
    ],
    BOTH_SIDES,
  );

  expect(summary).toEqual({ status: 'revised', changedFraction: 2 / 8 });
});

it('classifies a text as rewritten when half of the words changed', () => {
  const summary = summarizeChanges(
    [
      { op: 'eq', text: 'one ' },
      { op: 'ins', text: 'two three' },
    ],
    BOTH_SIDES,
  );

  expect(summary.status).toBe('rewritten');
});
