import type { FlashListRef } from '@shopify/flash-list';

/**
 * Puts row `index` at `viewPosition`, from 0 (top) to 1 (bottom). An animated scroll would measure the rows that it
 * passes and so miss its target, and `initialScrollIndex` leaves a gap between rows of uneven height.
 */
export function jumpToRow<Item>(list: FlashListRef<Item> | null, index: number, viewPosition = 0): void {
  void list?.scrollToIndex({ index, viewPosition, animated: false });
}
