import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../../content/content-context';
import type { DrillItem } from '../../../domain/learn/drill';
import { formatCitation } from '../../../domain/library/passage';
import { TouchableCard } from '../../../ui/card';
import { DocumentMark } from '../../../ui/document-cover';
import { Chevron } from '../../../ui/list-row';
import { getPassageHref } from '../../../ui/navigation/hrefs';
import { Text } from '../../../ui/text';
import { Verdict } from '../session/verdict';

/** The verdict, then the citing passage and the words that the verse supports. */
export function DrillFeedback({ item, isCorrect }: { item: DrillItem; isCorrect: boolean }) {
  const { passage, proofSpanExcerpt, topic } = item;
  const document = useContent().getDocument(passage.documentId);
  return (
    <View style={styles.feedback}>
      <Verdict isCorrect={isCorrect} text={isCorrect ? 'Correct' : `The answer is ${topic.name}`} />
      <TouchableCard onPress={() => router.push(getPassageHref(passage.id))} style={styles.card}>
        <View style={styles.citation}>
          <DocumentMark document={document} />
          <Text variant="title" style={styles.citationText}>
            {formatCitation(document, passage)}
          </Text>
          <Chevron />
        </View>
        <Text variant="caption" color="textSecondary">
          Cites this verse for the words
        </Text>
        <Text variant="excerpt">{proofSpanExcerpt}</Text>
      </TouchableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: 12, paddingTop: 4 },
  card: { gap: 4 },
  citation: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  citationText: { flex: 1 },
});
