import { type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { listCitations, listCitingPassageIds } from '../../content/scripture-queries';
import { createVerseTarget } from '../../domain/saved-items/target';
import type { ScriptureReference } from '../../domain/scripture/reference';
import type { Verse } from '../../domain/scripture/verse';
import { getVerseKeyRange } from '../../domain/scripture/verse-key';
import { formatCount } from '../../domain/text/format-count';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { IndexedList, jumpToRow } from '../../ui/indexed-list';
import { getBookHref, getVerseHref } from '../../ui/navigation/hrefs';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { NoteCard, OverlappingNotes } from '../saved-items';
import { CitingPassageRow } from './citing-passage-row';
import { createVerseDetailRows, createVerseRows, type VerseDetailRow } from './create-verse-detail-rows';
import { VerseRow } from './verse-row';
import { VerseText } from './verse-text';

/** With more verses than this, the citations start below the first screenful. */
const MAX_VERSE_COUNT_WITHOUT_SHORTCUT = 3;
const INITIAL_ROW_COUNT = 4;

interface VerseDetailListProps {
  reference: ScriptureReference;
  verses: Verse[];
  highlightedReference: ScriptureReference | undefined;
}

/** The verses of `reference`, then the passages that cite them. */
export function VerseDetailList({ reference, verses, highlightedReference }: VerseDetailListProps) {
  const { database, getDocument } = useContent();
  const listRef = useRef<FlashListRef<VerseDetailRow>>(null);
  const hasCitationShortcut = verses.length > MAX_VERSE_COUNT_WITHOUT_SHORTCUT;
  // Citations below the first screenful load in the render in which the list replaces its initial rows.
  const hasCitationRows = useDeferredValue(true, !hasCitationShortcut);
  const rows = useMemo(
    () =>
      hasCitationRows
        ? createVerseDetailRows(reference, verses, listCitations(database, reference))
        : createVerseRows(verses),
    [database, hasCitationRows, reference, verses],
  );
  const target = createVerseTarget(reference);
  const scrollToRow = (index: number) => jumpToRow(listRef.current, index);

  function isHighlighted({ key }: Verse) {
    if (!highlightedReference) return false;
    const [firstKey, lastKey] = getVerseKeyRange(highlightedReference);
    return firstKey <= key && key <= lastKey;
  }

  function scrollToHighlight() {
    const index = verses.findIndex(isHighlighted);
    if (index > 0) jumpToRow(listRef.current, index, 0.25);
  }

  function scrollToDocument(documentId: string) {
    scrollToRow(rows.findIndex((row) => row.type === 'citingPassage' && row.passage.documentId === documentId));
  }

  function renderRow(row: VerseDetailRow) {
    switch (row.type) {
      case 'verse':
        if (verses.length === 1) return <VerseText verse={row.verse} variant="passage" />;
        return <VerseRow verse={row.verse} reference={reference} isHighlighted={isHighlighted(row.verse)} />;
      case 'contextLink':
        return (
          <>
            <ContextLink reference={reference} />
            {verses.length === 1 && <NoteCard target={target} style={styles.noteBelow} />}
            {verses.length === 1 && <OverlappingNotes reference={reference} cardStyle={styles.noteBelow} />}
          </>
        );
      case 'heading':
        return <SectionHeading>{row.text}</SectionHeading>;
      case 'documentLinks':
        return (
          <ChipGroup>
            {row.documents.map(({ documentId, passages }) => (
              <Chip
                key={documentId}
                label={`${getDocument(documentId).shortName} (${passages.length})`}
                onPress={() => scrollToDocument(documentId)}
              />
            ))}
          </ChipGroup>
        );
      case 'notCited':
        return <NotCitedMessage reference={reference} />;
      case 'citingPassage':
        return <CitingPassageRow row={row} reference={reference} />;
    }
  }

  return (
    <IndexedList
      ref={listRef}
      rows={rows}
      initialRowCount={highlightedReference ? 0 : INITIAL_ROW_COUNT}
      onLoad={scrollToHighlight}
      header={
        <View style={SCREEN_COLUMN}>
          {verses.length > 1 && <NoteCard target={target} style={styles.noteAbove} />}
          {verses.length > 1 && <OverlappingNotes reference={reference} cardStyle={styles.noteAbove} />}
          {hasCitationShortcut && <CitationShortcut reference={reference} onPress={() => scrollToRow(verses.length)} />}
        </View>
      }
      renderRow={(row) => <View style={SCREEN_COLUMN}>{renderRow(row)}</View>}
    />
  );
}

function CitationShortcut({ reference, onPress }: { reference: ScriptureReference; onPress: () => void }) {
  const passageCount = listCitingPassageIds(useContent().database, reference).length;
  if (passageCount === 0) return null;
  return (
    <Button
      variant="text"
      icon={ArrowDown}
      label={`Cited in ${formatCount(passageCount, 'passage')}`}
      onPress={onPress}
      style={styles.link}
    />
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

function NotCitedMessage({ reference }: { reference: ScriptureReference }) {
  return (
    <View style={styles.notCited}>
      <Text variant="title">Not cited in these documents</Text>
      <Button
        variant="text"
        label="Open the Scripture Index"
        onPress={() => router.push(getBookHref(reference.bookCode))}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
  noteAbove: { marginBottom: 8 },
  noteBelow: { marginTop: 8 },
  notCited: { paddingTop: 24 },
});
