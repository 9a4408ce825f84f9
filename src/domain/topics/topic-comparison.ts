import { groupBy } from '../collections/group-by';
import type { LibraryDocument } from '../library/document';
import type { Passage } from '../library/passage';

export interface TopicPassage extends Passage {
  isPrimary: boolean;
}

export interface TopicColumn {
  document: LibraryDocument;
  passages: TopicPassage[];
}

export interface TopicComparison {
  /** One for each document that has a passage on the topic. */
  columns: TopicColumn[];
  /** "Not addressed" */
  unlinkedDocuments: LibraryDocument[];
}

/** Distributes `passages` over `documents`, keeping the order of both. */
export function createTopicComparison(documents: LibraryDocument[], passages: TopicPassage[]): TopicComparison {
  const passagesByDocumentId = groupBy(passages, (passage) => passage.documentId);
  return {
    columns: documents.flatMap((document) => {
      const documentPassages = passagesByDocumentId.get(document.id);
      return documentPassages ? [{ document, passages: documentPassages }] : [];
    }),
    unlinkedDocuments: documents.filter((document) => !passagesByDocumentId.has(document.id)),
  };
}
