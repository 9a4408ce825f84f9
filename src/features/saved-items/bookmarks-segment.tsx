import { router } from 'expo-router';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useMemo } from 'react';

import type { Bookmark } from '../../domain/saved-items/saved-item';
import type { TextFilter } from '../../domain/saved-items/text-filter';
import type { ItemsByKey } from '../../user-data/item-store';
import { useUserData } from '../../user-data/user-data-context';
import { RemovableRow } from './removable-row';
import { createBookmarkEntries, type SavedEntry } from './saved-entries';
import { SegmentList } from './segment-list';
import { getTargetHref } from './target-hrefs';
import { TargetSummary } from './target-summary';
import { useRemoveWithUndo } from './use-remove-with-undo';
import { useTargetDescription } from './use-target-description';

const EMPTY_STATE = {
  icon: BookmarkIcon,
  title: 'No bookmarks yet',
  message: 'Tap the bookmark under any passage or above any verse to keep it here.',
};

export function BookmarksSegment({ bookmarks }: { bookmarks: ItemsByKey<Bookmark> }) {
  const entries = useMemo(() => createBookmarkEntries(bookmarks), [bookmarks]);
  return (
    <SegmentList
      entries={entries}
      filterLabel="Filter bookmarks"
      emptyState={EMPTY_STATE}
      renderRow={(entry, filter) => <BookmarkRow entry={entry} filter={filter} />}
    />
  );
}

function BookmarkRow({ entry: { target }, filter }: { entry: SavedEntry; filter: TextFilter }) {
  const { bookmarks } = useUserData();
  const removeWithUndo = useRemoveWithUndo();
  const description = useTargetDescription(target);
  return (
    <RemovableRow
      onPress={() => router.navigate(getTargetHref(target))}
      onRemove={() => removeWithUndo('bookmark', bookmarks.removeBookmark(target))}
    >
      <TargetSummary description={description} lineCount={3} filter={filter} />
    </RemovableRow>
  );
}
