import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDoubleTapTimeout } from '../../../ui/touch-blocker';

/** Ignores touches just after it mounts, so that a double tap does not press the control that replaces its target. */
export function DoubleTapGuard({ style, ...props }: ViewProps) {
  const { isBlocking } = useDoubleTapTimeout({ isInitiallyBlocking: true });
  return <View style={[style, isBlocking && styles.blocking]} {...props} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
