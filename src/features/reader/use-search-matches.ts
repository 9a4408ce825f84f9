import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useContent } from '../../content/content-context';
import { getMatchPattern } from '../../content/search/resolve-query';
import type { Passage } from '../../domain/library/passage';
import { findBestWindow } from '../../domain/search/create-snippet';
import { EMPTY_MATCH_PATTERN, findMatches } from '../../domain/search/find-matches';
import type { TextRange } from '../../domain/text/text-range';

/** About two lines of text, like the snippet that the user tapped. */
const BEST_WINDOW_LENGTH = 80;

interface SearchMatches {
  /** In the passage's title or, without one, its section title. */
  title: TextRange[];
  editorialHeading: TextRange[];
  body: TextRange[];
  /** Where the body matches best. */
  bestOffset: number | undefined;
}

/** Returns what the search in the route's `query` parameter matches in `passage`. */
export function useSearchMatches(passage: Passage): SearchMatches {
  const { query } = useLocalSearchParams<{ query?: string }>();
  const { database } = useContent();
  return useMemo(() => {
    const pattern = typeof query === 'string' ? getMatchPattern(database, query) : EMPTY_MATCH_PATTERN;
    const body = findMatches(passage.body, pattern);
    return {
      title: findMatches(passage.title ?? passage.sectionTitle ?? '', pattern),
      editorialHeading: findMatches(passage.editorialHeading ?? '', pattern),
      body,
      bestOffset: findBestWindow(body, BEST_WINDOW_LENGTH)[0]?.start,
    };
  }, [database, passage, query]);
}
