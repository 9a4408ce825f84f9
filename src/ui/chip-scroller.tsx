import { type ComponentProps, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Chip } from './chip';
import { SCREEN_MARGIN } from './theme/layout';
import { useDeferredSlice } from './use-deferred-slice';

/** How much of the chips before the active one stays in view. */
const LEADING_SPACE = 88;
const TYPICAL_CHIP_WIDTH = 90;

interface ChipScrollerProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Their labels must be distinct. */
  chips: ComponentProps<typeof Chip>[];
  /** The index of the chip that is scrolled into view. */
  activeIndex: number;
  /** The space before the first chip and after the last. */
  margin?: number;
}

/** One row of chips that scrolls horizontally from edge to edge. */
export function ChipScroller({ chips, activeIndex, margin = SCREEN_MARGIN, ...groupProps }: ChipScrollerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<number, number>());

  // A layout event can reach the handler of an earlier render, which must still see the current index.
  const activeIndexRef = useRef(activeIndex);
  const visibleChipCount = Math.ceil(useWindowDimensions().width / TYPICAL_CHIP_WIDTH);
  const renderedChips = useDeferredSlice(chips, activeIndex + visibleChipCount);

  useEffect(() => {
    activeIndexRef.current = activeIndex;
    const offset = chipOffsetsRef.current.get(activeIndex);
    if (offset !== undefined) scrollToChip(scrollViewRef.current, offset, true);
  }, [activeIndex]);

  function recordChipOffset(index: number, offset: number) {
    chipOffsetsRef.current.set(index, offset);
    if (index === activeIndexRef.current) scrollToChip(scrollViewRef.current, offset, false);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...groupProps} style={[styles.chips, { paddingHorizontal: margin }]}>
        {renderedChips.map((chip, index) => (
          <Chip
            key={chip.label}
            {...chip}
            onLayout={({ nativeEvent }) => recordChipOffset(index, nativeEvent.layout.x)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function scrollToChip(scrollView: ScrollView | null, chipOffset: number, animated: boolean): void {
  scrollView?.scrollTo({ x: Math.max(0, chipOffset - LEADING_SPACE), animated });
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 8 },
});
