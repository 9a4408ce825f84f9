import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '../../domain/library/document';
import { formatCount } from '../../domain/text/format-count';
import { joinDetails } from '../../domain/text/join-details';
import { Button } from '../../ui/button';
import { DocumentCover } from '../../ui/document-cover';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { Heading, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { PlayButton } from '../audio';
import { CompareButton } from '../compare';
import { DocumentPracticeButton } from '../learn';
import type { DocumentContents } from './use-document-contents';
import { useLastReadPassage } from './use-last-read-passage';

interface DocumentOverviewProps {
  document: LibraryDocument;
  contents: DocumentContents;
}

/** The cover, introduction, edition and main actions at the top of the Document screen. */
export function DocumentOverview({ document, contents }: DocumentOverviewProps) {
  const lordsDayCount = document.hasWeeklyCycle && formatCount(contents.sections.length, 'Lord’s Day');
  return (
    <View style={[SCREEN_COLUMN, styles.overview]}>
      <View style={styles.titleRow}>
        <DocumentCover document={document} width={78} />
        <View style={styles.titles}>
          <Heading level={1} variant="headline" maxFontSizeMultiplier={1.3}>
            {document.title}
          </Heading>
          <Text variant="caption" color="textSecondary">
            {joinDetails([document.yearLabel, document.sizeLabel, lordsDayCount])}
          </Text>
        </View>
      </View>
      <Text variant="excerpt" color="textSecondary">
        {document.introduction}
      </Text>
      <View style={styles.buttons}>
        <ReadButton document={document} contents={contents} />
        <PlayButton document={document} style={styles.button} />
        <DocumentPracticeButton document={document} style={styles.button} />
        <CompareButton documentId={document.id} style={styles.button} />
      </View>
      <Text variant="caption" color="textSecondary">
        {[`Edition: ${document.edition}.`, document.credit].filter(Boolean).join(' ')}
      </Text>
    </View>
  );
}

function ReadButton({ document, contents }: DocumentOverviewProps) {
  const lastReadPassage = useLastReadPassage();
  const isResuming = lastReadPassage?.documentId === document.id && lastReadPassage.sequence > 1;
  const passage = isResuming ? lastReadPassage : contents.passages[0];
  if (!passage) return null;
  return (
    <Button
      icon={BookOpen}
      label={isResuming ? 'Continue' : 'Read'}
      onPress={() => router.push(getPassageHref(passage.id))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: 14, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  titles: { flex: 1, gap: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 12 },
});
