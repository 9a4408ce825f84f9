import { diffArrays } from 'diff';

import type { TextRange } from '../text/text-range';
import { listNormalizedWords, type NormalizedWord } from '../text/words';

/** More than twice the longest answer. */
export const MAX_TYPED_ANSWER_LENGTH = 4_000;

export interface AnswerCheck {
  /** The words of the answer that were left out or replaced. */
  missedRanges: TextRange[];
  /** The typed words that are not in the answer at their position. */
  extraRanges: TextRange[];
  wordCount: number;
  isPerfect: boolean;
}

/** Aligns the two texts word by word. Case, punctuation, numerals, spelling variants and compounding are ignored. */
export function checkTypedAnswer(answer: string, typedAnswer: string): AnswerCheck {
  const [answerWords, typedWords] = [listWordsWithoutNumerals(answer), listWordsWithoutNumerals(typedAnswer)];
  const vocabulary = new Set([...answerWords, ...typedWords].map((word) => word.spelling));
  const expectedWords = joinCompounds(answerWords, vocabulary);
  const changes = diffArrays(expectedWords, joinCompounds(typedWords, vocabulary), {
    comparator: (left, right) => left.spelling === right.spelling,
  });
  const missedRanges = changes.flatMap((change) => (change.removed ? change.value : []));
  const extraRanges = changes.flatMap((change) => (change.added ? change.value : []));
  return {
    missedRanges,
    extraRanges,
    wordCount: expectedWords.length,
    isPerfect: missedRanges.length === 0 && extraRanges.length === 0,
  };
}

function listWordsWithoutNumerals(text: string): NormalizedWord[] {
  return listNormalizedWords(text).filter((word) => !/^\d+$/.test(word.spelling));
}

/** Joins two adjacent words where `vocabulary` has them as one: "for ever" and "forever". */
function joinCompounds(words: NormalizedWord[], vocabulary: Set<string>): NormalizedWord[] {
  const joinedWords: NormalizedWord[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord && vocabulary.has(previousWord.spelling + word.spelling)) {
      previousWord.spelling += word.spelling;
      previousWord.end = word.end;
    } else {
      joinedWords.push({ ...word });
    }
  }
  return joinedWords;
}
