import type { ReactElement } from 'react';

import { useDeferredSlice } from './use-deferred-slice';

/** Mounts the first `initialCount` of its keyed rows at once, and the others in a second render. */
export function DeferredRows({ initialCount, children }: { initialCount: number; children: ReactElement[] }) {
  return useDeferredSlice(children, initialCount);
}
