import type { Passage, PassageField } from '../library/passage';
import { splitClauses } from '../text/split-clauses';
import { containsRange, type TextRange } from '../text/text-range';

/** The silence between a question and its answer, in which the player mutes for the answer delay. */
export const SILENCE_BEFORE_ANSWER_MS = 900;
/** The silence that ends a track, in which the player seeks or stops before the next question is heard. */
export const SILENCE_AFTER_ANSWER_MS = 1_200;

/** One question's part of its catechism's audio file. Tracks are contiguous, and offsets count from `startMs`. */
export interface AudioTrack {
  passageId: string;
  startMs: number;
  durationMs: number;
  answerOffsetMs: number;
  /** The start of each clause that `listSpokenClauses` returns. */
  clauseOffsetsMs: number[];
}

/** A range of the question or of the answer. */
export interface FieldRange extends TextRange {
  field: PassageField;
}

/** Returns the clauses of the question, then those of the answer. */
export function listSpokenClauses({ title, body }: Pick<Passage, 'title' | 'body'>): FieldRange[] {
  const splitField = (field: PassageField, text: string) => splitClauses(text).map((range) => ({ ...range, field }));
  return [...splitField('title', title ?? ''), ...splitField('body', body)];
}

export function containsClause(paragraph: FieldRange, clause: FieldRange): boolean {
  return paragraph.field === clause.field && containsRange(paragraph, clause);
}

/** Returns the index of the clause that is spoken at `offsetMs`, or -1 before the first. */
export function findClauseIndex(track: AudioTrack, offsetMs: number): number {
  return track.clauseOffsetsMs.filter((clauseOffsetMs) => clauseOffsetMs <= offsetMs).length - 1;
}
