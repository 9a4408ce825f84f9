import { StyleSheet, View } from 'react-native';

import { ChipScroller } from '../../ui/chip-scroller';
import { TAB_ROLE } from '../../ui/touchable';
import { getDistanceFromViewport, type PagerLayout } from './use-pager-layout';

interface ColumnPickerProps {
  labels: string[];
  layout: PagerLayout;
  onSelect: (index: number) => void;
}

/** One chip for each column of the pager. The chips of the columns in view are selected, and scroll into view. */
export function ColumnPicker({ labels, layout, onSelect }: ColumnPickerProps) {
  const chips = labels.map((label, index) => {
    const isSelected = getDistanceFromViewport(index, layout) === 0;
    return { role: TAB_ROLE, label, isSelected, 'aria-selected': isSelected, onPress: () => onSelect(index) } as const;
  });
  return (
    <View style={styles.picker}>
      <ChipScroller role="tablist" aria-label="Documents" chips={chips} activeIndex={layout.firstVisibleIndex} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { paddingTop: 4, paddingBottom: 8 } });
