import type { ChapterPair, ComparePair } from '../../src/domain/compare/comparison';
import type { LibraryDocument, Section } from '../../src/domain/library/document';
import type { Passage, Proof } from '../../src/domain/library/passage';
import type { Topic, TopicLink } from '../../src/domain/library/topic';
import type { Bible } from '../parse/parse-bible';
import type { SearchLexicon } from './assemble-search-lexicon';

export interface AssembledPassage extends Omit<Passage, 'editorialHeading'> {
  proofs: Proof[];
}

export interface AssembledDocument {
  document: LibraryDocument;
  sections: Section[];
  passages: AssembledPassage[];
}

export type PassagesById = ReadonlyMap<string, AssembledPassage>;

/** The validated content, from which the database is written. */
export interface Library {
  isSample: boolean;
  bible: Bible;
  documents: AssembledDocument[];
  /** Every passage, in library order. */
  passagesById: PassagesById;
  topics: Topic[];
  topicLinks: TopicLink[];
  searchLexicon: SearchLexicon;
  editorialHeadings: ReadonlyMap<string, string>;
  relatedPassageIds: ReadonlyMap<string, string[]>;
  chapterPairs: ChapterPair[];
  comparePairs: ComparePair[];
}
