import type { TextRange } from '../../../domain/text/text-range';

/** Merges each run of `wordRanges`, which are in text order, that only spaces separate in `text`. */
export function mergeWordRanges(text: string, wordRanges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of wordRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && /^ +$/.test(text.slice(previousRange.end, start))) previousRange.end = end;
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
