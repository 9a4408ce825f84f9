import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COMPARISON_SIDES, type ComparisonSide } from '../../domain/compare/diff-segment';

const GUTTER = 40;

/** The full width of a tablet, with margins as wide as the gutter. */
export const WIDE_COLUMN: ViewStyle = { paddingHorizontal: GUTTER };

interface SideBySideProps {
  renderSide: (side: ComparisonSide) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Two equal columns, with the base on the left. */
export function SideBySide({ renderSide, style }: SideBySideProps) {
  return (
    <View style={[styles.sides, style]}>
      {COMPARISON_SIDES.map((side) => (
        <View key={side} style={styles.side}>
          {renderSide(side)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: GUTTER },
  side: { flex: 1 },
});
