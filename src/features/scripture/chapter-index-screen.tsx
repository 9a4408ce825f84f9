import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { useContent } from '../../content/content-context';
import { listChapters, listVerses } from '../../content/scripture-queries';
import { createVerseReference, formatReference, parseReferenceId } from '../../domain/scripture/reference';
import { formatCount } from '../../domain/text/format-count';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollColumn } from '../../ui/scroll-column';
import { SectionHeading } from '../../ui/section-heading';
import { DensityGrid } from './density-grid';
import { IndexTitle } from './index-title';
import { MostCitedVerses } from './most-cited-verses';

export function ChapterIndexScreen() {
  const { bookCode, chapter } = useLocalSearchParams<{ bookCode: string; chapter: string }>();
  const { database } = useContent();
  const reference = parseReferenceId(`${bookCode}.${chapter}`);
  const statistics = listChapters(database, bookCode).find((candidate) => String(candidate.chapter) === chapter);
  if (!reference || !statistics) return <NotFoundScreen />;

  const cells = listVerses(database, reference).map((verse) => ({
    number: verse.verse,
    count: verse.citationCount,
    accessibilityLabel: `Verse ${verse.verse}, ${formatCount(verse.citationCount, 'citation')}`,
    onPress: () => router.push(getVerseHref(createVerseReference(verse))),
  }));
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollColumn>
        <IndexTitle title={formatReference(reference)} counts={[statistics]} />
        <Button
          variant="tonal"
          icon={BookOpen}
          label="Read the chapter"
          onPress={() => router.push(getVerseHref(reference))}
        />
        <SectionHeading>Citations of each verse</SectionHeading>
        <DensityGrid cells={cells} />
        <Deferred>
          <MostCitedVerses reference={reference} />
        </Deferred>
      </ScrollColumn>
    </Screen>
  );
}
