import type { TextRange } from '../text/text-range';
import { replaceWords } from '../text/words';

/** The number of steps in which every word of an answer is hidden. */
export const HIDING_STEP_COUNT = 4;

/** Shortens each word to its first letter. Punctuation and numerals stay. */
export function abbreviateWords(text: string): string {
  return replaceWords(text, (word) => (/^\d/.test(word) ? word : word.charAt(0)));
}

/** Returns the words that are hidden after `step` of `HIDING_STEP_COUNT` steps. A hidden word stays hidden. */
export function selectHiddenWords(shuffledWords: TextRange[], step: number): TextRange[] {
  return shuffledWords.slice(0, Math.ceil((shuffledWords.length * step) / HIDING_STEP_COUNT));
}
