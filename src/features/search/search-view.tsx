import { useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useContent } from '../../content/content-context';
import { isSearchableText } from '../../domain/search/search-query';
import { SearchField } from '../../ui/search-field';
import { SCREEN_COLUMN } from '../../ui/theme/layout';
import { DocumentFilter } from './document-filter';
import { SearchResults } from './search-results';
import { SearchSuggestions } from './search-suggestions';
import { useRecordSearch } from './use-record-search';

export function SearchView({ initialDocumentId }: { initialDocumentId: string | null }) {
  const { getDocument } = useContent();
  const [text, setText] = useState('');
  const [documentId, setDocumentId] = useState(initialDocumentId);
  // Results are derived from the text while rendering, so those of an earlier text can never replace later ones.
  // Deferring them lets the field show each keystroke first.
  const searchedText = useDeferredValue(text);
  const recordSearch = useRecordSearch();

  function selectSuggestion(suggestion: string) {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <>
      <View style={[SCREEN_COLUMN, styles.field]}>
        <SearchField
          label="Search"
          placeholder={documentId ? `Search ${getDocument(documentId).name}` : 'Words, a verse or a citation'}
          value={text}
          autoFocus={initialDocumentId !== null}
          onChangeText={setText}
          onSubmitEditing={() => recordSearch(text)}
        />
      </View>
      <DocumentFilter documentId={documentId} onChange={setDocumentId} />
      {isSearchableText(searchedText) ? (
        <SearchResults text={searchedText} documentId={documentId} onChangeDocumentId={setDocumentId} />
      ) : (
        <SearchSuggestions onSelect={selectSuggestion} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: 6 } });
