import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a second, interruptible render. For content below the fold, so that the first render is small. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
