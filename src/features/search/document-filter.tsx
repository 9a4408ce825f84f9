import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { Chip, ChipGroup } from '../../ui/chip';
import { ChipScroller } from '../../ui/chip-scroller';
import { SCREEN_COLUMN, useIsWideLayout } from '../../ui/theme/layout';

interface DocumentFilterProps {
  /** Null for all documents. */
  documentId: string | null;
  onChange: (documentId: string | null) => void;
}

export const DocumentFilter = memo(function DocumentFilter({ documentId, onChange }: DocumentFilterProps) {
  const { documents } = useContent();
  const isWideLayout = useIsWideLayout();
  const options = [{ id: null, shortName: 'All', name: 'All documents' }, ...documents];
  const chips = options.map(({ id, shortName, name }) => ({
    role: 'radio' as const,
    label: shortName,
    'aria-label': name,
    'aria-checked': id === documentId,
    isSelected: id === documentId,
    onPress: () => onChange(id),
  }));

  return (
    <View role="radiogroup" aria-label="Document filter" style={[isWideLayout && SCREEN_COLUMN, styles.filter]}>
      {isWideLayout ? (
        <ChipGroup>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipGroup>
      ) : (
        <ChipScroller chips={chips} activeIndex={chips.findIndex((chip) => chip.isSelected)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ filter: { paddingBottom: 2 } });
