import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items`, which fill the screen, and all of them in a second render. */
export function useDeferredSlice<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
