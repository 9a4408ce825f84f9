import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useLiveValue } from '../../user-data/live-value';
import { useUserData } from '../../user-data/user-data-context';
import { BookmarksSegment } from './bookmarks-segment';
import { LoadFailureMessage } from './load-failure-message';
import { NotesSegment } from './notes-segment';
import { ReadingListSegment } from './reading-list-segment';

const SEGMENTS = [
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'notes', label: 'Notes' },
  { value: 'readingList', label: 'Reading List' },
] as const;

type Segment = (typeof SEGMENTS)[number]['value'];

export function SavedItemsScreen() {
  const params = useLocalSearchParams<{ segment?: string }>();
  const defaultSegment = useDefaultSegment();
  const segment = SEGMENTS.find(({ value }) => value === params.segment)?.value ?? defaultSegment;
  // A switch only hides the previous segment. Unmounting its rows waits for the second render.
  const previousSegment = useDeferredValue(segment);
  const isLandscapePhone = useIsLandscapePhone();

  const segmentControl = (
    <View style={isLandscapePhone ? styles.headerControl : SCREEN_COLUMN}>
      <SegmentedControl
        label="Saved items"
        options={SEGMENTS}
        value={segment}
        onChange={(value) => router.setParams({ segment: value })}
      />
    </View>
  );
  const actions = (
    <>
      {isLandscapePhone && segmentControl}
      <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />
    </>
  );
  return (
    <Screen hasTabBar header={<TabHeader title="My Stuff" actions={actions} />}>
      {!isLandscapePhone && segmentControl}
      {SEGMENTS.filter(({ value }) => value === segment || value === previousSegment).map(({ value }) => (
        <View key={value} style={value === segment ? styles.segment : styles.hidden}>
          <SegmentContent segment={value} />
        </View>
      ))}
    </Screen>
  );
}

/**
 * Returns the first segment that has items, and once the user has seen it always that segment, so that a removal
 * does not switch it. Returns undefined while a collection that decides the result is loading.
 */
function useDefaultSegment(): Segment | undefined {
  const { bookmarks, notes, drafts, readingList } = useSavedItems();
  const [defaultSegment, setDefaultSegment] = useState<Segment>();
  const isFocused = useIsFocused();
  if (defaultSegment) return defaultSegment;

  const collections = [
    { segment: 'bookmarks', ...bookmarks },
    { segment: 'notes', ...notes },
    { segment: 'notes', ...drafts },
    { segment: 'readingList', ...readingList },
  ] as const;
  const candidate = collections.find(({ items }) => items?.size !== 0);
  if (!candidate) return 'bookmarks';
  if (candidate.status === 'loading') return undefined;
  if (isFocused) setDefaultSegment(candidate.segment);
  return candidate.segment;
}

function useSavedItems() {
  const userData = useUserData();
  return {
    bookmarks: useLiveValue(userData.bookmarks),
    notes: useLiveValue(userData.notes),
    drafts: useLiveValue(userData.notes.drafts),
    readingList: useLiveValue(userData.readingList),
  };
}

/** Renders nothing while loading, so that the empty state never shows in place of the user's items. */
function SegmentContent({ segment }: { segment: Segment }) {
  const savedItems = useSavedItems();
  // A save on another screen does not wait for the hidden list to update.
  const deferredSavedItems = useDeferredValue(savedItems);
  const { bookmarks, notes, drafts, readingList } = useIsFocused() ? savedItems : deferredSavedItems;
  if ([bookmarks, notes, drafts, readingList].some(({ status }) => status === 'failed')) return <LoadFailureMessage />;

  switch (segment) {
    case 'bookmarks':
      return bookmarks.items && <BookmarksSegment bookmarks={bookmarks.items} />;
    case 'notes':
      return notes.items && drafts.items && <NotesSegment notes={notes.items} drafts={drafts.items} />;
    case 'readingList':
      return readingList.items && <ReadingListSegment items={readingList.items} />;
  }
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
  hidden: { display: 'none' },
  headerControl: { width: 360, marginRight: 8, paddingVertical: 4 },
});
