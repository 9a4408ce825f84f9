import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { type CitationCounts, getCitationCountsByBook } from '../../content/scripture-queries';
import { type Book, BOOKS, OLD_TESTAMENT_BOOK_COUNT } from '../../domain/scripture/books';
import { formatCount } from '../../domain/text/format-count';
import { ListRow } from '../../ui/list-row';
import { getBookHref } from '../../ui/navigation/hrefs';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeading } from '../../ui/section-heading';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN, useIsWideLayout } from '../../ui/theme/layout';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { IndexTitle } from './index-title';

const INITIAL_ROW_COUNT = 11;
const TESTAMENTS = [
  { label: 'Old Testament', value: BOOKS.slice(0, OLD_TESTAMENT_BOOK_COUNT) },
  { label: 'New Testament', value: BOOKS.slice(OLD_TESTAMENT_BOOK_COUNT) },
] as const;

export function ScriptureIndexScreen() {
  const { database } = useContent();
  const countsByBook = useMemo(() => getCitationCountsByBook(database), [database]);
  const [books, setBooks] = useState(TESTAMENTS[0].value);
  const isWideLayout = useIsWideLayout();

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollView>
        <View style={[SCREEN_COLUMN, styles.content]}>
          <IndexTitle title="Scripture Index" counts={[...countsByBook.values()]} />
          {isWideLayout ? (
            <View style={styles.columns}>
              {TESTAMENTS.map(({ label, value }) => (
                <View key={label} style={styles.fill}>
                  <SectionHeading>{label}</SectionHeading>
                  <BookList books={value} countsByBook={countsByBook} />
                </View>
              ))}
            </View>
          ) : (
            <>
              <SegmentedControl label="Testament" options={TESTAMENTS} value={books} onChange={setBooks} />
              <BookList key={books[0]?.code} books={books} countsByBook={countsByBook} />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

function BookList({ books, countsByBook }: { books: Book[]; countsByBook: Map<string, CitationCounts> }) {
  const maxCitedVerseCount = Math.max(1, ...[...countsByBook.values()].map((counts) => counts.citedVerseCount));
  return (
    <View style={styles.books}>
      {useDeferredSlice(books, INITIAL_ROW_COUNT).map((book) => (
        <BookRow
          key={book.code}
          book={book}
          citedVerseCount={countsByBook.get(book.code)?.citedVerseCount ?? 0}
          maxCitedVerseCount={maxCitedVerseCount}
        />
      ))}
    </View>
  );
}

interface BookRowProps {
  book: Book;
  citedVerseCount: number;
  maxCitedVerseCount: number;
}

const BookRow = memo(function BookRow({ book, citedVerseCount, maxCitedVerseCount }: BookRowProps) {
  return (
    <ListRow
      aria-label={`${book.name}, ${formatCount(citedVerseCount, 'cited verse')}`}
      trailing={null}
      onPress={() => router.push(getBookHref(book.code))}
    >
      <View style={styles.bookLine}>
        <Text variant="title" style={styles.fill}>
          {book.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {citedVerseCount === 0 ? 'Not cited' : formatCount(citedVerseCount, 'verse')}
        </Text>
      </View>
      <ProgressBar fraction={citedVerseCount / maxCitedVerseCount} />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: 32 },
  columns: { flexDirection: 'row', gap: 40 },
  books: { paddingTop: 8 },
  bookLine: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingBottom: 4 },
  fill: { flex: 1 },
});
