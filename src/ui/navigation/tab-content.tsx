import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';

/** Mounts a preloaded tab in an interruptible render, so that it delays no tap, and a selected tab at once. */
export function TabContent({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (useDeferredValue(true, isFocused) || isFocused) && children;
}
