import type { TextRange } from '../text/text-range';
import { truncateText } from '../text/truncate-text';
import { findMatches, type Match, type MatchPattern } from './find-matches';

const ELLIPSIS = '…';
/** The most characters that precede the first match, as a share of the snippet's length. */
const LEAD_IN_SHARE = 0.3;

interface Snippet {
  text: string;
  ranges: TextRange[];
}

/** Returns about `maxLength` characters of `body` on one line, around the window that matches most keywords. */
export function createSnippet(body: string, pattern: MatchPattern, maxLength: number): Snippet {
  const matches = findMatches(body, pattern);
  const leadInLength = Math.round(maxLength * LEAD_IN_SHARE);
  const bestMatches = findBestWindow(matches, maxLength - leadInLength);
  const fitsFromStart = (bestMatches.at(-1)?.end ?? 0) <= maxLength;
  const start = fitsFromStart ? 0 : findSnippetStart(body, bestMatches[0]?.start ?? 0, leadInLength);

  const prefix = start > 0 ? ELLIPSIS : '';
  const text = prefix + truncateText(body.slice(start), maxLength);
  const shift = prefix.length - start;
  const textEnd = text.endsWith(ELLIPSIS) ? text.length - ELLIPSIS.length : text.length;
  const ranges = matches
    .filter((match) => match.start >= start && match.start + shift < textEnd)
    .map((match) => ({ start: match.start + shift, end: Math.min(match.end + shift, textEnd) }));
  return { text, ranges };
}

/** Returns the first run of matches, at most `windowLength` long, with the most distinct keywords. */
export function findBestWindow(matches: Match[], windowLength: number): Match[] {
  let best = { matches: matches.slice(0, 1), keywordCount: 0 };
  for (const [index, first] of matches.entries()) {
    let endIndex = index + 1;
    while ((matches[endIndex]?.end ?? Infinity) <= first.start + windowLength) endIndex += 1;
    const windowMatches = matches.slice(index, endIndex);
    const keywordCount = new Set(windowMatches.flatMap((match) => match.keywordIndexes)).size;
    if (keywordCount > best.keywordCount) best = { matches: windowMatches, keywordCount };
  }
  return best.matches;
}

/** Returns the start of the clause, or else of the first word, within `leadInLength` characters before a match. */
function findSnippetStart(body: string, matchStart: number, leadInLength: number): number {
  const leadInStart = Math.max(0, matchStart - leadInLength);
  if (leadInStart === 0) return 0;
  const leadIn = body.slice(leadInStart, matchStart);
  const boundary = /[.;:,?!]\s/.exec(leadIn) ?? /\s/.exec(leadIn);
  return boundary ? leadInStart + boundary.index + boundary[0].length : matchStart;
}
