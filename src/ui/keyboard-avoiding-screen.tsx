import type { ComponentProps } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './screen';

/**
 * A screen that ends above the keyboard. Android needs `padding` as iOS does, because an edge-to-edge window is not
 * resized. The offset cancels the bottom inset, which the keyboard covers.
 */
export function KeyboardAvoidingScreen(props: ComponentProps<typeof Screen>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Screen isAccessoryHidden {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
