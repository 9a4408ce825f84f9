import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme/layout';

export const COLUMN_GAP = 10;
const MIN_WIDE_COLUMN_WIDTH = 320;

export interface PagerLayout {
  columnCount: number;
  columnWidth: number;
  /** The columns from `firstVisibleIndex` to `lastVisibleIndex`, inclusive, are in view. */
  firstVisibleIndex: number;
  lastVisibleIndex: number;
  maxFirstVisibleIndex: number;
}

/** Fits one column on a phone and several on a tablet, starting at `selectedIndex` unless that would leave a gap. */
export function usePagerLayout(columnCount: number, selectedIndex: number): PagerLayout {
  const insets = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SCREEN_MARGIN;
  const fittingCount = useIsWideLayout() ? Math.floor(availableWidth / MIN_WIDE_COLUMN_WIDTH) : 1;
  const visibleCount = Math.min(fittingCount, columnCount);
  const maxFirstVisibleIndex = columnCount - visibleCount;
  const firstVisibleIndex = Math.min(selectedIndex, maxFirstVisibleIndex);
  return {
    columnCount,
    columnWidth: (availableWidth + COLUMN_GAP) / visibleCount - COLUMN_GAP,
    firstVisibleIndex,
    lastVisibleIndex: firstVisibleIndex + visibleCount - 1,
    maxFirstVisibleIndex,
  };
}

/** Returns how many columns lie between `index` and the viewport, counting itself: 0 for a column in view. */
export function getDistanceFromViewport(index: number, { firstVisibleIndex, lastVisibleIndex }: PagerLayout): number {
  return Math.max(0, firstVisibleIndex - index, index - lastVisibleIndex);
}
