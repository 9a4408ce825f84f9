import { useState } from 'react';

import { shuffle } from '../../../domain/collections/shuffle';
import type { Passage } from '../../../domain/library/passage';
import { useServices } from '../../../services/services-context';

/** The state of a round. It outlives the exercises, so a change of mode keeps typed text and wrong attempts. */
export function usePracticeRound(passages: Passage[], isShuffled: boolean) {
  const { randomSource, haptics } = useServices();
  const orderPassages = (items: Passage[]) => (isShuffled ? shuffle(items, randomSource.getFraction) : items);
  const [queue, setQueue] = useState(() => orderPassages(passages));
  /** Whether each finished question of `queue` was recited correctly. */
  const [results, setResults] = useState<boolean[]>([]);
  const [typedAnswers, setTypedAnswers] = useState<Record<string, string>>({});
  /** The passages with a wrong typed attempt. They count as missed whatever follows. */
  const [missedIds, setMissedIds] = useState<string[]>([]);

  return {
    passage: queue[results.length],
    progress: { finishedCount: results.length, totalCount: queue.length },
    missedPassages: queue.filter((_, index) => results[index] === false),
    typedAnswers,
    setTypedAnswer: (passageId: string, text: string) => setTypedAnswers({ ...typedAnswers, [passageId]: text }),
    recordMiss: (passageId: string) => setMissedIds([...missedIds, passageId]),
    finishQuestion(passageId: string, isCorrect: boolean) {
      haptics.playLightImpact();
      setResults([...results, isCorrect && !missedIds.includes(passageId)]);
    },
    undoLastResult: () => setResults(results.slice(0, -1)),
    startRound(roundPassages: Passage[]) {
      setQueue(orderPassages(roundPassages));
      setResults([]);
      setTypedAnswers({});
      setMissedIds([]);
    },
  };
}
