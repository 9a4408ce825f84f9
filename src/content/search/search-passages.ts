import { listConceptPhrases } from '../../domain/search/concept-phrases';
import { createMatchPattern, type MatchPattern } from '../../domain/search/find-matches';
import { createPhraseRules } from '../../domain/search/phrase-rules';
import { rankPassages } from '../../domain/search/rank-passages';
import { formatCorrectedText } from '../../domain/search/search-query';
import type { Content } from '../content';
import { listConcepts, listPassageIds, listPhraseMatches, listPostings } from './index-queries';
import { resolveQuery } from './resolve-query';

export interface PassageSearch {
  /** The best passage first. */
  passageIds: string[];
  /** The topics that the text names. */
  topicIds: string[];
  /** The text that was searched in place of a misspelled one. */
  correctedText: string | null;
  matchPattern: MatchPattern;
}

/** Searches the words of `text` in one document, or in all when `documentId` is null. */
export function searchPassages(content: Content, text: string, documentId: string | null): PassageSearch {
  const { database } = content;
  const { query, indexedTerms } = resolveQuery(database, text);
  const rules = createPhraseRules(query);
  const ordinalsByRule = listPhraseMatches(
    database,
    rules.map((rule) => rule.expression),
  );
  const phrasesByKey = listConceptPhrases(query);
  const concepts = listConcepts(database, [...phrasesByKey.keys()]);

  const { ordinals, topicIds } = rankPassages(
    {
      passageCount: countPassages(content.documents),
      query,
      indexedTerms,
      listPostings: (terms) => listPostings(database, terms),
      phraseMatches: rules.map((rule, index) => ({ rule, ordinals: ordinalsByRule[index] ?? [] })),
      conceptPhrases: concepts.map((concept) => ({ concept, phrase: phrasesByKey.get(concept.key) ?? [] })),
    },
    getOrdinalRange(content, documentId),
  );
  return {
    passageIds: listPassageIds(database, ordinals),
    topicIds,
    correctedText: formatCorrectedText(query),
    matchPattern: createMatchPattern(query, indexedTerms),
  };
}

/** Ordinals start at 1 and follow the library order, so a document's passages are one range. */
function getOrdinalRange({ documents, getDocument }: Content, documentId: string | null): [number, number] {
  if (documentId === null) return [1, countPassages(documents)];
  const document = getDocument(documentId);
  const precedingCount = countPassages(documents.slice(0, documents.indexOf(document)));
  return [precedingCount + 1, precedingCount + document.passageCount];
}

function countPassages(documents: Content['documents']): number {
  return documents.reduce((count, document) => count + document.passageCount, 0);
}
