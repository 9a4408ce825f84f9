import { type Href, router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { SearchOutcome } from '../../content/search/search-library';
import { useRecordSearch } from './use-record-search';

/** Returns a function that opens a result of `outcome` and records its search as recent. */
export function useOpenResult(outcome: SearchOutcome): (href: Href) => void {
  const recordSearch = useRecordSearch();
  return (href) => {
    Keyboard.dismiss();
    recordSearch(outcome.correctedText ?? outcome.typedText);
    router.push(href);
  };
}
