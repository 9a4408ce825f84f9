import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listSectionPassages } from '../../content/passage-queries';
import type { LibraryDocument, Section } from '../../domain/library/document';
import { ListRow } from '../../ui/list-row';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';

const INITIAL_ROW_COUNT = 2;

interface ChapterTextProps {
  document: LibraryDocument;
  /** Null when the document lacks the chapter. */
  section: Section | null;
  footer: ReactElement;
}

/** One document's chapter without marks, under its own title and in its own order. */
export function ChapterText({ document, section, footer }: ChapterTextProps) {
  const { database } = useContent();
  const passages = useMemo(
    () => (section ? listSectionPassages(database, document.id, section.number) : []),
    [database, document.id, section],
  );
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      data={passages}
      keyExtractor={(passage) => passage.id}
      ListHeaderComponent={
        <View style={[SCREEN_COLUMN, styles.header]}>
          {section ? (
            <>
              <Text variant="overline" color="textSecondary">
                {section.label}
              </Text>
              <Heading variant="headline">{section.title ?? section.label}</Heading>
            </>
          ) : (
            <Notice
              title="No matching chapter"
              message={`The ${document.name} does not have this chapter. Choose Changes to read it.`}
            />
          )}
        </View>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View style={SCREEN_COLUMN}>
          <ListRow trailing={null} onPress={() => router.push(getPassageHref(item.id))} style={styles.passage}>
            <Text variant="overline" color="primary" style={styles.number}>
              {item.label}
            </Text>
            <Text variant="compactPassage">{item.body}</Text>
          </ListRow>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingTop: 14 },
  passage: { paddingVertical: 18 },
  number: { paddingBottom: 6 },
});
