export const PRACTICE_MODES = ['clauses', 'letters', 'blanks', 'typing'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

/** Inclusive bounds on `Passage.sequence`. */
interface QuestionRange {
  firstSequence: number;
  lastSequence: number;
}

export interface PracticeOptions extends QuestionRange {
  documentId: string;
  mode: PracticeMode;
  isShuffled: boolean;
  isLargeType: boolean;
}

/** The chosen questions of one catechism. `scope` and `sectionNumber` apply to a catechism with a weekly cycle. */
export interface PracticeSelection extends QuestionRange {
  scope: 'thisWeek' | 'section' | 'range';
  sectionNumber: number;
}

/** By document id. */
export type PracticeSelections = Record<string, PracticeSelection>;

/** The choices on the setup screen. */
export type PracticeSetup = PracticeOptions & PracticeSelection;

/** Returns `selections` with the selection of `setup` as the entry for its catechism. */
export function mergeSelection(selections: PracticeSelections, setup: PracticeSetup): PracticeSelections {
  const { documentId, scope, sectionNumber, firstSequence, lastSequence } = setup;
  return { ...selections, [documentId]: { scope, sectionNumber, firstSequence, lastSequence } };
}

/** Sets one bound of `range` to `sequence`, and moves the other bound with it if they would cross. */
export function moveRangeBound(range: QuestionRange, bound: keyof QuestionRange, sequence: number): QuestionRange {
  return bound === 'firstSequence'
    ? { firstSequence: sequence, lastSequence: Math.max(sequence, range.lastSequence) }
    : { firstSequence: Math.min(sequence, range.firstSequence), lastSequence: sequence };
}
