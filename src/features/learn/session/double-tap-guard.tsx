import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Ignores touches just after it mounts, so that a double tap does not press the control that replaces its target. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <View style={[style, isBlocking && styles.blocking]} {...props} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
