import type { ChangeSummary } from '../../src/domain/compare/comparison';
import type { ComparisonSide, DiffSegment } from '../../src/domain/compare/diff-segment';
import { splitTokens } from './split-tokens';

const MIN_REWRITTEN_FRACTION = 0.5;

/** Classifies the diff of a paragraph or of a chapter. `hasSide` says which documents have it. */
export function summarizeChanges(diff: DiffSegment[], hasSide: Record<ComparisonSide, boolean>): ChangeSummary {
  if (!hasSide.base) return { status: 'added', changedFraction: 1 };
  if (!hasSide.revision) return { status: 'omitted', changedFraction: 1 };

  const changedWordCount = countWords(diff.filter(({ op }) => op !== 'eq'));
  if (changedWordCount === 0) return { status: 'unchanged', changedFraction: 0 };

  // An unchanged word stands in both texts.
  const unchangedWordCount = 2 * countWords(diff.filter(({ op }) => op === 'eq'));
  const changedFraction = changedWordCount / (changedWordCount + unchangedWordCount);
  return { status: changedFraction >= MIN_REWRITTEN_FRACTION ? 'rewritten' : 'revised', changedFraction };
}

function countWords(segments: DiffSegment[]): number {
  return segments.flatMap((segment) => splitTokens(segment.text)).length;
}
