import type { ScriptureReference } from '../scripture/reference';
import type { TextRange } from '../text/text-range';
import type { LibraryDocument } from './document';

export const REJECTION_LABEL = 'Rejection of errors';

/** What lists show of a passage. */
export interface PassageSummary {
  id: string;
  documentId: string;
  /** One-based position in the document. */
  sequence: number;
  sectionNumber: number | null;
  sectionTitle: string | null;
  /** The locator as cited: "33", "11.1", "3/4.R2", "Preface". Empty in a one-passage document. */
  number: string;
  /** "Q. 33", "Art. 23", "11.1". Empty in a one-passage document. */
  label: string;
  /** The catechism question or the article title. */
  title: string | null;
  editorialHeading: string | null;
  /** The opening words of the body. */
  excerpt: string;
  isRejection: boolean;
}

/** What orders and names a passage in its document. */
export type PassageLocator = Pick<PassageSummary, 'id' | 'sectionNumber' | 'number' | 'label' | 'isRejection'>;

export interface Passage extends PassageSummary {
  /** "Question 33", "Lord’s Day 2 · Question 3", "Chapter 11 · Paragraph 1". Empty in a one-passage document. */
  longLabel: string;
  /** Paragraphs separated by one line feed, without proof markers. */
  body: string;
}

export type PassageField = 'title' | 'body';

export interface ProofReference extends ScriptureReference {
  isSuspectedMisprint: boolean;
}

export interface Proof {
  /** One-based position in the passage. */
  number: number;
  /** The text to which `markerOffset` and `proofSpan` refer. */
  field: PassageField;
  markerOffset: number;
  proofSpan: TextRange;
  /** The text of `proofSpan`, shortened and punctuated for display on its own. */
  proofSpanExcerpt: string;
  references: ProofReference[];
}

/** Returns "Shorter Catechism 33". */
export function formatCitation(document: LibraryDocument, passage: PassageLocator): string {
  return appendNumber(document.name, passage);
}

/** Returns the citation for text that leaves the app, with the rejection label and any required credit. */
export function formatFullCitation(document: LibraryDocument, passage: PassageSummary): string {
  const citation = appendNumber(document.title, passage) + (passage.isRejection ? ` (${REJECTION_LABEL})` : '');
  return appendCredit(citation, document);
}

/** Returns the passage and its citation as plain text, for the clipboard and the share sheet. */
export function formatPassageText(document: LibraryDocument, passage: Passage): string {
  return [...listParagraphs(passage), `— ${formatFullCitation(document, passage)}`].join('\n\n');
}

/** Returns "Heidelberg Catechism, Lord’s Day 10", with any required credit. */
export function formatSectionCitation(document: LibraryDocument, sectionLabel: string): string {
  return appendCredit(`${document.title}, ${sectionLabel}`, document);
}

/** Returns the labelled `passages` of one section as plain text, with one citation at the end. */
export function formatSectionText(document: LibraryDocument, sectionLabel: string, passages: Passage[]): string {
  const passageTexts = passages.map((passage) => `${passage.label}. ${listParagraphs(passage).join('\n\n')}`);
  return [...passageTexts, `— ${formatSectionCitation(document, sectionLabel)}`].join('\n\n');
}

function listParagraphs({ title, body }: Passage): string[] {
  return [...(title ? [title] : []), ...body.split('\n')];
}

function appendCredit(citation: string, { credit }: LibraryDocument): string {
  return credit ? `${citation}. ${credit}` : citation;
}

function appendNumber(documentName: string, { number }: PassageLocator): string {
  if (number === '') return documentName;
  return /^\d/.test(number) ? `${documentName} ${number}` : `${documentName}, ${number}`;
}
