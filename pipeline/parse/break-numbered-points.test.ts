import { breakNumberedPoints } from './break-numbered-points';

it('starts a paragraph at each point of a run-in list', () => {
  expect(breakNumberedPoints('Two rules: 1. Read well. 2. Pray often.')).toBe(
    'Two rules:\n1. Read well.\n2. Pray often.',
  );
});

it('does not break at verse numbers that end sentences', () => {
  const text = 'See Rom. v. 1. And Gal. ii. 16. So it stands.';

  expect(breakNumberedPoints(text)).toBe(text);
});
