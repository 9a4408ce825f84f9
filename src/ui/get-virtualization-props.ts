import type { FlatListProps } from 'react-native';

/** In screenfuls. The default of 21 keeps the JavaScript thread busy long after a list appears. */
const WINDOW_SIZE = 5;

/** Returns the `FlatList` props that render `batchSize` rows at a time, and only those near the viewport. */
export function getVirtualizationProps(batchSize: number) {
  return {
    initialNumToRender: batchSize,
    maxToRenderPerBatch: batchSize,
    windowSize: WINDOW_SIZE,
  } satisfies Partial<FlatListProps<unknown>>;
}
