import { router } from 'expo-router';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listTopicPassages } from '../../content/topic-queries';
import type { LibraryDocument } from '../../domain/library/document';
import { formatCount } from '../../domain/text/format-count';
import type { TopicPassage } from '../../domain/topics/topic-comparison';
import { DocumentCover } from '../../ui/document-cover';
import { EditorialHeading } from '../../ui/editorial-heading';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Heading, Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/touchable';
import { RejectionLabel } from '../../ui/warning-label';
import type { ColumnState } from './column-pager';

/** A first passage of this many characters fills a phone's column alone. */
const LONG_PASSAGE_LENGTH = 400;

interface DocumentColumnProps extends ColumnState {
  topicId: string;
  document: LibraryDocument;
}

/** One document's passages on a topic, in full. */
export function DocumentColumn({ topicId, document, isVisible, isPagerAtRest }: DocumentColumnProps) {
  const styles = useStyles();
  const { database } = useContent();
  const passages = useMemo(() => listTopicPassages(database, topicId, document.id), [database, document.id, topicId]);
  const isFirstPassageLong = (passages[0]?.body.length ?? 0) >= LONG_PASSAGE_LENGTH;

  function openPassage(passageId: string) {
    if (isPagerAtRest()) router.push(getPassageHref(passageId));
  }

  return (
    <FlatList
      initialNumToRender={isFirstPassageLong ? 1 : 2}
      data={passages}
      keyExtractor={(passage) => passage.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<ColumnHeader document={document} passageCount={passages.length} />}
      renderItem={({ item, index }) => (
        <Touchable
          tabIndex={isVisible ? 0 : -1}
          onPress={() => openPassage(item.id)}
          style={[styles.passage, index > 0 && styles.passageRule]}
        >
          <PassageContent passage={item} />
        </Touchable>
      )}
    />
  );
}

function ColumnHeader({ document, passageCount }: { document: LibraryDocument; passageCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <DocumentCover document={document} width={36} />
      <View style={styles.fill}>
        <Heading variant="title">{document.name}</Heading>
        <Text variant="caption" color="textSecondary">
          {document.yearLabel} · {formatCount(passageCount, 'passage')}
        </Text>
        {document.credit && (
          <Text variant="caption" color="textSecondary">
            {document.credit}
          </Text>
        )}
      </View>
    </View>
  );
}

function PassageContent({ passage }: { passage: TopicPassage }) {
  const styles = useStyles();
  return (
    <>
      {passage.label !== '' && (
        <View style={styles.labels}>
          <Text variant="overline" color="primary">
            {passage.label}
          </Text>
          {passage.isPrimary && (
            <Text variant="caption" color="textSecondary">
              Main passage
            </Text>
          )}
          {passage.isRejection && <RejectionLabel />}
        </View>
      )}
      {passage.title && <Text variant="compactPassageTitle">{passage.title}</Text>}
      {passage.editorialHeading && (
        <EditorialHeading color="textSecondary">{passage.editorialHeading}</EditorialHeading>
      )}
      {passage.body.split('\n').map((paragraph, index) => (
        <Text key={index} variant="compactPassage">
          {paragraph}
        </Text>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { paddingHorizontal: 18, paddingBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 18 },
  fill: { flex: 1 },
  passage: { gap: 6, paddingVertical: 16 },
  passageRule: { borderTopWidth: 1, borderTopColor: colors.border },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
}));
