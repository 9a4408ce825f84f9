import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listComparePairs } from '../../content/comparison-queries';
import { useContent } from '../../content/content-context';
import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { Notice } from '../../ui/notice';
import { SCREEN_COLUMN, SCREEN_MARGIN } from '../../ui/theme/layout';
import { STATUS_LABELS } from './compare-labels';
import { MergedPair, SideBySidePair } from './compare-pair';
import { DiffLegend } from './diff-text';
import { type UnchangedFilterProps, UnchangedToggle } from './unchanged-toggle';

interface ChapterChangesProps extends UnchangedFilterProps {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
  /** In view when the list first appears. */
  linkedPairId: number | undefined;
  isSideBySide: boolean;
  footer: ReactElement;
}

/** The diff of one chapter pair, paragraph by paragraph. */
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
  const linkedIndex = listedPairs.findIndex(({ id }) => id === linkedPairId);
  const columnStyle = isSideBySide ? styles.wideColumn : SCREEN_COLUMN;
  const Pair = isSideBySide ? SideBySidePair : MergedPair;

  return (
    <FlashList
      data={listedPairs}
      keyExtractor={(pair) => String(pair.id)}
      initialScrollIndex={linkedIndex > 0 ? linkedIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={[columnStyle, styles.header]}>
          <View style={styles.legendRow}>
            <DiffLegend documents={documents} />
            <UnchangedToggle
              itemNoun="paragraph"
              hiddenCount={pairs.length - listedPairs.length}
              {...unchangedFilter}
            />
          </View>
          <ChapterNotice documents={documents} chapterPair={chapterPair} />
        </View>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View style={columnStyle}>
          <Pair documents={documents} pair={item} />
        </View>
      )}
    />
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
  wideColumn: { paddingHorizontal: 2 * SCREEN_MARGIN },
  header: { gap: 8, paddingTop: 2 },
  legendRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
