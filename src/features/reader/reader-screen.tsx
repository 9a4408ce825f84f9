import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassage, findPassageBySequence } from '../../content/passage-queries';
import type { Passage } from '../../domain/library/passage';
import { createPassageTarget } from '../../domain/saved-items/target';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { useReportFailure } from '../../ui/snackbar';
import { useIsWideLayout } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { useUserData } from '../../user-data/user-data-context';
import { PracticeButton } from '../learn';
import { TableOfContents, useDocumentContents } from '../library';
import { BookmarkButton, NoteButton, ReadingListButton } from '../saved-items';
import { PassagePage } from './passage-page';
import { ReaderFooter } from './reader-footer';
import { ReaderHeader } from './reader-header';
import { SwipeNavigator } from './swipe-navigator';

export function ReaderScreen() {
  const { passageId } = useLocalSearchParams<{ passageId: string }>();
  const { database } = useContent();
  const passage = useMemo(() => findPassage(database, passageId), [database, passageId]);
  return passage ? <ReaderView passage={passage} /> : <NotFoundScreen />;
}

function ReaderView({ passage }: { passage: Passage }) {
  const styles = useStyles();
  const { database, getDocument } = useContent();
  const document = getDocument(passage.documentId);
  const hasSidebar = useIsWideLayout() && document.passageCount > 1;
  const previousPassage = findPassageBySequence(database, document.id, passage.sequence - 1);
  const nextPassage = findPassageBySequence(database, document.id, passage.sequence + 1);
  useRecordLastRead(passage.id);

  return (
    <Screen
      header={<ReaderHeader document={document} passage={passage} />}
      footer={
        <ReaderFooter previousPassage={previousPassage} nextPassage={nextPassage} onSelectPassage={showPassage}>
          <BookmarkButton target={createPassageTarget(passage.id)} />
          <NoteButton target={createPassageTarget(passage.id)} />
          <ReadingListButton passageIds={[passage.id]} />
          <PracticeButton passage={passage} />
        </ReaderFooter>
      }
      isFooterRaised
    >
      <View style={styles.columns}>
        {hasSidebar && <Sidebar passage={passage} />}
        <SwipeNavigator
          key={passage.id}
          onPrevious={previousPassage && (() => showPassage(previousPassage.id))}
          onNext={nextPassage && (() => showPassage(nextPassage.id))}
        >
          <PassagePage document={document} passage={passage} />
        </SwipeNavigator>
      </View>
    </Screen>
  );
}

function Sidebar({ passage }: { passage: Passage }) {
  const { entries } = useDocumentContents(passage.documentId);
  return (
    <View style={useStyles().sidebar}>
      <TableOfContents entries={entries} currentPassageId={passage.id} onSelectPassage={showPassage} />
    </View>
  );
}

/** Changes the passage of the current route, so that paging adds nothing to the back stack. */
function showPassage(passageId: string): void {
  router.setParams({ passageId, query: undefined });
}

function useRecordLastRead(passageId: string): void {
  const { uiState } = useUserData();
  const reportFailure = useReportFailure();
  useFocusEffect(
    useCallback(
      () => reportFailure(uiState.setValue('lastReadPassageId', passageId), 'Couldn’t save your place'),
      [passageId, reportFailure, uiState],
    ),
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 320, borderRightWidth: 1, borderRightColor: colors.border },
}));
