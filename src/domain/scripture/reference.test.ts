import {
  formatReference,
  formatReferenceId,
  formatShortReference,
  parseOsisReference,
  parseReferenceId,
} from './reference';

describe('parseReferenceId', () => {
  it.each(['ROM.8.28', 'ROM.8.28-ROM.8.30', 'MAT.9.35-MAT.10.1', 'PSA.23', 'HEB.8-HEB.10'])('round-trips %s', (id) => {
    expect(formatReferenceId(parseReferenceId(id)!)).toBe(id);
  });

  it.each(['', 'ROM', 'XYZ.1.1', 'ROM.0.1', 'ROM.8.30-ROM.8.28', 'ROM.8-ROM.9.1', 'ROM.8.28-GAL.1.1', 'ROM.8.1000'])(
    'rejects "%s"',
    (id) => {
      expect(parseReferenceId(id)).toBeUndefined();
    },
  );
});

it('converts OSIS book codes to USFM', () => {
  expect(formatReferenceId(parseOsisReference('1Cor.10.31')!)).toBe('1CO.10.31');
});

it.each([
  ['ROM.8.28-ROM.8.30', 'Romans 8:28–30'],
  ['MAT.9.35-MAT.10.1', 'Matthew 9:35–10:1'],
  ['PSA.23', 'Psalm 23'],
  ['PSA.1-PSA.2', 'Psalms 1–2'],
  ['JUD.1.6', 'Jude 6'],
  ['JUD.1', 'Jude'],
])('formats %s as "%s"', (id, expected) => {
  expect(formatReference(parseReferenceId(id)!)).toBe(expected);
});

it('puts a space after the number of an abbreviated book', () => {
  expect(formatShortReference(parseReferenceId('2CO.5.19')!)).toBe('2 Cor 5:19');
});
