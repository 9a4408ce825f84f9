import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { isExistingReference, listCitations, listVerses } from '../../content/scripture-queries';
import { createVerseTarget } from '../../domain/saved-items/target';
import { formatVersesText } from '../../domain/scripture/format-verses-text';
import { formatReference, parseReferenceId, type ScriptureReference } from '../../domain/scripture/reference';
import { getVerseKeyRange } from '../../domain/scripture/verse-key';
import { formatCount } from '../../domain/text/format-count';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { getVerseHref } from '../../ui/navigation/hrefs';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SectionHeading } from '../../ui/section-heading';
import { useReportFailure } from '../../ui/snackbar';
import { Heading, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useSettings } from '../../user-data/user-data-context';
import { BookmarkButton, NoteButton, NoteCard } from '../saved-items';
import { CitingPassageRow } from './citing-passage-row';
import { createVerseDetailRows, type VerseDetailRow } from './create-verse-detail-rows';
import { TranslationToggle } from './translation-toggle';
import { VerseRow } from './verse-row';
import { VerseText } from './verse-text';

/** With more verses than this, the citations start below the first screenful. */
const MAX_VERSE_COUNT_WITHOUT_SHORTCUT = 3;

export function VerseDetailScreen() {
  const { referenceId, highlight = '' } = useLocalSearchParams<{ referenceId: string; highlight?: string }>();
  const { database } = useContent();
  const reference = useMemo(() => parseReferenceId(referenceId), [referenceId]);
  if (!reference || !isExistingReference(database, reference)) return <NotFoundScreen />;
  return <VerseDetailView reference={reference} highlightedReference={parseReferenceId(highlight)} />;
}

interface VerseDetailViewProps {
  reference: ScriptureReference;
  highlightedReference: ScriptureReference | undefined;
}

function VerseDetailView({ reference, highlightedReference }: VerseDetailViewProps) {
  const { database } = useContent();
  const { textSharing } = useServices();
  const { translation } = useSettings();
  const reportFailure = useReportFailure();
  const listRef = useRef<FlashListRef<VerseDetailRow>>(null);
  const verses = useMemo(() => listVerses(database, reference), [database, reference]);
  const rows = useMemo(
    () => createVerseDetailRows(reference, verses, listCitations(database, reference)),
    [database, reference, verses],
  );

  const [firstHighlightedKey, lastHighlightedKey] = highlightedReference
    ? getVerseKeyRange(highlightedReference)
    : [0, 0];
  const highlightIndex = verses.findIndex((verse) => verse.key === firstHighlightedKey);
  const citingPassageCount = rows.filter((row) => row.type === 'citingPassage').length;
  const target = createVerseTarget(reference);

  function shareVerses() {
    reportFailure(textSharing.shareText(formatVersesText(reference, verses, translation)), 'Couldn’t share, try again');
  }

  function renderRow(row: VerseDetailRow) {
    switch (row.type) {
      case 'verse': {
        if (verses.length === 1) return <VerseText verse={row.verse} variant="passage" />;
        const isHighlighted = firstHighlightedKey <= row.verse.key && row.verse.key <= lastHighlightedKey;
        return <VerseRow verse={row.verse} reference={reference} isHighlighted={isHighlighted} />;
      }
      case 'contextLink':
        return (
          <>
            <ContextLink reference={reference} />
            {verses.length === 1 && <NoteCard target={target} style={styles.noteBelow} />}
          </>
        );
      case 'heading':
        return <SectionHeading>{row.text}</SectionHeading>;
      case 'notCited':
        return <NotCitedMessage />;
      case 'citingPassage':
        return <CitingPassageRow row={row} reference={reference} />;
    }
  }

  const actions = (
    <>
      <BookmarkButton target={target} />
      <NoteButton target={target} />
      <IconButton icon={Share} label="Share" onPress={shareVerses} />
    </>
  );
  return (
    <Screen header={<ScreenHeader actions={actions} />}>
      <View style={[SCREEN_COLUMN, styles.titleRow]}>
        <Heading level={1} variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
          {formatReference(reference)}
        </Heading>
        <TranslationToggle />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        getItemType={(row) => row.type}
        initialScrollIndex={highlightIndex > 1 ? highlightIndex - 1 : undefined}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={SCREEN_COLUMN}>
            {verses.length > 1 && <NoteCard target={target} style={styles.noteAbove} />}
            {verses.length > MAX_VERSE_COUNT_WITHOUT_SHORTCUT && citingPassageCount > 0 && (
              <Button
                variant="text"
                icon={ArrowDown}
                label={`Cited in ${formatCount(citingPassageCount, 'passage')}`}
                onPress={() => void listRef.current?.scrollToIndex({ index: verses.length })}
                style={styles.link}
              />
            )}
          </View>
        }
        renderItem={({ item }) => <View style={SCREEN_COLUMN}>{renderRow(item)}</View>}
      />
    </Screen>
  );
}

function ContextLink({ reference }: { reference: ScriptureReference }) {
  const chapters = { ...reference, startVerse: null, endVerse: null };
  return (
    <Button
      variant="text"
      icon={BookOpen}
      label="Read in context"
      onPress={() => router.push(getVerseHref(chapters, reference))}
      style={styles.link}
    />
  );
}

function NotCitedMessage() {
  return (
    <View style={styles.notCited}>
      <Text variant="title">Not cited in these documents</Text>
      <Text color="textSecondary">The Scripture Index, in Search, shows the verses that are.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingBottom: 12 },
  title: { flex: 1 },
  list: { paddingBottom: 32 },
  link: { alignSelf: 'flex-start' },
  noteAbove: { marginBottom: 8 },
  noteBelow: { marginTop: 8 },
  notCited: { gap: 4, paddingTop: 24 },
});
