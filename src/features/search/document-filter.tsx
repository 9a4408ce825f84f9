import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContent } from '../../content/content-context';
import { Chip, ChipGroup } from '../../ui/chip';
import { ChipScroller } from '../../ui/chip-scroller';
import { MAX_LINE_WIDTH, SCREEN_COLUMN, SCREEN_MARGIN } from '../../ui/theme/layout';
import { useIsLargeWindow } from '../../ui/theme/use-is-large-window';

interface DocumentFilterProps {
  /** Null for all documents. */
  documentId: string | null;
  onChange: (documentId: string | null) => void;
}

export const DocumentFilter = memo(function DocumentFilter({ documentId, onChange }: DocumentFilterProps) {
  const { documents } = useContent();
  const isLargeWindow = useIsLargeWindow();
  const { left, right } = useSafeAreaInsets();
  const columnMargin = Math.max(SCREEN_MARGIN, (useWindowDimensions().width - left - right - MAX_LINE_WIDTH) / 2);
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
    <View role="radiogroup" aria-label="Document filter" style={[isLargeWindow && SCREEN_COLUMN, styles.filter]}>
      {isLargeWindow ? (
        <ChipGroup>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipGroup>
      ) : (
        <ChipScroller chips={chips} activeIndex={chips.findIndex((chip) => chip.isSelected)} margin={columnMargin} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ filter: { paddingBottom: 2 } });
