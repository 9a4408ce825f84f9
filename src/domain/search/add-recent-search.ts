import { truncateQuery } from './search-query';

const MAX_RECENT_SEARCH_COUNT = 6;

/** Returns `recentSearches` with `text` first, and without an earlier search that differs only in case. */
export function addRecentSearch(recentSearches: string[], text: string): string[] {
  const search = truncateQuery(text).replace(/\s+/g, ' ').trim();
  const otherSearches = recentSearches.filter((other) => other.toLowerCase() !== search.toLowerCase());
  return [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT);
}
