import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type Href, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { searchLibrary } from '../../content/search/search-library';
import { MAX_QUERY_LENGTH, truncateQuery } from '../../domain/search/search-query';
import { MessageView } from '../../ui/message-view';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { ResultRow } from './result-row';
import { ResultsHeader } from './results-header';
import { useRecordSearch } from './use-record-search';

interface SearchResultsProps {
  text: string;
  documentId: string | null;
  onChangeDocumentId: (documentId: string | null) => void;
}

export const SearchResults = memo(function SearchResults({ text, documentId, onChangeDocumentId }: SearchResultsProps) {
  const content = useContent();
  const outcome = useMemo(() => searchLibrary(content, text, documentId), [content, text, documentId]);
  const recordSearch = useRecordSearch();
  const listRef = useRef<FlashListRef<string>>(null);
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [outcome]);

  function openResult(href: Href) {
    Keyboard.dismiss();
    recordSearch(outcome.correctedText ?? text);
    router.push(href);
  }

  const readerOptions = outcome.kind === 'words' ? { query: truncateQuery(text) } : {};
  const isAnswered = outcome.shortcuts.length > 0 || outcome.problems.length > 0;
  const isFilterHidingResults = documentId !== null && outcome.kind === 'words';
  const noMatchesView = (
    <MessageView
      icon={SearchX}
      title="No matches"
      {...(documentId === null
        ? { message: 'Try fewer or different words, and leave out any quotation marks.' }
        : {
            message: `Only ${content.getDocument(documentId).name} was searched. Remove the filter to search the whole library.`,
            action: { label: 'Search all documents', onPress: () => onChangeDocumentId(null) },
          })}
    />
  );

  return (
    <FlashList
      ref={listRef}
      data={outcome.passageIds}
      renderItem={({ item: passageId }) => (
        <View style={SCREEN_COLUMN}>
          <ResultRow
            passageId={passageId}
            matchPattern={outcome.matchPattern}
            onPress={() => openResult(getPassageHref(passageId, readerOptions))}
          />
        </View>
      )}
      ListHeaderComponent={
        <ResultsHeader outcome={outcome} isTruncated={text.length > MAX_QUERY_LENGTH} onOpen={openResult} />
      }
      ListEmptyComponent={isFilterHidingResults || !isAnswered ? noMatchesView : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({ list: { paddingBottom: 24 } });
