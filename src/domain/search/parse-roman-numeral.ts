const NUMERAL_PATTERN = /^c?(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;
const LETTER_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

/** Parses a Roman numeral from 1 to 199 in either case. Returns undefined for any other word. */
export function parseRomanNumeral(word: string): number | undefined {
  const numeral = word.toLowerCase();
  if (numeral === '' || !NUMERAL_PATTERN.test(numeral)) return undefined;
  const values = [...numeral].map((letter) => LETTER_VALUES[letter] ?? 0);
  return values.reduce((total, value, index) => total + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}
