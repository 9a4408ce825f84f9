import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { describeTargets } from '../../content/describe-targets';
import {
  createFilterableText,
  matchesFilter,
  parseTextFilter,
  type TextFilter,
} from '../../domain/saved-items/text-filter';
import { Button } from '../../ui/button';
import { getVirtualizationProps } from '../../ui/get-virtualization-props';
import { SearchField } from '../../ui/search-field';
import { Heading, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useVisibleRowCount } from '../../ui/use-visible-row-count';
import { useSettings } from '../../user-data/user-data-context';
import { EmptySegment, type EmptySegmentProps } from './empty-segment';
import type { SavedEntry } from './saved-entries';

/** Lets the last row scroll clear of the snackbar. */
export const LIST_BOTTOM_PADDING = 80;
export const TYPICAL_ROW_HEIGHT = 120;

interface SegmentListProps<Entry> {
  entries: Entry[];
  filterLabel: string;
  emptyState: EmptySegmentProps;
  renderRow: (entry: Entry, filter: TextFilter) => ReactElement;
  /** Replaces the virtualized list while no filter is set. */
  unfilteredList?: ReactElement;
}

/** The filter field and rows of one segment, or its empty state. */
export function SegmentList<Entry extends SavedEntry>(props: SegmentListProps<Entry>) {
  const { entries, filterLabel, emptyState, renderRow, unfilteredList } = props;
  const [filterText, setFilterText] = useState('');
  const filter = useMemo(() => parseTextFilter(filterText), [filterText]);
  const matchingEntries = useMatchingEntries(entries, filter);
  const visibleRowCount = useVisibleRowCount(TYPICAL_ROW_HEIGHT);
  const isLandscapePhone = useIsLandscapePhone();

  if (entries.length === 0) return <EmptySegment {...emptyState} />;

  function renderList() {
    if (matchingEntries.length === 0) return <NoMatchesMessage onClearFilter={() => setFilterText('')} />;
    if (unfilteredList && filter.length === 0) return unfilteredList;
    return (
      <FlatList
        data={matchingEntries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item }) => renderRow(item, filter)}
        {...getVirtualizationProps(visibleRowCount)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      <View style={[SCREEN_COLUMN, styles.filter, isLandscapePhone && styles.landscapeFilter]}>
        <SearchField label={filterLabel} value={filterText} onChangeText={setFilterText} />
      </View>
      {renderList()}
    </>
  );
}

/** Sits just under the field, where the keyboard does not cover it. */
function NoMatchesMessage({ onClearFilter }: { onClearFilter: () => void }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[SCREEN_COLUMN, styles.noMatches]}>
      <Heading variant="headline">No matches</Heading>
      <Text color="textSecondary">Try fewer or shorter words.</Text>
      <Button variant="text" label="Clear the filter" onPress={onClearFilter} />
    </ScrollView>
  );
}

/** Looks up the text of every target only while a filter is set; otherwise each visible row looks up its own. */
function useMatchingEntries<Entry extends SavedEntry>(entries: Entry[], filter: TextFilter): Entry[] {
  const content = useContent();
  const { translation } = useSettings();
  const isFiltered = filter.length > 0;
  const candidates = useMemo(() => {
    if (!isFiltered) return [];
    const targets = entries.map((entry) => entry.target);
    const getDescription = describeTargets(content, targets, translation);
    return entries.map((entry) => {
      const { citation, title, excerpt } = getDescription(entry.target);
      return { entry, text: createFilterableText([citation, title, excerpt, entry.body]) };
    });
  }, [content, entries, isFiltered, translation]);

  return useMemo(() => {
    if (filter.length === 0) return entries;
    return candidates.filter(({ text }) => matchesFilter(filter, text)).map(({ entry }) => entry);
  }, [candidates, entries, filter]);
}

const styles = StyleSheet.create({
  filter: { paddingTop: 12, paddingBottom: 4 },
  landscapeFilter: { paddingTop: 4 },
  noMatches: { alignItems: 'center', gap: 4, paddingTop: 20 },
  list: { paddingBottom: LIST_BOTTOM_PADDING },
});
