import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { SCREEN_MARGIN } from '../../ui/theme/layout';
import { TAB_ROLE } from '../../ui/touchable';
import { getDistanceFromViewport, type PagerLayout } from './use-pager-layout';

/** How much of the preceding chips stays in view. */
const LEADING_SPACE = 88;

interface ColumnPickerProps {
  labels: string[];
  layout: PagerLayout;
  onSelect: (index: number) => void;
}

/** One chip for each column of the pager. The chips of the columns in view are selected, and scroll into view. */
export function ColumnPicker({ labels, layout, onSelect }: ColumnPickerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<number, number>());

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(layout.firstVisibleIndex) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - LEADING_SPACE) });
  }, [layout.firstVisibleIndex]);

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.picker}>
      <View role="tablist" aria-label="Documents" style={styles.chips}>
        {labels.map((label, index) => {
          const isSelected = getDistanceFromViewport(index, layout) === 0;
          return (
            <Chip
              key={label}
              role={TAB_ROLE}
              label={label}
              isSelected={isSelected}
              aria-selected={isSelected}
              onPress={() => onSelect(index)}
              onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(index, nativeEvent.layout.x)}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
