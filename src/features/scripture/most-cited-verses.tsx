import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listMostCitedVerses } from '../../content/scripture-queries';
import { createVerseReference, formatReference, type ScriptureReference } from '../../domain/scripture/reference';
import { formatCount } from '../../domain/text/format-count';
import { ListRow } from '../../ui/list-row';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { VerseText } from './verse-text';

const VERSE_COUNT = 5;

export function MostCitedVerses({ reference }: { reference: ScriptureReference }) {
  const verses = listMostCitedVerses(useContent().database, reference, VERSE_COUNT);
  if (verses.length === 0) return null;
  return (
    <View>
      <SectionHeading>Most cited</SectionHeading>
      {verses.map((verse) => (
        <ListRow key={verse.key} onPress={() => router.push(getVerseHref(createVerseReference(verse)))}>
          <View style={styles.titleLine}>
            <Text variant="label">{formatReference(createVerseReference(verse))}</Text>
            <Text variant="caption" color="textSecondary">
              {formatCount(verse.citationCount, 'passage')}
            </Text>
          </View>
          <VerseText verse={verse} variant="excerpt" numberOfLines={2} />
        </ListRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
