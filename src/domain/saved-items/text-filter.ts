import type { TextRange } from '../text/text-range';

const MAX_EXCERPT_LENGTH = 320;
const MAX_LEAD_LENGTH = 40;

/** One pattern for each word of the filter text. Empty when nothing is filtered. */
export type TextFilter = RegExp[];

/** Matching ignores case, and treats the typographic apostrophe and dash as their keyboard forms. */
export function parseTextFilter(filterText: string): TextFilter {
  return (filterText.match(/\S+/g) ?? []).map((word) => {
    const source = word
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/['’]/g, "['’]")
      .replace(/[-–]/g, '[-–]');
    return new RegExp(source, 'gi');
  });
}

export function matchesFilter(filter: TextFilter, texts: (string | null | undefined)[]): boolean {
  return filter.every((pattern) => texts.some((text) => text && text.search(pattern) !== -1));
}

export function findMatches(filter: TextFilter, text: string): TextRange[] {
  return filter
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** Returns a part of `text` on one line, which starts shortly before the first match, or at the start without one. */
export function getMatchingExcerpt(filter: TextFilter, text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchOffset = filter.map((pattern) => line.search(pattern)).find((offset) => offset !== -1) ?? 0;
  const start = matchOffset <= MAX_LEAD_LENGTH ? 0 : line.lastIndexOf(' ', matchOffset - MAX_LEAD_LENGTH / 2) + 1;
  return (start > 0 ? '…' : '') + line.slice(start, start + MAX_EXCERPT_LENGTH);
}
