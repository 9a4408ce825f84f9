import { splitRange } from '../../src/domain/text/text-range';
import { normalizeSpelling, splitWords } from '../../src/domain/text/words';

/** One word with the punctuation around it and the whitespace after it. */
export interface Token {
  text: string;
  /** Equal for two tokens that differ only in spelling, case or punctuation. */
  key: string;
}

/** One edition numbers the books of the Bible "1 Kings" and another "I Kings". */
const DIGITS_BY_ROMAN_NUMERAL = new Map([
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
]);

/** Splits `text` into tokens that concatenate to it. Opening punctuation belongs to the word after it. */
export function splitTokens(text: string): Token[] {
  if (text === '') return [];
  const tokenOffsets = splitWords(text).map(({ start }) => text.slice(0, start).replace(/[([“‘]+$/, '').length);
  return splitRange({ start: 0, end: text.length }, tokenOffsets.slice(1)).map(({ start, end }) =>
    createToken(text.slice(start, end)),
  );
}

/** Joins each two adjacent `tokens` that `otherTokens` spell only as one word: "for ever" and "forever". */
export function joinOpenCompounds(tokens: Token[], otherTokens: Token[]): Token[] {
  const otherKeys = otherTokens.map((token) => token.key);
  const isOpenInOtherText = (first: Token, second: Token) =>
    otherKeys.some((key, index) => key === first.key && otherKeys[index + 1] === second.key);

  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const previousToken = joinedTokens.at(-1);
    const compound = previousToken && createToken(previousToken.text + token.text);
    if (compound && otherKeys.includes(compound.key) && !isOpenInOtherText(previousToken, token)) {
      joinedTokens.splice(-1, 1, compound);
    } else {
      joinedTokens.push(token);
    }
  }
  return joinedTokens;
}

function createToken(text: string): Token {
  const words = splitWords(text).map(({ start, end }) => text.slice(start, end));
  const spelling = normalizeSpelling(words.join(''));
  return { text, key: DIGITS_BY_ROMAN_NUMERAL.get(spelling) ?? spelling };
}
