import { findMatches } from '../../domain/search/find-matches';
import type { Content } from '../content';
import { findPassage } from '../passage-queries';
import { searchLibrary } from './search-library';

/** A reference, a prefix, and a phrase with a misspelling. Between them they run each stage of a search. */
const PREPARATION_QUERIES = ['John 1:1', 'ch', 'etternal life in gl'];
const HIGHLIGHTED_RESULT_COUNT = 3;

/** Builds the parsers, prepares the statements and stems the common words, so that the first keystrokes need not. */
export function prepareSearch(content: Content): void {
  for (const text of PREPARATION_QUERIES) {
    const { passageIds, matchPattern } = searchLibrary(content, text, null);
    for (const passageId of passageIds.slice(0, HIGHLIGHTED_RESULT_COUNT)) {
      findMatches(findPassage(content.database, passageId)?.body ?? '', matchPattern);
    }
  }
}
