import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { splitClauses } from '../../../domain/text/split-clauses';

export interface ClauseReveal {
  revealedText: string;
  /** Whether the latest reveal was of one clause, which should then be scrolled into view. */
  isStepwise: boolean;
  isComplete: boolean;
  revealClause: () => void;
  revealAll: () => void;
}

/** Reveals `answer` from its start, and reads each newly revealed clause to a screen reader. */
export function useClauseReveal(answer: string): ClauseReveal {
  const clauses = useMemo(() => splitClauses(answer), [answer]);
  const [{ revealedCount, isStepwise }, setProgress] = useState({ revealedCount: 0, isStepwise: false });
  const nextClause = clauses[revealedCount];
  return {
    revealedText: answer.slice(0, clauses[revealedCount - 1]?.end ?? 0),
    isStepwise,
    isComplete: !nextClause,
    revealClause() {
      if (!nextClause) return;
      AccessibilityInfo.announceForAccessibility(answer.slice(nextClause.start, nextClause.end));
      setProgress({ revealedCount: revealedCount + 1, isStepwise: true });
    },
    revealAll: () => setProgress({ revealedCount: clauses.length, isStepwise: false }),
  };
}
