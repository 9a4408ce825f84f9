import type { LibraryDocument, Section } from '../library/document';
import type { PassageSummary } from '../library/passage';
import type { ComparisonSide, DiffSegment } from './diff-segment';

export type ComparedDocuments = Record<ComparisonSide, LibraryDocument>;

export type ChangeStatus = 'unchanged' | 'revised' | 'rewritten' | 'added' | 'omitted';

export interface ChangeSummary {
  status: ChangeStatus;
  /** The inserted and deleted words as a share of the words of both sides, from 0 to 1. */
  changedFraction: number;
}

/** Two aligned chapters, or one that the other document lacks. */
export interface ChapterPair extends ChangeSummary {
  /** One-based position in the comparison. */
  number: number;
  sections: Record<ComparisonSide, Section | null>;
  titleDiff: DiffSegment[];
}

/** Aligned paragraphs. A side has several after a split or a merge, and none after an addition or an omission. */
export interface ComparePair extends ChangeSummary {
  id: number;
  chapterPairNumber: number;
  passages: Record<ComparisonSide, Pick<PassageSummary, 'id' | 'number'>[]>;
  diff: DiffSegment[];
}

/** Returns the two documents that the manifest pairs through `baseDocumentId`, if it pairs any. */
export function findComparedDocuments(documents: LibraryDocument[]): ComparedDocuments | undefined {
  const revision = documents.find((document) => document.baseDocumentId !== null);
  const base = documents.find((document) => document.id === revision?.baseDocumentId);
  return base && revision && { base, revision };
}

export function getPassageSide(pair: ComparePair, passageId: string): ComparisonSide {
  return pair.passages.base.some((passage) => passage.id === passageId) ? 'base' : 'revision';
}

export function getOppositeSide(side: ComparisonSide): ComparisonSide {
  return side === 'base' ? 'revision' : 'base';
}
