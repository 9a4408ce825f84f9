import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listRelatedPassages } from '../../content/topic-queries';
import { formatCitation, type PassageSummary } from '../../domain/library/passage';
import { DocumentMark } from '../../ui/document-cover';
import { ExpandButton } from '../../ui/expand-button';
import { ListRow } from '../../ui/list-row';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';

const COLLAPSED_LIST_LENGTH = 3;
/** A button that hides one row would take that row's space. */
const MAX_SHORT_LIST_LENGTH = COLLAPSED_LIST_LENGTH + 1;

/** The Reader's "In other documents": the closest parallels of a passage, with the rest behind a button. */
export function RelatedPassages({ passageId }: { passageId: string }) {
  const { database } = useContent();
  const passages = useMemo(() => listRelatedPassages(database, passageId), [database, passageId]);
  const [isCollapsed, setIsCollapsed] = useState(passages.length > MAX_SHORT_LIST_LENGTH);
  if (passages.length === 0) return null;

  return (
    <View>
      <SectionHeading>In other documents</SectionHeading>
      <Text variant="caption" color="textSecondary">
        On the same point, not always in agreement.
      </Text>
      {(isCollapsed ? passages.slice(0, COLLAPSED_LIST_LENGTH) : passages).map((passage) => (
        <RelatedPassageRow key={passage.id} passage={passage} />
      ))}
      {isCollapsed && (
        <ExpandButton label={`Show all ${passages.length} passages`} onPress={() => setIsCollapsed(false)} />
      )}
    </View>
  );
}

function RelatedPassageRow({ passage }: { passage: PassageSummary }) {
  const document = useContent().getDocument(passage.documentId);
  const subject = passage.title ?? passage.editorialHeading;
  return (
    <ListRow
      leading={<DocumentMark document={document} />}
      onPress={() => router.push(getPassageHref(passage.id))}
      style={styles.row}
    >
      <Text>{formatCitation(document, passage)}</Text>
      {subject && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subject}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
