import { stemmer } from 'stemmer';

import type { TextRange } from '../text/text-range';
import { normalizeSpelling, splitWords } from '../text/words';
import { BASE_WORDS, JOINED_WORDS, STOP_WORDS, UNSTEMMED_WORDS } from './word-forms';

interface StemmedWord {
  /** The word in its normalized spelling: "pardoneth". */
  word: string;
  /** The key that all forms of the word share in the index: "pardon". */
  term: string;
}

export type Token = TextRange & StemmedWord;

/** Highlighting tokenizes every visible passage at each keystroke, and most of its words repeat. */
const stemmedWordCache = new Map<string, StemmedWord>();

/** The one normalization of text, for the index, the query and the highlights. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { start, end } of splitWords(text)) {
    const { word, term } = getStemmedWord(text.slice(start, end));
    const previousToken = tokens.at(-1);
    const joinedWord = previousToken?.end === start - 1 && JOINED_WORDS.get(`${previousToken.word} ${word}`);
    if (joinedWord) {
      Object.assign(previousToken, getStemmedWord(joinedWord), { end });
    } else if (term !== '') {
      tokens.push({ start, end, word, term });
    }
  }
  return tokens;
}

export function listTerms(text: string): string[] {
  return tokenizeText(text).map((token) => token.term);
}

export function isStopTerm(term: string): boolean {
  return STOP_WORDS.has(term);
}

/** Whether `word` is its own stem or has a grammatical ending, as opposed to a derivation such as "-ance". */
export function isInflectedWord(word: string): boolean {
  return stemWord(word) === word || /(?:s|e[dr]|eth|ing|ly|ify|ize|ate)$/.test(word);
}

function getStemmedWord(writtenWord: string): StemmedWord {
  const cachedWord = stemmedWordCache.get(writtenWord);
  if (cachedWord) return cachedWord;
  const word = normalizeSpelling(writtenWord);
  const stemmedWord = { word, term: stemWord(BASE_WORDS.get(word) ?? word) };
  stemmedWordCache.set(writtenWord, stemmedWord);
  return stemmedWord;
}

function stemWord(word: string): string {
  if (STOP_WORDS.has(word) || UNSTEMMED_WORDS.has(word)) return word;
  // The Porter stemmer does not know "-eth", but restores the same stem from "-ed": "maketh", "sitteth".
  const stem = stemmer(word.replace(/^(.{2,}[^e])eth$|^(us|ow)eth$/, '$1$2ed'));
  // It also leaves "justifi" of "justify" but "justif" of "justification".
  const term = stem.replace(/ifi$/, 'if');
  // "Use" must not become the stop word "us".
  return STOP_WORDS.has(term) ? `${term}e` : term;
}
