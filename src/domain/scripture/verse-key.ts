import { BOOKS, getBook } from './books';
import type { ScriptureReference, VerseLocation } from './reference';

// A verse key is the integer BBCCCVVV (book index, chapter, verse), so keys sort in canonical order.
const BOOK_MULTIPLIER = 1_000_000;
const CHAPTER_MULTIPLIER = 1_000;
const MAX_VERSE_NUMBER = 999;

export function encodeVerseKey({ bookCode, chapter, verse }: VerseLocation): number {
  return BOOKS.indexOf(getBook(bookCode)) * BOOK_MULTIPLIER + chapter * CHAPTER_MULTIPLIER + verse;
}

export function decodeVerseKey(verseKey: number): VerseLocation {
  const book = BOOKS[Math.floor(verseKey / BOOK_MULTIPLIER)];
  if (!book) throw new Error(`Verse key ${verseKey} is outside the canon`);
  return {
    bookCode: book.code,
    chapter: Math.floor((verseKey % BOOK_MULTIPLIER) / CHAPTER_MULTIPLIER),
    verse: verseKey % CHAPTER_MULTIPLIER,
  };
}

/** Returns the inclusive bounds of the keys of the verses in `reference`. */
export function getVerseKeyRange(reference: ScriptureReference): [firstKey: number, lastKey: number] {
  const { bookCode, startChapter, startVerse, endChapter, endVerse } = reference;
  return [
    encodeVerseKey({ bookCode, chapter: startChapter, verse: startVerse ?? 1 }),
    encodeVerseKey({ bookCode, chapter: endChapter, verse: endVerse ?? MAX_VERSE_NUMBER }),
  ];
}

/** Returns the keys of the verses that must exist for `reference` to be valid: its two endpoints. */
export function getEndpointVerseKeys(reference: ScriptureReference): [startKey: number, endKey: number] {
  return getVerseKeyRange({ ...reference, endVerse: reference.endVerse ?? 1 });
}

/** Returns every key from the first to the last of `reference`, including those that belong to no verse. */
export function listVerseKeys(reference: ScriptureReference): number[] {
  const [firstKey, lastKey] = getVerseKeyRange(reference);
  return Array.from({ length: lastKey - firstKey + 1 }, (_, index) => firstKey + index);
}
