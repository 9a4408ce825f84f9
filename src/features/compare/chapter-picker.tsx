import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChapterPair, ComparedDocuments } from '../../domain/compare/comparison';
import { formatCount } from '../../domain/text/format-count';
import { TouchableCard } from '../../ui/card';
import { DeferredRows } from '../../ui/deferred-rows';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { formatChapterChange, formatChapterNumbers, getChapterTitle } from './compare-labels';
import { StatusLabel } from './status-label';
import { type UnchangedFilterProps, UnchangedToggle } from './unchanged-toggle';

/** About as many as fill the sheet on a phone. */
const INITIAL_ROW_COUNT = 8;

interface ChapterPickerProps extends UnchangedFilterProps {
  documents: ComparedDocuments;
  chapterPair: ChapterPair;
  listedChapterPairs: ChapterPair[];
  hiddenCount: number;
  /** In the header, the picker has no card and its chapter title is the screen's heading. */
  isInHeader: boolean;
  onSelect: (chapterPairNumber: number) => void;
}

/** Names the current chapter pair, and opens a sheet of all of them with how much each changed. */
export function ChapterPicker({
  documents,
  chapterPair,
  listedChapterPairs,
  isInHeader,
  onSelect,
  ...toggleProps
}: ChapterPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentRowRef = useRef<View>(null);
  const numbers = formatChapterNumbers(chapterPair, documents);
  const title = getChapterTitle(chapterPair);
  const Trigger = isInHeader ? Touchable : TouchableCard;

  function selectChapterPair({ number }: ChapterPair) {
    setIsSheetOpen(false);
    onSelect(number);
  }

  return (
    <>
      <Trigger
        aria-label={`${numbers} ${title}, choose a chapter`}
        onPress={() => setIsSheetOpen(true)}
        style={isInHeader ? styles.headerButton : styles.cardButton}
      >
        <View style={styles.names}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {numbers}
          </Text>
          {isInHeader ? (
            <Heading level={1} variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Heading>
          ) : (
            <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          )}
        </View>
        <Icon icon={ChevronsUpDown} size={20} color="textSecondary" />
      </Trigger>
      {isSheetOpen && (
        <Sheet title="Chapters" currentItemRef={currentRowRef} onClose={() => setIsSheetOpen(false)}>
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
      )}
    </>
  );
}

interface ChapterRowProps extends Pick<ChapterPickerProps, 'documents' | 'chapterPair'> {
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
  cardButton: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  headerButton: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  names: { flex: 1, gap: 2 },
  sheetHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  row: { paddingVertical: 10 },
  change: { minWidth: 92, maxWidth: '40%', gap: 6 },
});
