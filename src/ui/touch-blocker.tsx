import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

const BlockTouchesContext = createContext<() => void>(() => undefined);

/** `isBlocking` is true for the double tap timeout after `blockTouches`, or after mounting if `isInitiallyBlocking`. */
export function useDoubleTapTimeout({ isInitiallyBlocking }: { isInitiallyBlocking: boolean }) {
  const [isBlocking, setIsBlocking] = useState(isInitiallyBlocking);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocking]);

  return { isBlocking, blockTouches };
}

export function TouchBlockerProvider({ children }: { children: ReactNode }) {
  const { isBlocking, blockTouches } = useDoubleTapTimeout({ isInitiallyBlocking: false });
  return (
    <BlockTouchesContext value={blockTouches}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTouchesContext>
  );
}

/** Returns a function for a button that closes its screen. It keeps a second tap from reaching the screen beneath. */
export function useBlockTouches(): () => void {
  return use(BlockTouchesContext);
}
