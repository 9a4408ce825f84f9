import { findBook, findBookByOsisCode, getBook } from './books';

export interface VerseLocation {
  bookCode: string;
  chapter: number;
  verse: number;
}

/** A verse, verse range, chapter or chapter range within one book. Both verses are null for whole chapters. */
export interface ScriptureReference {
  bookCode: string;
  startChapter: number;
  startVerse: number | null;
  endChapter: number;
  endVerse: number | null;
}

const REFERENCE_PATTERN = /^(\w+)\.([1-9]\d{0,2})(?:\.([1-9]\d{0,2}))?(?:-\1\.([1-9]\d{0,2})(?:\.([1-9]\d{0,2}))?)?$/;
const SINGLE_CHAPTER_BOOK_CODES = ['OBA', 'PHM', '2JN', '3JN', 'JUD'];

export function createVerseReference({ bookCode, chapter, verse }: VerseLocation): ScriptureReference {
  return { bookCode, startChapter: chapter, startVerse: verse, endChapter: chapter, endVerse: verse };
}

export function createChapterReference(bookCode: string, chapter: number): ScriptureReference {
  return { bookCode, startChapter: chapter, startVerse: null, endChapter: chapter, endVerse: null };
}

export function isWholeChapter(reference: ScriptureReference): boolean {
  return reference.startVerse === null;
}

export function isSingleVerse({ startChapter, startVerse, endChapter, endVerse }: ScriptureReference): boolean {
  return startVerse !== null && startChapter === endChapter && startVerse === endVerse;
}

/** Parses `ROM.8.28`, `ROM.8.28-ROM.8.30`, `ROM.8` or `HEB.8-HEB.10`. Does not check that the verses exist. */
export function parseReferenceId(referenceId: string): ScriptureReference | undefined {
  return parseReference(referenceId, (code) => findBook(code)?.code);
}

/** Parses the same forms as `parseReferenceId` with OSIS book codes: `1Cor.10.31`. */
export function parseOsisReference(osisReference: string): ScriptureReference | undefined {
  return parseReference(osisReference, (code) => findBookByOsisCode(code)?.code);
}

function parseReference(
  text: string,
  findBookCode: (code: string) => string | undefined,
): ScriptureReference | undefined {
  const [, code = '', startChapter, startVerse, endChapter, endVerse] = REFERENCE_PATTERN.exec(text) ?? [];
  const bookCode = findBookCode(code);
  const mixesChapterAndVerse = endChapter !== undefined && Boolean(startVerse) !== Boolean(endVerse);
  if (!bookCode || mixesChapterAndVerse) return undefined;

  const reference = {
    bookCode,
    startChapter: Number(startChapter),
    startVerse: startVerse ? Number(startVerse) : null,
    endChapter: Number(endChapter ?? startChapter),
    endVerse: startVerse ? Number(endVerse ?? startVerse) : null,
  };
  const chapterDifference = reference.endChapter - reference.startChapter;
  const verseDifference = (reference.endVerse ?? 0) - (reference.startVerse ?? 0);
  const isAscending = chapterDifference > 0 || (chapterDifference === 0 && verseDifference >= 0);
  return isAscending ? reference : undefined;
}

/** The inverse of `parseReferenceId`. The id of a single verse is its verse id. */
export function formatReferenceId(reference: ScriptureReference): string {
  const formatEndpoint = (chapter: number, verse: number | null) =>
    verse === null ? `${reference.bookCode}.${chapter}` : `${reference.bookCode}.${chapter}.${verse}`;
  const startId = formatEndpoint(reference.startChapter, reference.startVerse);
  const endId = formatEndpoint(reference.endChapter, reference.endVerse);
  return startId === endId ? startId : `${startId}-${endId}`;
}

/** Returns the display form with the full book name: "Romans 8:28–30". */
export function formatReference(reference: ScriptureReference): string {
  const isSinglePsalm = reference.bookCode === 'PSA' && reference.startChapter === reference.endChapter;
  return joinBookAndNumbers(isSinglePsalm ? 'Psalm' : getBook(reference.bookCode).name, reference);
}

/** Returns the display form with the abbreviated book name: "1 Cor 10:31". */
export function formatShortReference(reference: ScriptureReference): string {
  return joinBookAndNumbers(getBook(reference.bookCode).osisCode.replace(/^\d/, '$& '), reference);
}

function joinBookAndNumbers(bookName: string, reference: ScriptureReference): string {
  const { bookCode, startChapter, startVerse, endChapter, endVerse } = reference;
  const hasOneChapter = SINGLE_CHAPTER_BOOK_CODES.includes(bookCode);
  if (startVerse === null) {
    return hasOneChapter ? bookName : `${bookName} ${formatNumberRange(startChapter, endChapter)}`;
  }
  if (startChapter !== endChapter) return `${bookName} ${startChapter}:${startVerse}–${endChapter}:${endVerse}`;

  const verses = formatNumberRange(startVerse, endVerse ?? startVerse);
  return hasOneChapter ? `${bookName} ${verses}` : `${bookName} ${startChapter}:${verses}`;
}

function formatNumberRange(start: number, end: number): string {
  return start === end ? String(start) : `${start}–${end}`;
}
