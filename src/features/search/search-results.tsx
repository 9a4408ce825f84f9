import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { useContent } from '../../content/content-context';
import { searchLibrary } from '../../content/search/search-library';
import { getVirtualizationProps } from '../../ui/get-virtualization-props';
import { MessageView } from '../../ui/message-view';
import { ResultRow } from './result-row';
import { ResultsHeader } from './results-header';

/** As many rows as show above a phone's keyboard. */
const URGENT_ROW_COUNT = 3;

interface SearchResultsProps {
  text: string;
  documentId: string | null;
  onChangeDocumentId: (documentId: string | null) => void;
}

/** Results are derived from `text` while rendering, so those of an earlier text can never replace later ones. */
export function SearchResults({ text, documentId, onChangeDocumentId }: SearchResultsProps) {
  const content = useContent();
  const outcome = useMemo(() => searchLibrary(content, text, documentId), [content, text, documentId]);
  const listRef = useRef<FlatList<string>>(null);
  // A keystroke updates the first rows at once. The others follow in a render that the next keystroke interrupts.
  const deferredOutcome = useDeferredValue(outcome);
  const getRowOutcome = (index: number) => (index < URGENT_ROW_COUNT ? outcome : deferredOutcome);
  const passageIds = [
    ...outcome.passageIds.slice(0, URGENT_ROW_COUNT),
    ...deferredOutcome.passageIds.slice(URGENT_ROW_COUNT, outcome.passageIds.length),
  ];
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [outcome]);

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
      ref={listRef}
      data={passageIds}
      // With the rank as its key, a row keeps its views from one search to the next.
      keyExtractor={(_passageId, index) => String(index)}
      {...getVirtualizationProps(URGENT_ROW_COUNT)}
      renderItem={({ item: passageId, index }) => <ResultRow passageId={passageId} outcome={getRowOutcome(index)} />}
      ListHeaderComponent={<ResultsHeader outcome={outcome} isFiltered={documentId !== null} />}
      ListEmptyComponent={isFilterHidingResults || !hasShortcutsOrProblems ? noMatchesView : null}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 24 } });
