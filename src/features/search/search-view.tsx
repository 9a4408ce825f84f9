import { useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { prepareSearch } from '../../content/search/prepare-search';
import { isSearchableText } from '../../domain/search/search-query';
import { SearchField } from '../../ui/search-field';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { usePreload } from '../../ui/use-preload';
import { DocumentFilter } from './document-filter';
import { SearchResults } from './search-results';
import { SearchSuggestions } from './search-suggestions';
import { useRecordSearch } from './use-record-search';

export function SearchView({ initialDocumentId }: { initialDocumentId: string | null }) {
  const content = useContent();
  const [text, setText] = useState('');
  const [documentId, setDocumentId] = useState(initialDocumentId);
  const hasQuery = isSearchableText(text);
  // The first results only hide the suggestions. Unmounting them waits for the second render.
  const hadQuery = useDeferredValue(hasQuery);
  const recordSearch = useRecordSearch();
  usePreload(() => prepareSearch(content));

  function selectSuggestion(suggestion: string) {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <>
      <View style={[SCREEN_COLUMN, styles.field]}>
        <SearchField
          label="Search"
          placeholder={documentId ? `Search ${content.getDocument(documentId).name}` : 'Words, a verse or a citation'}
          value={text}
          autoFocus={initialDocumentId !== null}
          onChangeText={setText}
          onSubmitEditing={() => recordSearch(text)}
        />
      </View>
      <DocumentFilter documentId={documentId} onChange={setDocumentId} />
      {hasQuery && <SearchResults text={text} documentId={documentId} onChangeDocumentId={setDocumentId} />}
      {!(hasQuery && hadQuery) && (
        <View style={hasQuery ? styles.hidden : styles.suggestions}>
          <SearchSuggestions onSelect={selectSuggestion} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: 6 },
  suggestions: { flex: 1 },
  hidden: { display: 'none' },
});
