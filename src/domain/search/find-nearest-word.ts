import type { VocabularyWord } from './search-index';

export const MIN_CORRECTED_WORD_LENGTH = 4;
export const MAX_EDIT_COUNT = 2;

const LONG_WORD_LENGTH = 8;
const VOWELS = 'aeiouy';
/** The cost of the commonest spelling errors: a wrong, extra or missing vowel, a doubled letter, a transposition. */
const MINOR_EDIT_COST = 0.7;
/** The cost of the letters that a word has beyond a prefix that the user is still typing. */
const COMPLETION_COST = 0.6;
/** How much a word's frequency counts against its distance. It only decides between similar distances. */
const FREQUENCY_WEIGHT = 0.04;

/** Returns the candidate that `typedWord` most likely misspells, if any is close enough for a word of its length. */
export function findNearestWord(
  typedWord: string,
  isPrefix: boolean,
  candidates: VocabularyWord[],
): VocabularyWord | undefined {
  const maxDistance = getMaxDistance(typedWord.length);
  let nearest: { candidate: VocabularyWord; cost: number } | undefined;
  for (const candidate of candidates) {
    const distances = getPrefixDistances(typedWord, candidate.word, maxDistance);
    const wordDistance = distances.at(-1) ?? Infinity;
    const distance = isPrefix ? Math.min(wordDistance, Math.min(...distances) + COMPLETION_COST) : wordDistance;
    const cost = distance - FREQUENCY_WEIGHT * Math.log(1 + candidate.occurrenceCount);
    if (distance <= maxDistance && cost < (nearest?.cost ?? Infinity)) nearest = { candidate, cost };
  }
  return nearest?.candidate;
}

function getMaxDistance(wordLength: number): number {
  if (wordLength <= MIN_CORRECTED_WORD_LENGTH) return 1;
  return wordLength < LONG_WORD_LENGTH ? MAX_EDIT_COUNT * MINOR_EDIT_COST : MAX_EDIT_COUNT + MINOR_EDIT_COST / 2;
}

/**
 * Returns the weighted Damerau-Levenshtein distance from `source` to each prefix of `target`, by prefix length, or
 * no distances once all of them must exceed `maxDistance`.
 */
function getPrefixDistances(source: string, target: string, maxDistance: number): number[] {
  let secondPreviousRow: number[] = [];
  let previousRow = [0];
  for (let column = 1; column <= target.length; column++) previousRow.push(column);

  for (let sourceIndex = 0; sourceIndex < source.length; sourceIndex++) {
    const sourceLetter = source.charAt(sourceIndex);
    const deletionCost = getOmissionCost(source, sourceIndex);
    const row = [sourceIndex + 1];
    for (let targetIndex = 0; targetIndex < target.length; targetIndex++) {
      const targetLetter = target.charAt(targetIndex);
      const isTransposed = sourceLetter === target[targetIndex - 1] && targetLetter === source[sourceIndex - 1];
      row.push(
        Math.min(
          (previousRow[targetIndex] ?? Infinity) + getSubstitutionCost(sourceLetter, targetLetter),
          (previousRow[targetIndex + 1] ?? Infinity) + deletionCost,
          (row[targetIndex] ?? Infinity) + getOmissionCost(target, targetIndex),
          isTransposed ? (secondPreviousRow[targetIndex - 1] ?? Infinity) + MINOR_EDIT_COST : Infinity,
        ),
      );
    }
    if (Math.min(...row) > maxDistance) return [];
    secondPreviousRow = previousRow;
    previousRow = row;
  }
  return previousRow;
}

function getSubstitutionCost(left: string, right: string): number {
  if (left === right) return 0;
  return VOWELS.includes(left) && VOWELS.includes(right) ? MINOR_EDIT_COST : 1;
}

function getOmissionCost(word: string, index: number): number {
  return word[index] === word[index - 1] || VOWELS.includes(word.charAt(index)) ? MINOR_EDIT_COST : 1;
}
