import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { useContent } from '../../content/content-context';
import { findPassage, findPassageBySequence } from '../../content/passage-queries';
import type { Passage, PassageSummary } from '../../domain/library/passage';
import { createPassageTarget } from '../../domain/saved-items/target';
import { Deferred } from '../../ui/deferred';
import { getPagingParams } from '../../ui/navigation/hrefs';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { type AdjacentPage, PagingFooter } from '../../ui/paging-footer';
import { Screen } from '../../ui/screen';
import { useIsWideLayout } from '../../ui/theme/layout';
import { createStylesHook } from '../../ui/theme/theme';
import { PracticeButton } from '../learn';
import { TableOfContents, useDocumentContents } from '../library';
import { BookmarkButton, NoteButton, ReadingListButton } from '../saved-items';
import { LastReadRecorder } from './last-read-recorder';
import { PassagePage } from './passage-page';
import { ReaderHeader } from './reader-header';
import { SwipeNavigator } from './swipe-navigator';

const SIDEBAR_WIDTH = 320;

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
  const previousPage = createPage(findPassageBySequence(database, document.id, passage.sequence - 1));
  const nextPage = createPage(findPassageBySequence(database, document.id, passage.sequence + 1));

  return (
    <Screen
      header={<ReaderHeader document={document} passage={passage} />}
      footer={
        <View style={hasSidebar && styles.besideSidebar}>
          <PagingFooter previousPage={previousPage} nextPage={nextPage}>
            <Deferred>
              <BookmarkButton target={createPassageTarget(passage.id)} />
              <NoteButton target={createPassageTarget(passage.id)} />
              <ReadingListButton passageIds={[passage.id]} />
              <PracticeButton passage={passage} />
            </Deferred>
          </PagingFooter>
        </View>
      }
      isFooterRaised
    >
      <View style={[styles.columns, hasSidebar && styles.topRule]}>
        {hasSidebar && <Sidebar passage={passage} />}
        <SwipeNavigator key={passage.id} onPrevious={previousPage?.onPress} onNext={nextPage?.onPress}>
          <PassagePage document={document} passage={passage} />
        </SwipeNavigator>
      </View>
      <Deferred>
        <LastReadRecorder passageId={passage.id} />
      </Deferred>
    </Screen>
  );
}

function Sidebar({ passage }: { passage: Passage }) {
  const { entries } = useDocumentContents(passage.documentId);
  const listRef = useRef(null);
  return (
    <View style={useStyles().sidebar}>
      <TableOfContents
        listRef={listRef}
        entries={entries}
        currentPassageId={passage.id}
        onSelectPassage={showPassage}
      />
    </View>
  );
}

function createPage(passage: PassageSummary | undefined): AdjacentPage | undefined {
  return passage && { text: passage.number, label: passage.label, onPress: () => showPassage(passage.id) };
}

/** Changes the passage of the current route, so that paging adds nothing to the back stack. */
function showPassage(passageId: string): void {
  router.setParams(getPagingParams(passageId));
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  topRule: { borderTopWidth: 1, borderTopColor: colors.border },
  besideSidebar: { paddingLeft: SIDEBAR_WIDTH },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderRightColor: colors.border },
}));
