import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listTopicVerses } from '../../content/topic-queries';
import type { Topic } from '../../domain/library/topic';
import type { ScriptureReference } from '../../domain/scripture/reference';
import { formatCount } from '../../domain/text/format-count';
import { DeferredRows } from '../../ui/deferred-rows';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RankedVerseRow, TranslationToggle } from '../scripture';

/** About as many as fill the sheet on a phone. */
const INITIAL_ROW_COUNT = 5;

const VERSE_COUNT = 10;

export function TopicVersesSheet({ topic, onClose }: { topic: Topic; onClose: () => void }) {
  const { database } = useContent();
  const verses = useMemo(() => listTopicVerses(database, topic.id, VERSE_COUNT), [database, topic.id]);

  function openVerse(reference: ScriptureReference) {
    onClose();
    router.push(getVerseHref(reference));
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
      <DeferredRows initialCount={INITIAL_ROW_COUNT}>
        {verses.map((verse) => (
          <RankedVerseRow
            key={verse.key}
            verse={verse}
            countLabel={formatCount(verse.documentCount, 'document')}
            onSelect={openVerse}
          />
        ))}
      </DeferredRows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingBottom: 4 },
  explanation: { flex: 1 },
});
