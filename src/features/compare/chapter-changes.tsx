import { type ReactElement, useMemo, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { listComparePairs } from '../../content/comparison-queries';
import { useContent } from '../../content/content-context';
import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { Deferred } from '../../ui/deferred';
import { Notice } from '../../ui/notice';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { useDeferredSlice } from '../../ui/use-deferred-slice';
import { MergedTitle, SideBySideTitles } from './chapter-titles';
import { STATUS_LABELS } from './compare-labels';
import { MergedPair, SideBySidePair } from './compare-pair';
import { DiffLegend } from './diff-text';
import { WIDE_COLUMN } from './side-by-side';
import { type UnchangedFilterProps, UnchangedToggle } from './unchanged-toggle';

const INITIAL_PAIR_COUNT = 2;

interface ChapterChangesProps extends UnchangedFilterProps {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
  /** In view when the list first appears. */
  linkedPairId: number | undefined;
  isSideBySide: boolean;
  footer: ReactElement;
}

/** The diff of one chapter pair, paragraph by paragraph. A chapter is short enough to render whole. */
export function ChapterChanges({
  documents,
  chapterPair,
  linkedPairId,
  isSideBySide,
  footer,
  ...unchangedFilter
}: ChapterChangesProps) {
  const { database } = useContent();
  const pairs = useMemo(() => listComparePairs(database, chapterPair.number), [database, chapterPair.number]);
  const listedPairs = pairs.filter(({ status }) => !unchangedFilter.isHidingUnchanged || status !== 'unchanged');
  const linkedIndex = Math.max(
    0,
    listedPairs.findIndex(({ id }) => id === linkedPairId),
  );
  const renderedPairs = useDeferredSlice(listedPairs, linkedIndex + INITIAL_PAIR_COUNT);
  const hasBothSides = chapterPair.sections.base !== null && chapterPair.sections.revision !== null;
  const Pair = isSideBySide ? SideBySidePair : MergedPair;
  const columnStyle = isSideBySide ? WIDE_COLUMN : SCREEN_COLUMN;
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledToLinkRef = useRef(false);

  // The first pair is in view already, with the legend above it.
  function scrollToLinkedPair({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledToLinkRef.current || linkedPairId === pairs[0]?.id) return;
    hasScrolledToLinkRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef}>
      <View style={[columnStyle, styles.header, !hasBothSides && styles.headerWithoutLegend]}>
        {hasBothSides && (
          <View style={styles.legendRow}>
            <DiffLegend documents={documents} />
            <UnchangedToggle
              itemNoun="paragraph"
              hiddenCount={pairs.length - listedPairs.length}
              {...unchangedFilter}
            />
          </View>
        )}
        <ChapterNotice documents={documents} chapterPair={chapterPair} />
        {isSideBySide ? (
          <SideBySideTitles documents={documents} chapterPair={chapterPair} />
        ) : (
          <MergedTitle chapterPair={chapterPair} />
        )}
      </View>
      {renderedPairs.map((pair) => (
        <View key={pair.id} onLayout={pair.id === linkedPairId ? scrollToLinkedPair : undefined} style={columnStyle}>
          <Pair documents={documents} pair={pair} />
        </View>
      ))}
      <Deferred>{footer}</Deferred>
    </ScrollView>
  );
}

function ChapterNotice({ documents, chapterPair }: Pick<ChapterChangesProps, 'documents' | 'chapterPair'>) {
  const title = STATUS_LABELS[chapterPair.status];
  switch (chapterPair.status) {
    case 'added':
      return <Notice title={title} message={`Only the ${documents.revision.name} has this chapter.`} />;
    case 'omitted':
      return <Notice title={title} message={`Only the ${documents.base.name} has this chapter.`} />;
    case 'unchanged':
      return <Notice title={title} message="Both documents have the same words in this chapter." />;
    case 'revised':
    case 'rewritten':
      return null;
  }
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingTop: 2 },
  headerWithoutLegend: { paddingTop: 8 },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
