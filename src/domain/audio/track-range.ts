/** Track indexes, both inclusive. A track's index is its question number less one. */
export interface TrackRange {
  firstIndex: number;
  lastIndex: number;
}

/** Returns the range between two indexes in either order, or of one index. */
export function createTrackRange(index: number, otherIndex = index): TrackRange {
  return { firstIndex: Math.min(index, otherIndex), lastIndex: Math.max(index, otherIndex) };
}

export function isSingleTrack({ firstIndex, lastIndex }: TrackRange): boolean {
  return firstIndex === lastIndex;
}

export function containsIndex({ firstIndex, lastIndex }: TrackRange, index: number): boolean {
  return firstIndex <= index && index <= lastIndex;
}

/** Returns "Q. 5" or "Q. 1–38". */
export function formatTrackRange(range: TrackRange): string {
  const firstLabel = `Q. ${range.firstIndex + 1}`;
  return isSingleTrack(range) ? firstLabel : `${firstLabel}–${range.lastIndex + 1}`;
}
