import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { describeTargets } from '../../content/describe-targets';
import { matchesFilter, parseTextFilter, type TextFilter } from '../../domain/saved-items/text-filter';
import { MessageView } from '../../ui/message-view';
import { SearchField } from '../../ui/search-field';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useSettings } from '../../user-data/user-data-context';
import type { SavedEntry } from './saved-entries';

/** Lets the last row scroll clear of the snackbar. */
export const LIST_BOTTOM_PADDING = 80;

interface SegmentListProps<Entry> {
  entries: Entry[];
  filterLabel: string;
  emptyState: { icon: LucideIcon; message: string };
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

  if (entries.length === 0) {
    const action = { label: 'Open the Library', onPress: () => router.navigate('/') };
    return <MessageView title="Nothing saved yet" action={action} {...emptyState} />;
  }

  function renderList() {
    if (matchingEntries.length === 0) {
      const action = { label: 'Clear the filter', onPress: () => setFilterText('') };
      return <MessageView icon={SearchX} title="No matches" message="Try fewer or shorter words." action={action} />;
    }
    if (unfilteredList && filter.length === 0) return unfilteredList;
    return (
      <FlashList
        data={matchingEntries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item }) => renderRow(item, filter)}
        // By default a new or restored first row is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      <View style={[SCREEN_COLUMN, styles.filter]}>
        <SearchField label={filterLabel} value={filterText} onChangeText={setFilterText} />
      </View>
      {renderList()}
    </>
  );
}

/** Looks up the text of every target only while a filter is set; otherwise each visible row looks up its own. */
function useMatchingEntries<Entry extends SavedEntry>(entries: Entry[], filter: TextFilter): Entry[] {
  const content = useContent();
  const { translation } = useSettings();
  const isFiltered = filter.length > 0;
  const getDescription = useMemo(() => {
    const targets = isFiltered ? entries.map((entry) => entry.target) : [];
    return describeTargets(content, targets, translation);
  }, [content, entries, isFiltered, translation]);

  return useMemo(() => {
    if (filter.length === 0) return entries;
    return entries.filter(({ target, body }) => {
      const { citation, title, excerpt } = getDescription(target);
      return matchesFilter(filter, [citation, title, excerpt, body]);
    });
  }, [entries, filter, getDescription]);
}

const styles = StyleSheet.create({
  filter: { paddingTop: 12, paddingBottom: 4 },
  list: { paddingBottom: LIST_BOTTOM_PADDING },
});
