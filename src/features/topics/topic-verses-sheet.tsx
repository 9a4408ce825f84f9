import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listTopicVerses } from '../../content/topic-queries';
import type { Topic } from '../../domain/library/topic';
import { createVerseReference, formatReference } from '../../domain/scripture/reference';
import type { Verse } from '../../domain/scripture/verse';
import { formatCount } from '../../domain/text/format-count';
import { ListRow } from '../../ui/list-row';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TranslationToggle, VerseText } from '../scripture';

const VERSE_COUNT = 10;

export function TopicVersesSheet({ topic, onClose }: { topic: Topic; onClose: () => void }) {
  const { database } = useContent();
  const verses = useMemo(() => listTopicVerses(database, topic.id, VERSE_COUNT), [database, topic.id]);

  function openVerse(verse: Verse) {
    onClose();
    router.push(getVerseHref(createVerseReference(verse)));
  }

  return (
    <Sheet title="Key verses" onClose={onClose}>
      <View style={styles.introduction}>
        <Text color="textSecondary" style={styles.explanation}>
          {verses.length > 0
            ? 'The verses that the most documents cite on this topic.'
            : 'The passages on this topic cite no verses.'}
        </Text>
        {verses.length > 0 && <TranslationToggle />}
      </View>
      {verses.map((verse) => (
        <ListRow key={verse.key} onPress={() => openVerse(verse)}>
          <View style={styles.citation}>
            <Text variant="label">{formatReference(createVerseReference(verse))}</Text>
            <Text variant="caption" color="textSecondary">
              {formatCount(verse.documentCount, 'document')}
            </Text>
          </View>
          <VerseText verse={verse} variant="excerpt" />
        </ListRow>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 4 },
  explanation: { flex: 1 },
  citation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
