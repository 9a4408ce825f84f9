import { router } from 'expo-router';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listMostCitedVerses } from '../../content/scripture-queries';
import type { ScriptureReference } from '../../domain/scripture/reference';
import { formatCount } from '../../domain/text/format-count';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { RankedVerseRow } from './ranked-verse-row';

const VERSE_COUNT = 5;

export function MostCitedVerses({ reference }: { reference: ScriptureReference }) {
  const verses = listMostCitedVerses(useContent().database, reference, VERSE_COUNT);
  if (verses.length === 0) return null;
  return (
    <View>
      <SectionHeading>Most cited</SectionHeading>
      {verses.map((verse) => (
        <RankedVerseRow
          key={verse.key}
          verse={verse}
          countLabel={formatCount(verse.citationCount, 'passage')}
          numberOfLines={2}
          onSelect={(verseReference) => router.push(getVerseHref(verseReference))}
        />
      ))}
    </View>
  );
}
