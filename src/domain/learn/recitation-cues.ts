import { splitClauses } from '../text/split-clauses';
import { splitRange, type TextRange } from '../text/text-range';
import { splitWords } from '../text/words';

/** The number of steps in which every word of an answer is hidden. */
export const HIDING_STEP_COUNT = 4;

/** Returns the offset at which the first `clauseCount` clauses of `answer` end. */
export function getClausesEnd(answer: string, clauseCount: number): number {
  return splitClauses(answer).slice(0, clauseCount).at(-1)?.end ?? 0;
}

/** Shortens each word to its first letter. Punctuation and numerals stay. */
export function abbreviateWords(text: string): string {
  const wordTails = splitWords(text)
    .filter(({ start }) => !/\d/.test(text.charAt(start)))
    .map(({ start, end }) => ({ start: start + 1, end }));
  const tailStarts = new Set(wordTails.filter(({ start, end }) => start < end).map(({ start }) => start));
  return splitRange(
    { start: 0, end: text.length },
    wordTails.flatMap(({ start, end }) => [start, end]),
  )
    .filter(({ start }) => !tailStarts.has(start))
    .map(({ start, end }) => text.slice(start, end))
    .join('');
}

/** Returns the words that are hidden after `step` of `HIDING_STEP_COUNT` steps. A hidden word stays hidden. */
export function selectHiddenWords(shuffledWords: TextRange[], step: number): TextRange[] {
  return shuffledWords.slice(0, Math.ceil((shuffledWords.length * step) / HIDING_STEP_COUNT));
}
