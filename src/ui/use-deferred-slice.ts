import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items`, which fill the screen, and all of them in a second render. */
export function useDeferredSlice<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, initialCount);
}
