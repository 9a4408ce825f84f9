import { groupBy } from '../collections/group-by';
import { isWholeChapter } from '../scripture/reference';
import type { PassageSummary, ProofReference } from './passage';

/** One reference of one proof. */
export interface Citation {
  passage: PassageSummary;
  proofNumber: number;
  proofSpanExcerpt: string;
  reference: ProofReference;
}

export interface CitingPassage {
  passage: PassageSummary;
  proofNumbers: number[];
  /** The passage's citations, grouped by the words that they support. */
  proofSpans: { excerpt: string; references: ProofReference[] }[];
}

export interface CitingDocument {
  documentId: string;
  passages: CitingPassage[];
}

/**
 * Groups `citations` by document and passage. A passage appears once: under `byWholeChapter` only when all its
 * citations are of whole chapters.
 */
export function groupCitations(citations: Citation[]): Record<'byVerse' | 'byWholeChapter', CitingDocument[]> {
  const verseCitations = citations.filter((citation) => !isWholeChapter(citation.reference));
  const citingPassageIds = new Set(verseCitations.map((citation) => citation.passage.id));
  const chapterCitations = citations.filter((citation) => !citingPassageIds.has(citation.passage.id));
  return { byVerse: groupByDocument(verseCitations), byWholeChapter: groupByDocument(chapterCitations) };
}

function groupByDocument(citations: Citation[]): CitingDocument[] {
  const passages = [...groupBy(citations, (citation) => citation.passage.id).values()].map(createCitingPassage);
  return [...groupBy(passages, ({ passage }) => passage.documentId)].map(([documentId, documentPassages]) => ({
    documentId,
    passages: documentPassages,
  }));
}

function createCitingPassage(citations: [Citation, ...Citation[]]): CitingPassage {
  const proofSpans = [...groupBy(citations, (citation) => citation.proofSpanExcerpt)].map(([excerpt, group]) => ({
    excerpt,
    references: group.map((citation) => citation.reference),
  }));
  const proofNumbers = [...new Set(citations.map((citation) => citation.proofNumber))];
  return { passage: citations[0].passage, proofNumbers, proofSpans };
}
