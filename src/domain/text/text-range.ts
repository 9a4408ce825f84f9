/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export function containsOffset({ start, end }: TextRange, offset: number): boolean {
  return start <= offset && offset < end;
}

export function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Cuts `range` at each of `offsets` that lies inside it. */
export function splitRange(range: TextRange, offsets: number[]): TextRange[] {
  const innerOffsets = offsets.filter((offset) => range.start < offset && offset < range.end);
  const ends = [...new Set(innerOffsets)].sort((left, right) => left - right).concat(range.end);
  return ends.map((end, index) => ({ start: ends[index - 1] ?? range.start, end }));
}

/** Cuts `range` at the bounds of `markedRanges`, and says which segments lie inside one of them. */
export function splitMarkedRanges(range: TextRange, markedRanges: TextRange[]): (TextRange & { isMarked: boolean })[] {
  const offsets = markedRanges.flatMap(({ start, end }) => [start, end]);
  return splitRange(range, offsets).map((segment) => ({
    ...segment,
    isMarked: markedRanges.some((markedRange) => containsRange(markedRange, segment)),
  }));
}

/** Replaces each of `ranges`, which do not overlap, and keeps the rest of `text`. */
export function replaceRanges(text: string, ranges: TextRange[], replace: (rangeText: string) => string): string {
  return splitMarkedRanges({ start: 0, end: text.length }, ranges)
    .map(({ start, end, isMarked }) => (isMarked ? replace(text.slice(start, end)) : text.slice(start, end)))
    .join('');
}

/** Returns the range of each match of `pattern`, which has the global flag. */
export function listMatchRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** Returns the range of each line of `text`, without its line feed. */
export function getParagraphRanges(text: string): TextRange[] {
  return listMatchRanges(text, /.+/g);
}
