import { type Citation, type CitingDocument, type CitingPassage, groupCitations } from '../../domain/library/citation';
import { isWholeChapter, type ScriptureReference } from '../../domain/scripture/reference';
import type { Verse } from '../../domain/scripture/verse';

const MIN_PASSAGE_COUNT_FOR_DOCUMENT_LINKS = 20;

export interface CitingPassageRowData extends CitingPassage {
  type: 'citingPassage';
  isFirstOfDocument: boolean;
  isLastOfDocument: boolean;
}

export type VerseDetailRow =
  | { type: 'verse'; verse: Verse }
  | { type: 'contextLink' }
  | { type: 'heading'; text: string }
  | { type: 'documentLinks'; documents: CitingDocument[] }
  | { type: 'notCited' }
  | CitingPassageRowData;

/** Flattens Verse Detail into list rows, since a chapter can have hundreds of citing passages. */
export function createVerseDetailRows(
  reference: ScriptureReference,
  verses: Verse[],
  citations: Citation[],
): VerseDetailRow[] {
  const { byVerse, byWholeChapter } = groupCitations(citations);
  const hasDocumentLinks = byVerse.flatMap(({ passages }) => passages).length >= MIN_PASSAGE_COUNT_FOR_DOCUMENT_LINKS;
  const rows = createVerseRows(verses);
  if (!isWholeChapter(reference)) rows.push({ type: 'contextLink' });
  if (citations.length === 0) rows.push({ type: 'notCited' });
  return [
    ...rows,
    ...createCitationRows(
      'Cited in these documents',
      byVerse,
      hasDocumentLinks ? [{ type: 'documentLinks', documents: byVerse }] : [],
    ),
    ...createCitationRows('Cited as a whole chapter', byWholeChapter),
  ];
}

export function createVerseRows(verses: Verse[]): VerseDetailRow[] {
  return verses.map((verse) => ({ type: 'verse', verse }));
}

function createCitationRows(
  heading: string,
  documents: CitingDocument[],
  leadingRows: VerseDetailRow[] = [],
): VerseDetailRow[] {
  const rows = documents.flatMap(({ passages }) =>
    passages.map((passage, index): VerseDetailRow => ({
      type: 'citingPassage',
      ...passage,
      isFirstOfDocument: index === 0,
      isLastOfDocument: index === passages.length - 1,
    })),
  );
  if (rows.length === 0) return [];
  return [{ type: 'heading', text: heading }, ...leadingRows, ...rows];
}
