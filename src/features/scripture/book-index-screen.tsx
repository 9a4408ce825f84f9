import { router, useLocalSearchParams } from 'expo-router';

import { useContent } from '../../content/content-context';
import { listChapters } from '../../content/scripture-queries';
import { findBook } from '../../domain/scripture/books';
import { createChapterReference } from '../../domain/scripture/reference';
import { formatCount } from '../../domain/text/format-count';
import { Deferred } from '../../ui/deferred';
import { getChapterHref } from '../../ui/navigation/hrefs';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { DensityGrid } from './density-grid';
import { IndexTitle } from './index-title';
import { MostCitedVerses } from './most-cited-verses';

export function BookIndexScreen() {
  const { bookCode } = useLocalSearchParams<{ bookCode: string }>();
  const { database } = useContent();
  const book = findBook(bookCode);
  if (!book) return <NotFoundScreen />;

  const chapters = listChapters(database, book.code);
  const cells = chapters.map(({ chapter, citedVerseCount }) => ({
    number: chapter,
    count: citedVerseCount,
    accessibilityLabel: `Chapter ${chapter}, ${formatCount(citedVerseCount, 'cited verse')}`,
    onPress: () => router.push(getChapterHref(book.code, chapter)),
  }));
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollColumn>
        <IndexTitle title={book.name} counts={chapters} />
        <SectionHeading>Cited verses in each chapter</SectionHeading>
        <DensityGrid cells={cells} />
        <Deferred>
          <MostCitedVerses reference={{ ...createChapterReference(book.code, 1), endChapter: chapters.length }} />
        </Deferred>
      </ScrollColumn>
    </Screen>
  );
}
