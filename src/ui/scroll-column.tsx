import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_COLUMN } from './theme/layout';

/** The scrolling body of a screen: a centered column with the screen margins. */
export function ScrollColumn({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      <View style={[SCREEN_COLUMN, styles.column]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { paddingBottom: 32 } });
