import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findComparePair, listChapterPairs } from '../../content/comparison-queries';
import { useContent } from '../../content/content-context';
import { type ComparedDocuments, type ComparePair, findComparedDocuments } from '../../domain/compare/comparison';
import { COMPARISON_SIDES } from '../../domain/compare/diff-segment';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_COLUMN, useIsWideLayout } from '../../ui/theme/layout';
import { useIsLandscapePhone } from '../../ui/theme/use-is-landscape-phone';
import { ChapterChanges } from './chapter-changes';
import { ChapterNavigation } from './chapter-navigation';
import { ChapterPicker } from './chapter-picker';
import { ChapterSheet } from './chapter-sheet';
import { ChapterText } from './chapter-text';
import { WIDE_COLUMN } from './side-by-side';

type CompareMode = 'sideBySide' | 'changes' | 'base' | 'revision';

export function CompareScreen() {
  const { passageId } = useLocalSearchParams<{ passageId?: string }>();
  const content = useContent();
  const documents = findComparedDocuments(content.documents);
  const linkedPair = useMemo(
    () => (passageId ? findComparePair(content.database, passageId) : undefined),
    [content.database, passageId],
  );
  if (!documents || (passageId && !linkedPair)) return <NotFoundScreen />;
  return <CompareView key={passageId} documents={documents} linkedPair={linkedPair} />;
}

interface CompareViewProps {
  documents: ComparedDocuments;
  /** The paragraph from which the Reader opened the screen. */
  linkedPair: ComparePair | undefined;
}

function CompareView({ documents, linkedPair }: CompareViewProps) {
  const { database } = useContent();
  const chapterPairs = useMemo(() => listChapterPairs(database), [database]);
  const [chapterPairNumber, setChapterPairNumber] = useState(linkedPair?.chapterPairNumber ?? 1);
  const [isHidingUnchanged, setIsHidingUnchanged] = useState(false);
  const [isChapterSheetOpen, setIsChapterSheetOpen] = useState(false);
  const isWideLayout = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const { mode, modeOptions, setMode } = useCompareMode(documents, isWideLayout);

  const chapterPair = chapterPairs.find(({ number }) => number === chapterPairNumber);
  if (!chapterPair) return <NotFoundScreen />;

  const listedChapterPairs = chapterPairs.filter(({ status }) => !isHidingUnchanged || status !== 'unchanged');
  const unchangedFilter = { isHidingUnchanged, onChangeHidingUnchanged: setIsHidingUnchanged };
  const navigation = (
    <ChapterNavigation chapterPairs={listedChapterPairs} chapterPair={chapterPair} onSelect={setChapterPairNumber} />
  );

  const chapterPicker = (
    <ChapterPicker
      documents={documents}
      chapterPair={chapterPair}
      isInHeader={isLandscapePhone}
      onPress={() => setIsChapterSheetOpen(true)}
    />
  );
  const modeControl = <SegmentedControl label="View" options={modeOptions} value={mode} onChange={setMode} />;
  const header = isLandscapePhone ? (
    <ScreenHeader title={chapterPicker} actions={<View style={styles.headerControl}>{modeControl}</View>} />
  ) : (
    <>
      <ScreenHeader title={`${documents.base.shortName} and ${documents.revision.shortName}`} />
      <View style={[isWideLayout ? WIDE_COLUMN : SCREEN_COLUMN, styles.controls]}>
        <View style={styles.control}>{chapterPicker}</View>
        <View style={styles.control}>{modeControl}</View>
      </View>
    </>
  );

  return (
    <Screen header={header}>
      {mode === 'base' || mode === 'revision' ? (
        <ChapterText
          key={`${chapterPair.number}-${mode}`}
          document={documents[mode]}
          section={chapterPair.sections[mode]}
          footer={navigation}
        />
      ) : (
        <ChapterChanges
          key={chapterPair.number}
          documents={documents}
          chapterPair={chapterPair}
          linkedPairId={linkedPair?.id}
          isSideBySide={mode === 'sideBySide'}
          footer={navigation}
          {...unchangedFilter}
        />
      )}
      {isChapterSheetOpen && (
        <ChapterSheet
          documents={documents}
          chapterPair={chapterPair}
          listedChapterPairs={listedChapterPairs}
          hiddenCount={chapterPairs.length - listedChapterPairs.length}
          onSelect={setChapterPairNumber}
          onClose={() => setIsChapterSheetOpen(false)}
          {...unchangedFilter}
        />
      )}
    </Screen>
  );
}

/** The mode starts as the first that the window offers, and returns to it when a rotation withdraws the chosen one. */
function useCompareMode(documents: ComparedDocuments, isWideLayout: boolean) {
  const [chosenMode, setMode] = useState<CompareMode>('sideBySide');
  const modeOptions: { value: CompareMode; label: string }[] = [
    ...(isWideLayout ? [{ value: 'sideBySide', label: 'Side by side' } as const] : []),
    { value: 'changes', label: 'Changes' },
    ...COMPARISON_SIDES.map((side) => ({ value: side, label: documents[side].shortName })),
  ];
  const mode = chosenMode === 'sideBySide' && !isWideLayout ? 'changes' : chosenMode;
  return { mode, modeOptions, setMode };
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 10,
    columnGap: 40,
    paddingBottom: 6,
  },
  // Both controls share a row where the window is wide enough.
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
  headerControl: { width: '50%', marginVertical: 6, marginLeft: 16, marginRight: 14 },
});
