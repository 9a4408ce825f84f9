import ListPlus from 'lucide-react-native/icons/list-plus';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReadingListItem } from '../../domain/saved-items/saved-item';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { MIN_TOUCH_TARGET, SCREEN_COLUMN } from '../../ui/theme/layout';
import type { ItemsByKey } from '../../user-data/item-store';
import { useUserData } from '../../user-data/user-data-context';
import { ReadingListRow } from './reading-list-row';
import { createReadingListEntries, type ReadingListEntry } from './saved-entries';
import { SegmentList } from './segment-list';
import { SortableReadingList } from './sortable-reading-list';
import { useRemoveWithUndo } from './use-remove-with-undo';

const EMPTY_STATE = {
  icon: ListPlus,
  title: 'Nothing to read yet',
  message: 'Tap the list under any passage or beside any chapter to read it later.',
};

export function ReadingListSegment({ items }: { items: ItemsByKey<ReadingListItem> }) {
  const entries = useMemo(() => createReadingListEntries(items), [items]);
  return (
    <SegmentList
      entries={entries}
      filterLabel="Filter reading list"
      emptyState={EMPTY_STATE}
      renderRow={({ target, done }, filter) => (
        <ReadingListRow passageId={target.targetId} done={done} filter={filter} />
      )}
      unfilteredList={<SortableReadingList entries={entries} header={<ReadingProgress entries={entries} />} />}
    />
  );
}

function ReadingProgress({ entries }: { entries: ReadingListEntry[] }) {
  const { readingList } = useUserData();
  const removeWithUndo = useRemoveWithUndo();
  const doneIds = entries.filter((entry) => entry.done).map((entry) => entry.target.targetId);
  return (
    <View style={[SCREEN_COLUMN, styles.progress]}>
      <View style={styles.labels}>
        <Text variant="control" color="textSecondary">
          {doneIds.length} of {entries.length} done
        </Text>
        {doneIds.length > 0 && (
          <Button
            variant="text"
            label="Clear done"
            onPress={() => void removeWithUndo('passage', readingList.removePassages(doneIds), doneIds.length)}
          />
        )}
      </View>
      <ProgressBar fraction={doneIds.length / entries.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: 4 },
  labels: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
