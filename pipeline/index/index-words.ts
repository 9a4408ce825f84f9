import type { VocabularyWord } from '../../src/domain/search/search-index';
import { tokenizeText } from '../../src/domain/search/tokenize-text';

/** Returns the distinct words of `texts`, from which prefixes are completed and misspellings corrected. */
export function indexWords(texts: string[]): VocabularyWord[] {
  const vocabulary = new Map<string, VocabularyWord>();
  for (const { word, term } of texts.flatMap(tokenizeText)) {
    vocabulary.set(word, { word, term, occurrenceCount: (vocabulary.get(word)?.occurrenceCount ?? 0) + 1 });
  }
  return [...vocabulary.values()];
}
