import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { formatCount } from '../../domain/text/format-count';
import { DeferredRows } from '../../ui/deferred-rows';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { formatChapterChange, formatChapterNumbers, getChapterTitle } from './compare-labels';
import { StatusLabel } from './status-label';
import { type UnchangedFilterProps, UnchangedToggle } from './unchanged-toggle';

/** About as many as fill the sheet on a phone. */
const INITIAL_ROW_COUNT = 8;

interface ChapterSheetProps extends UnchangedFilterProps {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
  listedChapterPairs: ChapterPair[];
  hiddenCount: number;
  onSelect: (chapterPairNumber: number) => void;
  onClose: () => void;
}

/** All chapter pairs, with how much each changed. */
export function ChapterSheet(props: ChapterSheetProps) {
  const { documents, chapterPair, listedChapterPairs, onSelect, onClose, ...toggleProps } = props;
  const currentRowRef = useRef<View>(null);

  function selectChapterPair({ number }: ChapterPair) {
    onClose();
    onSelect(number);
  }

  return (
    <Sheet title="Chapters" currentItemRef={currentRowRef} onClose={onClose}>
      <View style={styles.sheetHeader}>
        <Text variant="caption" color="textSecondary">
          {formatCount(listedChapterPairs.length, 'chapter')}
        </Text>
        <UnchangedToggle itemNoun="chapter" {...toggleProps} />
      </View>
      <DeferredRows initialCount={INITIAL_ROW_COUNT}>
        {listedChapterPairs.map((listedPair) => (
          <View key={listedPair.number} ref={listedPair === chapterPair ? currentRowRef : undefined}>
            <ChapterRow
              documents={documents}
              chapterPair={listedPair}
              isCurrent={listedPair === chapterPair}
              onPress={() => selectChapterPair(listedPair)}
            />
          </View>
        ))}
      </DeferredRows>
    </Sheet>
  );
}

interface ChapterRowProps extends Pick<ChapterSheetProps, 'documents' | 'chapterPair'> {
  isCurrent: boolean;
  onPress: () => void;
}

function ChapterRow({ documents, chapterPair, isCurrent, onPress }: ChapterRowProps) {
  const { sections, status, changedFraction } = chapterPair;
  const change = (
    <View style={styles.change}>
      <StatusLabel status={status} text={formatChapterChange(chapterPair)} />
      {sections.base && sections.revision && <ProgressBar fraction={changedFraction} />}
    </View>
  );
  return (
    <ListRow isCurrent={isCurrent} trailing={change} onPress={onPress} style={styles.row}>
      <Text variant="caption" color={isCurrent ? 'primary' : 'textSecondary'}>
        {formatChapterNumbers(chapterPair, documents)}
      </Text>
      <Text variant={isCurrent ? 'compactPassageTitle' : 'excerpt'} color={isCurrent ? 'primary' : 'text'}>
        {getChapterTitle(chapterPair)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  sheetHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  row: { paddingVertical: 10 },
  change: { minWidth: 92, maxWidth: '40%', gap: 6 },
});
