import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { getCitationCountsByBook } from '../../content/scripture-queries';
import { type Book, BOOKS, OLD_TESTAMENT_BOOK_COUNT } from '../../domain/scripture/books';
import { formatCount } from '../../domain/text/format-count';
import { ListRow } from '../../ui/list-row';
import { getBookHref } from '../../ui/navigation/hrefs';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { IndexTitle } from './index-title';

const TESTAMENTS = [
  { label: 'Old Testament', value: BOOKS.slice(0, OLD_TESTAMENT_BOOK_COUNT) },
  { label: 'New Testament', value: BOOKS.slice(OLD_TESTAMENT_BOOK_COUNT) },
] as const;

export function ScriptureIndexScreen() {
  const { database } = useContent();
  const countsByBook = useMemo(() => getCitationCountsByBook(database), [database]);
  const [books, setBooks] = useState(TESTAMENTS[0].value);
  const allCounts = [...countsByBook.values()];
  const maxCitedVerseCount = Math.max(1, ...allCounts.map((counts) => counts.citedVerseCount));

  return (
    <Screen header={<ScreenHeader />}>
      <FlashList
        data={books}
        keyExtractor={(book) => book.code}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={[SCREEN_COLUMN, styles.header]}>
            <IndexTitle title="Scripture Index" counts={allCounts} />
            <SegmentedControl label="Testament" options={TESTAMENTS} value={books} onChange={setBooks} />
          </View>
        }
        renderItem={({ item }) => (
          <BookRow
            book={item}
            citedVerseCount={countsByBook.get(item.code)?.citedVerseCount ?? 0}
            maxCitedVerseCount={maxCitedVerseCount}
          />
        )}
      />
    </Screen>
  );
}

interface BookRowProps {
  book: Book;
  citedVerseCount: number;
  maxCitedVerseCount: number;
}

function BookRow({ book, citedVerseCount, maxCitedVerseCount }: BookRowProps) {
  return (
    <View style={SCREEN_COLUMN}>
      <ListRow
        aria-label={`${book.name}, ${formatCount(citedVerseCount, 'cited verse')}`}
        onPress={() => router.push(getBookHref(book.code))}
      >
        <View style={styles.bookLine}>
          <Text variant="title" style={styles.bookName}>
            {book.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {citedVerseCount === 0 ? 'Not cited' : formatCount(citedVerseCount, 'verse')}
          </Text>
        </View>
        <ProgressBar fraction={citedVerseCount / maxCitedVerseCount} />
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 32 },
  header: { paddingBottom: 8 },
  bookLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingBottom: 4 },
  bookName: { flex: 1 },
});
