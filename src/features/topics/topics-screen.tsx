import { router, useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listTopics } from '../../content/topic-queries';
import { filterTopics, type TopicMatch } from '../../domain/topics/filter-topics';
import { MessageView } from '../../ui/message-view';
import { getTopicHref } from '../../ui/navigation/hrefs';
import { useHasBeenFocused } from '../../ui/navigation/use-has-been-focused';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SearchField } from '../../ui/search-field';
import { SCREEN_COLUMN, SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { useVisibleRowCount } from '../../ui/use-visible-row-count';
import { TopicRow } from './topic-row';

const TYPICAL_ROW_HEIGHT = 80;
const MAX_FILTER_LENGTH = 100;

export function TopicsScreen() {
  const { database } = useContent();
  const topics = useMemo(() => listTopics(database), [database]);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterTopics(topics, query), [topics, query]);
  const listRef = useRef<FlatList<TopicMatch>>(null);
  useScrollToTop(listRef);
  const columnCount = useIsWideLayout() ? 2 : 1;
  const isLandscapePhone = useIsLandscapePhone();
  const hasBeenFocused = useDeferredValue(useHasBeenFocused());
  const visibleRowCount = useVisibleRowCount(TYPICAL_ROW_HEIGHT);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const filterField = (
    <View style={isLandscapePhone ? styles.headerFilter : styles.filter}>
      <SearchField label="Filter topics" value={query} onChangeText={changeQuery} maxLength={MAX_FILTER_LENGTH} />
    </View>
  );
  return (
    <Screen hasTabBar header={<TabHeader title="Topics" actions={isLandscapePhone && filterField} />}>
      {!isLandscapePhone && filterField}
      <FlatList
        initialNumToRender={visibleRowCount}
        // The default window holds every topic, so that a fling reaches the end. A preloaded tab needs one screenful.
        windowSize={hasBeenFocused ? undefined : 1}
        key={columnCount}
        ref={listRef}
        data={matches}
        numColumns={columnCount}
        keyExtractor={({ topic }) => topic.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        style={styles.column}
        ListEmptyComponent={
          <MessageView
            icon={SearchX}
            title="No matching topics"
            message="Try another name for the doctrine, or look for your words in Search."
            action={{ label: 'Show all topics', onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item }) => <TopicCell match={item} isInGrid={columnCount > 1} />}
      />
    </Screen>
  );
}

/** Memoized, since the list renders all its cells again with each batch that it adds. */
const TopicCell = memo(function TopicCell({ match, isInGrid }: { match: TopicMatch; isInGrid: boolean }) {
  return (
    <View style={[styles.cell, isInGrid && styles.gridCell]}>
      <TopicRow {...match} onPress={() => router.push(getTopicHref(match.topic.id))} isInGrid={isInGrid} />
    </View>
  );
});

const styles = StyleSheet.create({
  filter: { ...SCREEN_COLUMN, paddingBottom: 6 },
  headerFilter: { width: 320, marginRight: 10, paddingTop: 8, paddingBottom: 4 },
  column: { ...SCREEN_COLUMN, paddingHorizontal: 0 },
  list: { paddingBottom: 32 },
  cell: { paddingHorizontal: SCREEN_MARGIN },
  gridCell: { width: '50%' },
});
