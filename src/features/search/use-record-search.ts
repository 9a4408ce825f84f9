import { useCallback } from 'react';

import { addRecentSearch } from '../../domain/search/add-recent-search';
import { isSearchableText } from '../../domain/search/search-query';
import { useReportFailure } from '../../ui/use-report-failure';
import { useUserData } from '../../user-data/user-data-context';

/** Returns a function that stores a text as the most recent search. */
export function useRecordSearch(): (text: string) => void {
  const { uiState } = useUserData();
  const reportFailure = useReportFailure();
  return useCallback(
    (text) => {
      if (!isSearchableText(text)) return;
      const recentSearches = addRecentSearch(uiState.getValue().recentSearches, text);
      reportFailure(uiState.setValue('recentSearches', recentSearches), 'Couldn’t save this search');
    },
    [reportFailure, uiState],
  );
}
