import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassageBySequence } from '../../content/passage-queries';
import type { LibraryDocument } from '../../domain/library/document';
import { capitalizeText } from '../../domain/text/capitalize-text';
import { joinDetails } from '../../domain/text/join-details';
import { DocumentCover } from '../../ui/document-cover';
import { ListRow } from '../../ui/list-row';
import { getDocumentHref, getPassageHref } from '../../ui/navigation/hrefs';
import { Text } from '../../ui/text';

export function DocumentRow({ document }: { document: LibraryDocument }) {
  const { database } = useContent();
  const details = [capitalizeText(document.kind), document.yearLabel, document.sizeLabel].filter(Boolean);

  function openDocument() {
    const onlyPassage = document.passageCount === 1 && findPassageBySequence(database, document.id, 1);
    router.push(onlyPassage ? getPassageHref(onlyPassage.id) : getDocumentHref(document.id));
  }

  return (
    <ListRow
      aria-label={[document.name, ...details].join(', ')}
      leading={<DocumentCover document={document} />}
      onPress={openDocument}
      style={styles.row}
    >
      <Text variant="title">{document.name}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(details)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
