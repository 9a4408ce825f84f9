import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { splitClauses } from '../../../domain/text/split-clauses';

export interface ClauseReveal {
  revealedText: string;
  /** Some clauses are revealed, and some are not. */
  isPartial: boolean;
  isComplete: boolean;
  revealClause: () => void;
  revealAll: () => void;
}

/** Reveals `answer` from its start, and reads each newly revealed clause to a screen reader. */
export function useClauseReveal(answer: string): ClauseReveal {
  const clauses = useMemo(() => splitClauses(answer), [answer]);
  const [revealedCount, setRevealedCount] = useState(0);
  const nextClause = clauses[revealedCount];
  return {
    revealedText: answer.slice(0, clauses[revealedCount - 1]?.end ?? 0),
    isPartial: revealedCount > 0 && nextClause !== undefined,
    isComplete: !nextClause,
    revealClause() {
      if (!nextClause) return;
      AccessibilityInfo.announceForAccessibility(answer.slice(nextClause.start, nextClause.end));
      setRevealedCount(revealedCount + 1);
    },
    revealAll: () => setRevealedCount(clauses.length),
  };
}
