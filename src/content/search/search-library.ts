import type { LibraryDocument } from '../../domain/library/document';
import type { PassageLocator } from '../../domain/library/passage';
import type { Topic } from '../../domain/library/topic';
import type { Book } from '../../domain/scripture/books';
import type { ScriptureReference } from '../../domain/scripture/reference';
import { EMPTY_MATCH_PATTERN } from '../../domain/search/find-matches';
import { MAX_RESULT_COUNT } from '../../domain/search/rank-passages';
import { removeQuotationMarks, truncateQuery } from '../../domain/search/search-query';
import type { Content } from '../content';
import { listCitingPassageIds } from '../scripture-queries';
import { findTopic } from '../topic-queries';
import { detectCitation } from './detect-citation';
import { detectBook, detectVerses } from './detect-verses';
import { type PassageSearch, searchPassages } from './search-passages';

/** Something that the text names, which is offered above the passages. */
export type Shortcut =
  | { type: 'verse'; reference: ScriptureReference }
  | { type: 'book'; book: Book }
  | { type: 'passage'; passage: PassageLocator; title: string }
  | { type: 'document'; document: LibraryDocument }
  | { type: 'topic'; topic: Topic };

export interface SearchOutcome extends SearchMatches {
  typedText: string;
}

interface SearchMatches extends Omit<PassageSearch, 'topicIds'> {
  /** How the text was read. The passages match its words, cite its verses, or are the ones that it cites. */
  kind: 'words' | 'verses' | 'citation';
  shortcuts: Shortcut[];
  /** Why a typed verse or citation does not exist. */
  problems: string[];
  /** The text without its quotation marks, when that was searched because no passage has the quoted phrase. */
  relaxedText: string | null;
}

const NO_WORD_MATCHES = { correctedText: null, relaxedText: null, matchPattern: EMPTY_MATCH_PATTERN };

/** Answers whatever was typed into Search. `documentId` is the document filter, or null for all documents. */
export function searchLibrary(content: Content, typedText: string, documentId: string | null): SearchOutcome {
  return { typedText, ...findSearchMatches(content, truncateQuery(typedText), documentId) };
}

function findSearchMatches(content: Content, text: string, documentId: string | null): SearchMatches {
  const { database } = content;

  const citation = detectCitation(content, text, documentId);
  if (citation.passageGroups.length > 0) {
    const shortcuts = citation.passageGroups.map(({ title, passages: [passage] }): Shortcut => ({
      type: 'passage',
      passage,
      title,
    }));
    const passageIds = citation.passageGroups.flatMap((group) => group.passages.map((passage) => passage.id));
    return { kind: 'citation', shortcuts, problems: citation.problems, passageIds, ...NO_WORD_MATCHES };
  }

  const { references, problems } = detectVerses(database, text);
  if (references.length > 0 || problems.length > 0) {
    const shortcuts = references.map((reference): Shortcut => ({ type: 'verse', reference }));
    const citingPassageIds = references.flatMap((reference) => listCitingPassageIds(database, reference, documentId));
    const passageIds = [...new Set(citingPassageIds)].slice(0, MAX_RESULT_COUNT);
    return { kind: 'verses', shortcuts, problems, passageIds, ...NO_WORD_MATCHES };
  }
  if (citation.problems.length > 0) {
    return { kind: 'citation', shortcuts: [], problems: citation.problems, passageIds: [], ...NO_WORD_MATCHES };
  }

  const { topicIds, ...passageSearch } = searchWords(content, text, documentId);
  const book = detectBook(text);
  const topics = citation.documents.length > 0 ? [] : topicIds.flatMap((topicId) => findTopic(database, topicId) ?? []);
  const shortcuts: Shortcut[] = [
    ...(book ? [{ type: 'book', book } as const] : []),
    ...citation.documents.map((document): Shortcut => ({ type: 'document', document })),
    ...topics.map((topic): Shortcut => ({ type: 'topic', topic })),
  ];
  return { kind: 'words', shortcuts, problems: [], ...passageSearch };
}

function searchWords(content: Content, text: string, documentId: string | null) {
  const exactSearch = searchPassages(content, text, documentId);
  const relaxedText = removeQuotationMarks(text);
  if (exactSearch.passageIds.length > 0 || relaxedText === text) return { ...exactSearch, relaxedText: null };
  return { ...searchPassages(content, relaxedText, documentId), relaxedText };
}
