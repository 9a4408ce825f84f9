import { listMatchRanges, type TextRange } from './text-range';

// Digits, and Latin letters with their diacritics, whether precomposed or combining.
const WORD_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-ɏ\\u0300-\\u036f]';
const APOSTROPHE = "['‘’ʼ`]";
const WORD_PATTERN = new RegExp(`${WORD_CHARACTER}+(?:${APOSTROPHE}${WORD_CHARACTER}+)*`, 'g');
const IGNORED_CHARACTER_PATTERN = new RegExp(`[\\u0300-\\u036f]|${APOSTROPHE}`, 'g');

/** Each rule rewrites a British or older spelling to the modern American one. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/(ard|behavi|col|dol|endeav|fav|ferv|hon|hum|lab|neighb|rig|rum|sav|savi|splend|succ|vig)our/, '$1or'],
  [/(apolog|author|bapt|catech|civil|evangel|organ|real|recogn|scandal|solemn|symbol)is(?=e|ing|ation)/, '$1iz'],
  [/(def|off|pret|lic|recomp)ence/, '$1ense'],
  [/(cent|scept|sepulch|theat)re(?=s?$)/, '$1er'],
  [/(counsel|marvel|travel)l(?=ed|ing|er|or|ous)/, '$1'],
  [/^(fulfil|enrol)(?=s?$|ment)/, '$1l'],
  [/^(ful|wil|skil)(?=ness|ful)/, '$1l'],
  [/^in(?=graft|trust|du(?:e|ing))/, 'en'],
  [/^enquir/, 'inquir'],
  [/dgement/, 'dgment'],
  [/blameabl/, 'blamabl'],
  [/^practis/, 'practic'],
  [/^shew/, 'show'],
  [/^stedfast/, 'steadfast'],
  [/^throughly/, 'thoroughly'],
  [/^afterwards$/, 'afterward'],
  [/^connexion/, 'connection'],
];

/** Few words match any rule, and one test costs far less than all the replacements. */
const ANY_SPELLING_RULE_PATTERN = new RegExp(SPELLING_RULES.map(([pattern]) => pattern.source).join('|'));

export interface NormalizedWord extends TextRange {
  spelling: string;
}

/** Returns the range of each word of `text`. An apostrophe inside a word belongs to it; a hyphen separates words. */
export function splitWords(text: string): TextRange[] {
  return listMatchRanges(text, WORD_PATTERN);
}

/** Replaces each word of `text` and keeps the characters between the words. */
export function replaceWords(text: string, replaceWord: (word: string) => string): string {
  return text.replace(WORD_PATTERN, (word) => replaceWord(word));
}

/** Returns the range of each word of `text` with its normalized spelling. */
export function listNormalizedWords(text: string): NormalizedWord[] {
  return splitWords(text).map((range) => ({
    ...range,
    spelling: normalizeSpelling(text.slice(range.start, range.end)),
  }));
}

/**
 * Returns one form for all spellings of `word`: lower case, without diacritics or apostrophes, and in American
 * spelling. Inflections and archaic words are kept, so "pardoneth" and "pardons" stay different.
 */
export function normalizeSpelling(word: string): string {
  const plainWord = word.toLowerCase().normalize('NFD').replace(IGNORED_CHARACTER_PATTERN, '');
  if (!ANY_SPELLING_RULE_PATTERN.test(plainWord)) return plainWord;
  return SPELLING_RULES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), plainWord);
}

/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}
