import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  /** Shown by the first render. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in a second, interruptible render, so that the first render is small. */
export function Deferred({ fallback, children }: DeferredProps) {
  return useDeferredValue(true, false) ? children : fallback;
}
