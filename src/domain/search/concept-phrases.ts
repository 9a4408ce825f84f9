import { getConceptKey, isConnectiveTerm } from './search-index';
import type { QueryToken, SearchQuery } from './search-query';

const MAX_CONCEPT_WORD_COUNT = 6;
const MAX_COMPLETION_COUNT = 6;

/** Returns each run of the query's words under the key that a concept of that name would have. */
export function listConceptPhrases(query: SearchQuery): Map<string, QueryToken[]> {
  const tokens = query.tokens.filter((token) => !isConnectiveTerm(token.term));
  const phrasesByKey = new Map<string, QueryToken[]>();
  tokens.forEach((lastToken, lastIndex) => {
    for (let firstIndex = Math.max(0, lastIndex + 1 - MAX_CONCEPT_WORD_COUNT); firstIndex <= lastIndex; firstIndex++) {
      const phrase = tokens.slice(firstIndex, lastIndex + 1);
      const leadingTerms = phrase.slice(0, -1).map((token) => token.term);
      // One word alone is too little evidence for any but its likeliest completion.
      const completions = phrase.length > 1 ? lastToken.completions.slice(0, MAX_COMPLETION_COUNT) : [];
      for (const term of [lastToken.term, ...completions]) {
        phrasesByKey.set(getConceptKey([...leadingTerms, term]), phrase);
      }
    }
  });
  return phrasesByKey;
}
