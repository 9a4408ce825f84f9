import { memo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { Chip } from '../../ui/chip';
import { SCREEN_COLUMN, SCREEN_MARGIN } from '../../ui/theme/layout';

/** How much of the chips before the selected one stays visible. */
const SCROLL_INSET = 96;

interface DocumentFilterProps {
  /** Null for all documents. */
  documentId: string | null;
  onChange: (documentId: string | null) => void;
}

export const DocumentFilter = memo(function DocumentFilter({ documentId, onChange }: DocumentFilterProps) {
  const { documents } = useContent();
  const scrollViewRef = useRef<ScrollView>(null);
  const options = [{ id: null, shortName: 'All', name: 'All documents' }, ...documents];

  function revealChip({ nativeEvent }: LayoutChangeEvent) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - SCROLL_INSET), animated: false });
  }

  return (
    <View role="radiogroup" aria-label="Document filter" style={[SCREEN_COLUMN, styles.filter]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {options.map(({ id, shortName, name }) => (
          <Chip
            key={name}
            role="radio"
            label={shortName}
            aria-label={name}
            aria-checked={id === documentId}
            isSelected={id === documentId}
            onPress={() => onChange(id)}
            onLayout={(event) => id === documentId && revealChip(event)}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  filter: { paddingHorizontal: 0, paddingBottom: 2 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
