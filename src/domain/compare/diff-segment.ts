/**
 * A run of whole words with their punctuation and trailing whitespace. The `eq` and `ins` segments of a diff
 * concatenate to the revision, and the `eq` and `del` segments to the base.
 */
export interface DiffSegment {
  op: 'eq' | 'ins' | 'del';
  text: string;
  /** The base's form of an `eq` segment, when it differs in spelling, case or punctuation. */
  baseText?: string;
}

/** The base is the earlier document, and the revision the one that was made from it. */
export const COMPARISON_SIDES = ['base', 'revision'] as const;
export type ComparisonSide = (typeof COMPARISON_SIDES)[number];

/** Returns the segments that make up the text of `side`, in that document's own spelling. */
export function selectSideSegments(diff: DiffSegment[], side: ComparisonSide): DiffSegment[] {
  if (side === 'revision') return diff.filter(({ op }) => op !== 'del').map(({ op, text }) => ({ op, text }));
  return diff.filter(({ op }) => op !== 'ins').map(({ op, text, baseText }) => ({ op, text: baseText ?? text }));
}

/** Returns `diff` as text for a screen reader, with the start and the end of each change announced. */
export function formatSpokenDiff(diff: DiffSegment[]): string {
  return diff
    .map(({ op, text }) => {
      if (op === 'eq') return text.trim();
      const changeName = op === 'ins' ? 'added' : 'removed';
      return `(${changeName}: ${text.trim()}, end ${changeName})`;
    })
    .join(' ');
}
