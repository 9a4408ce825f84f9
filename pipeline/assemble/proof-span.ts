import type { TextRange } from '../../src/domain/text/text-range';
import { truncateText } from '../../src/domain/text/truncate-text';

/** The end of an inline citation: "Romans 3:19,", "(Acts ii. 38).", "(Luke xxi.)" or "the 6th chapter of John." */
const INLINE_CITATION_END_PATTERN = /(\d|\b[ivxlc]+\.(?=[),])|\d(th|d) (Psalm|chapter of \w+))[)\].,;:”’]*$/;
/** The space before a new sentence. "St. Paul" and a trailing citation such as "John 3:16." start none. */
const SENTENCE_BREAK_PATTERN = /(?<=(?<!\bSt)[.?!][”’)]*) (?=[“‘]?[A-Z])(?!\w+\.? \d[\d:, –]*[.;])|\n/g;
const MAX_EXCERPT_LENGTH = 220;
const MAX_EXCERPT_LENGTH_BEFORE_MARKER = 180;

/**
 * Returns the words that the marker at `markerOffset` supports: the enclosing sentence when the marker follows an
 * inline citation, and otherwise the text since the previous marker or the start of the paragraph.
 */
export function getProofSpan(text: string, markerOffset: number, previousMarkerOffset: number): TextRange {
  const precedingText = text.slice(0, markerOffset);
  if (INLINE_CITATION_END_PATTERN.test(precedingText)) return getEnclosingSentence(text, markerOffset);

  const start = Math.max(previousMarkerOffset, precedingText.lastIndexOf('\n') + 1);
  const leadingPunctuationLength = /^[\s,;:.)—]*/.exec(precedingText.slice(start))?.[0].length ?? 0;
  return { start: start + leadingPunctuationLength, end: markerOffset };
}

function getEnclosingSentence(text: string, offset: number): TextRange {
  const breakOffsets = [...text.matchAll(SENTENCE_BREAK_PATTERN)].map((match) => match.index);
  return {
    start: (breakOffsets.findLast((breakOffset) => breakOffset < offset) ?? -1) + 1,
    end: breakOffsets.find((breakOffset) => breakOffset >= offset) ?? text.length,
  };
}

/** Returns the part of `proofSpan` nearest its marker, with a leading ellipsis when it starts mid-sentence. */
export function formatProofSpanExcerpt(text: string, proofSpan: TextRange, markerOffset: number): string {
  const earliestStart = markerOffset - MAX_EXCERPT_LENGTH_BEFORE_MARKER;
  const isLong = proofSpan.end - proofSpan.start > MAX_EXCERPT_LENGTH && earliestStart > proofSpan.start;
  const start = isLong ? text.indexOf(' ', earliestStart) + 1 : proofSpan.start;
  const startsSentence = getEnclosingSentence(text, start + 1).start === start;
  const excerpt = truncateText(text.slice(start, proofSpan.end), MAX_EXCERPT_LENGTH).replace(/[,;:]$/, '');
  return startsSentence ? excerpt : `…${excerpt}`;
}
