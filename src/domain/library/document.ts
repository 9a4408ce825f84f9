export const DOCUMENT_KINDS = ['confession', 'catechism', 'creed', 'declaration'] as const;
type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const COVER_COLORS = ['blue', 'red', 'green', 'gold'] as const;
export type CoverColor = (typeof COVER_COLORS)[number];

export interface LibraryDocument {
  id: string;
  /** "Westminster Shorter Catechism" */
  title: string;
  /** "Shorter Catechism", for lists and headers. */
  name: string;
  /** "Shorter", for chips. */
  shortName: string;
  /** "WSC", for the cover. */
  abbreviation: string;
  kind: DocumentKind;
  groupName: string;
  coverColor: CoverColor;
  yearLabel: string;
  /** "107 questions"; null for a document without numbered parts. */
  sizeLabel: string | null;
  introduction: string;
  edition: string;
  license: string;
  /** The credit that the license requires wherever the text is shown or shared. */
  credit: string | null;
  passageCount: number;
  hasAudio: boolean;
  hasDeck: boolean;
  /** Whether the sections are the Lord's Days of a year. */
  hasWeeklyCycle: boolean;
  /** The document that this one revises, which makes the pair available in Compare. */
  baseDocumentId: string | null;
}

/** A table-of-contents group: a chapter, Lord's Day or head of doctrine. */
export interface Section {
  /** One-based position in the document. */
  number: number;
  /** "Chapter 11" */
  label: string;
  /** "Of Justification" */
  title: string | null;
}
