import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Grip from 'lucide-react-native/icons/grip';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';

import { useContent } from '../../content/content-context';
import type { LibraryDocument, Section } from '../../domain/library/document';
import { IconButton } from '../../ui/icon-button';
import { jumpToRow } from '../../ui/indexed-list';
import { getDocumentSearchHref, getPassageHref } from '../../ui/navigation/hrefs';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { DocumentOverview } from './document-overview';
import { JumpSheet } from './jump-sheet';
import { TableOfContents } from './table-of-contents';
import { type ContentsEntry, useDocumentContents } from './use-document-contents';

const MIN_PASSAGE_COUNT_FOR_JUMP = 12;
/** Past this offset the overview's title has scrolled away, and the header shows the name. */
const TITLE_SCROLL_OFFSET = 80;

export function DocumentScreen() {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const document = useContent().findDocument(documentId);
  return document ? <DocumentView document={document} /> : <NotFoundScreen />;
}

function DocumentView({ document }: { document: LibraryDocument }) {
  const contents = useDocumentContents(document.id);
  const listRef = useRef<FlashListRef<ContentsEntry>>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);

  function openPassage(passageId: string) {
    setIsJumpSheetOpen(false);
    router.push(getPassageHref(passageId));
  }

  function scrollToSection(section: Section) {
    setIsJumpSheetOpen(false);
    const index = contents.entries.findIndex((entry) => entry.type === 'section' && entry.section === section);
    jumpToRow(listRef.current, index);
  }

  const actions = (
    <>
      <IconButton
        icon={Search}
        label="Search this document"
        onPress={() => router.push(getDocumentSearchHref(document.id))}
      />
      {document.passageCount >= MIN_PASSAGE_COUNT_FOR_JUMP && (
        <IconButton icon={Grip} label="Jump to" onPress={() => setIsJumpSheetOpen(true)} />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={isTitleHidden ? document.name : undefined} actions={actions} />}>
      <TableOfContents
        listRef={listRef}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        entries={document.passageCount > 1 ? contents.entries : []}
        header={<DocumentOverview document={document} contents={contents} />}
        onSelectPassage={openPassage}
      />
      {isJumpSheetOpen && (
        <JumpSheet
          contents={contents}
          onSelectSection={scrollToSection}
          onSelectPassage={openPassage}
          onClose={() => setIsJumpSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
