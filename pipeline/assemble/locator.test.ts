import { formatLocatorLabels, formatSizeLabel } from './locator';

it.each([
  { locator: '33', units: ['Question'], labelPrefix: 'Q.', label: 'Q. 33', longLabel: 'Question 33' },
  { locator: '11.1', units: ['Chapter', 'Paragraph'], label: '11.1', longLabel: 'Chapter 11 · Paragraph 1' },
  { locator: '3-4.r2', units: ['Head', 'Article'], label: '3/4.R2', longLabel: 'Heads 3/4 · Rejection 2' },
  { locator: '1-28', units: ['Verse'], label: '1–28', longLabel: 'Verses 1–28' },
  { locator: 'preface', units: ['Chapter'], labelPrefix: 'Ch.', label: 'Preface', longLabel: 'Preface' },
  { locator: '1', units: [], label: '', longLabel: '' },
])('labels $locator as "$longLabel"', ({ locator, units, labelPrefix, label, longLabel }) => {
  expect(formatLocatorLabels(locator, { units, labelPrefix })).toMatchObject({ label, longLabel });
});

it('counts joint heads separately', () => {
  expect(formatSizeLabel(['1.1', '2.1', '3-4.1', 'conclusion'], { units: ['Head', 'Article'] })).toBe('4 heads');
});
