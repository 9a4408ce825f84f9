import { type Href, router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { searchLibrary } from '../../content/search/search-library';
import { MAX_QUERY_LENGTH, truncateQuery } from '../../domain/search/search-query';
import { MessageView } from '../../ui/message-view';
import { getPassageHref } from '../../ui/navigation/hrefs';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { ResultRow } from './result-row';
import { ResultsHeader } from './results-header';
import { useRecordSearch } from './use-record-search';

const INITIAL_ROW_COUNT = 4;
const RENDERED_SCREEN_COUNT = 7;

interface SearchResultsProps {
  text: string;
  documentId: string | null;
  onChangeDocumentId: (documentId: string | null) => void;
}

export const SearchResults = memo(function SearchResults({ text, documentId, onChangeDocumentId }: SearchResultsProps) {
  const content = useContent();
  const outcome = useMemo(() => searchLibrary(content, text, documentId), [content, text, documentId]);
  const recordSearch = useRecordSearch();

  function openResult(href: Href) {
    Keyboard.dismiss();
    recordSearch(outcome.correctedText ?? text);
    router.push(href);
  }

  const readerOptions = outcome.kind === 'words' ? { query: outcome.relaxedText ?? truncateQuery(text) } : {};
  const hasShortcutsOrProblems = outcome.shortcuts.length > 0 || outcome.problems.length > 0;
  const isFilterHidingResults = documentId !== null && outcome.kind === 'words';
  const noMatchesView = (
    <MessageView
      icon={SearchX}
      title="No matches"
      {...(documentId === null
        ? { message: 'Try fewer or different words.' }
        : {
            message: `Only ${content.getDocument(documentId).name} was searched. Remove the filter to search the whole library.`,
            action: { label: 'Search all documents', onPress: () => onChangeDocumentId(null) },
          })}
    />
  );

  return (
    <FlatList
      // Each search is a new list, which starts at the top and renders one screenful before the next keystroke.
      key={`${documentId} ${text}`}
      data={outcome.passageIds}
      keyExtractor={(passageId) => passageId}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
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
        <ResultsHeader
          outcome={outcome}
          isTruncated={text.length > MAX_QUERY_LENGTH}
          isFiltered={documentId !== null}
          onOpen={openResult}
        />
      }
      ListEmptyComponent={isFilterHidingResults || !hasShortcutsOrProblems ? noMatchesView : null}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({ list: { paddingBottom: 24 } });
