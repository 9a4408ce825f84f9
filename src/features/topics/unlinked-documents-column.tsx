import { ScrollView, StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '../../domain/library/document';
import { DocumentCover } from '../../ui/document-cover';
import { Heading, Text } from '../../ui/text';

interface UnlinkedDocumentsColumnProps {
  documents: LibraryDocument[];
  isVisible: boolean;
}

/** The last column: every document without a passage on the topic, so that together they cost one swipe. */
export function UnlinkedDocumentsColumn({ documents, isVisible }: UnlinkedDocumentsColumnProps) {
  return (
    <ScrollView tabIndex={isVisible ? 0 : -1} contentContainerStyle={styles.column}>
      <Heading variant="overline" color="textSecondary">
        Not addressed
      </Heading>
      {documents.map((document) => (
        <View key={document.id} accessible style={styles.document}>
          <DocumentCover document={document} width={36} />
          <Text variant="title" style={styles.name}>
            {document.name}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: 14, padding: 18 },
  document: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
