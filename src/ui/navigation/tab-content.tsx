import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';

/** Renders a selected tab at once, and a preloaded one in a render that a touch can interrupt. */
export function TabContent({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (useDeferredValue(true, isFocused) || isFocused) && children;
}
