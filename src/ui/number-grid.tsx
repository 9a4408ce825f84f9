import { memo, type Ref, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './text';
import type { ColorName } from './theme/colors';
import { MAX_LINE_WIDTH, SCREEN_MARGIN } from './theme/layout';
import { createStylesHook } from './theme/theme';
import { Touchable } from './touchable';
import { useDeferredSlice } from './use-deferred-slice';

const MIN_CELL_WIDTH = 48;
const CELL_GAP = 6;
const INITIAL_CELL_COUNT = 36;

export interface NumberGridCell {
  text: string;
  /** A smaller second line. */
  caption?: string;
  accessibilityLabel: string;
  backgroundColor?: ColorName;
  textColor?: ColorName;
  ref?: Ref<View>;
  onPress: () => void;
}

/** A grid of numbered buttons that fills its width with as many columns as fit. */
export function NumberGrid({ cells }: { cells: NumberGridCell[] }) {
  const window = useWindowDimensions();
  // The initial value is the width in a screen column, so the usual case needs no second layout.
  const [width, setWidth] = useState(Math.min(window.width - 2 * SCREEN_MARGIN, MAX_LINE_WIDTH));
  const columnCount = Math.floor((width + CELL_GAP) / (MIN_CELL_WIDTH * Math.max(1, window.fontScale) + CELL_GAP));
  const cellWidth = Math.floor((width + CELL_GAP) / columnCount) - CELL_GAP;

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}>
      {useDeferredSlice(cells, INITIAL_CELL_COUNT).map((cell) => (
        <GridCell key={cell.text} cell={cell} width={cellWidth} />
      ))}
    </View>
  );
}

/** Memoized, so that the second render leaves the initial cells alone. */
const GridCell = memo(function GridCell({ cell, width }: { cell: NumberGridCell; width: number }) {
  const { text, caption, accessibilityLabel, backgroundColor = 'surfaceVariant', textColor, ref, onPress } = cell;
  const backgroundStyles = useBackgroundStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      ref={ref}
      style={[styles.cell, backgroundStyles[backgroundColor], { width }]}
    >
      <Text variant="title" color={textColor}>
        {text}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color={textColor} style={styles.caption}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
});

const useBackgroundStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, backgroundColor]) => [name, { backgroundColor }])),
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP, paddingVertical: CELL_GAP / 2 },
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: 12,
  },
  caption: { fontSize: 11, lineHeight: 14 },
});
