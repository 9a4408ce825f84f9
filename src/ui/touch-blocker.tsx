import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

const BlockTouchesContext = createContext<() => void>(() => undefined);

export function TouchBlockerProvider({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(false);
  const blockTouches = useCallback(() => setIsBlocking(true), []);

  useEffect(() => {
    if (!isBlocking) return;
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocking]);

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
