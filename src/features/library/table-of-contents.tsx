import { type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { type ScrollViewProps, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassage } from '../../content/passage-queries';
import type { Section } from '../../domain/library/document';
import type { PassageLocator } from '../../domain/library/passage';
import { createPassageTarget } from '../../domain/saved-items/target';
import { EditorialHeading } from '../../ui/editorial-heading';
import { IndexedList, jumpToRow } from '../../ui/indexed-list';
import { ListRow } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useTheme } from '../../ui/theme/theme';
import { RejectionLabel } from '../../ui/warning-label';
import { ReadingListButton, SavedMarks } from '../saved-items';
import type { ContentsEntry } from './use-document-contents';

const NUMBER_COLUMN_WIDTH = 30;
/** As many as show beneath the Document screen's header. */
const INITIAL_ENTRY_COUNT = 4;

interface TableOfContentsProps extends Pick<ScrollViewProps, 'onScroll'> {
  entries: ContentsEntry[];
  header?: ReactElement;
  /** Marked, and kept in view. */
  currentPassageId?: string;
  onSelectPassage: (passageId: string) => void;
  listRef: RefObject<FlashListRef<ContentsEntry> | null>;
}

export function TableOfContents({
  entries,
  header,
  currentPassageId,
  onSelectPassage,
  onScroll,
  listRef,
}: TableOfContentsProps) {
  const currentIndex = entries.findIndex((entry) => entry.type === 'passage' && entry.passage.id === currentPassageId);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const list = listRef.current;
    if (!isLoaded || !list || currentIndex < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const isInView = startIndex < currentIndex && currentIndex < endIndex;
    if (!isInView) jumpToRow(list, currentIndex, 0.3);
  }, [currentIndex, isLoaded, listRef]);

  return (
    <IndexedList
      ref={listRef}
      rows={entries}
      initialRowCount={header ? INITIAL_ENTRY_COUNT : 0}
      header={header}
      onLoad={() => setIsLoaded(true)}
      onScroll={onScroll}
      renderRow={(entry) =>
        entry.type === 'section' ? (
          <SectionRow section={entry.section} passages={entry.passages} />
        ) : (
          <PassageRow
            passageId={entry.passage.id}
            isCurrent={entry.passage.id === currentPassageId}
            onPress={() => onSelectPassage(entry.passage.id)}
          />
        )
      }
    />
  );
}

function SectionRow({ section, passages }: { section: Section; passages: PassageLocator[] }) {
  return (
    <View style={[SCREEN_COLUMN, styles.section, section.title !== null && styles.titledSection]}>
      <View style={styles.sectionTitles}>
        <Heading variant="overline" color="textSecondary">
          {section.label}
        </Heading>
        {section.title && <Text variant="title">{section.title}</Text>}
      </View>
      <View style={styles.sectionButton}>
        <ReadingListButton passageIds={passages.map((passage) => passage.id)} groupLabel={section.label} />
      </View>
    </View>
  );
}

interface PassageRowProps {
  passageId: string;
  isCurrent: boolean;
  onPress: () => void;
}

/** Reads its own passage, so that opening a document loads the text of the visible rows only. */
function PassageRow({ passageId, isCurrent, onPress }: PassageRowProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const passage = findPassage(useContent().database, passageId);
  if (!passage) return null;

  // The section row above already gives the chapter, and a named passage has no number.
  const number = /R?\d[\d–]*$/.exec(passage.number)?.[0];
  return (
    <View style={[SCREEN_COLUMN, isCurrent && { backgroundColor: colors.primaryContainer }]}>
      <ListRow
        isCurrent={isCurrent}
        onPress={onPress}
        style={styles.passage}
        leading={
          <Text variant="title" color="primary" style={[styles.number, { minWidth: NUMBER_COLUMN_WIDTH * fontScale }]}>
            {number}
          </Text>
        }
        trailing={<SavedMarks target={createPassageTarget(passage.id)} />}
      >
        {passage.isRejection && <RejectionLabel />}
        {passage.editorialHeading && (
          <EditorialHeading style={styles.editorialHeading}>{passage.editorialHeading}</EditorialHeading>
        )}
        <Text
          variant="excerpt"
          color={passage.editorialHeading ? 'textSecondary' : 'text'}
          numberOfLines={passage.editorialHeading ? 1 : 2}
        >
          {passage.title ?? passage.excerpt}
        </Text>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: 12 },
  titledSection: { paddingTop: 24 },
  sectionButton: { marginRight: -12 },
  sectionTitles: { flex: 1, alignSelf: 'center', gap: 4, paddingVertical: 4 },
  passage: { alignItems: 'flex-start', gap: 8 },
  number: { fontSize: 15, lineHeight: 25 },
  editorialHeading: { fontSize: 15, paddingTop: 2 },
});
