import { type Book, BOOKS, getBook } from '../../domain/scripture/books';
import {
  createChapterReference,
  formatReference,
  formatReferenceId,
  type ScriptureReference,
} from '../../domain/scripture/reference';
import { parseVerseRanges, type VerseRange } from '../../domain/search/parse-verse-ranges';
import { formatCount } from '../../domain/text/format-count';
import type { SqlDatabase } from '../../services/sql-database';
import { type ChapterStatistics, listChapters } from '../scripture-queries';

interface VerseDetection {
  references: ScriptureReference[];
  /** For each typed reference that does not exist, a line that says why. */
  problems: string[];
}

/** Repeated references and problems are returned once. */
export function detectVerses(database: SqlDatabase, text: string): VerseDetection {
  const references: ScriptureReference[] = [];
  const problems: string[] = [];
  for (const range of parseVerseRanges(text)) {
    const chapters = listChapters(database, range.start.bookCode);
    const problem = findProblem(range, chapters);
    if (problem) problems.push(problem);
    else references.push(createReference(range, chapters));
  }
  const referencesById = new Map(references.map((reference) => [formatReferenceId(reference), reference]));
  return { references: [...referencesById.values()], problems: [...new Set(problems)] };
}

/** Returns the book whose name is the whole of `text`. */
export function detectBook(text: string): Book | undefined {
  const name = text.trim().toLowerCase();
  return BOOKS.find((book) => book.name.toLowerCase() === name);
}

function findProblem({ start, end }: VerseRange, chapters: ChapterStatistics[]): string | undefined {
  if (start.bookCode !== end.bookCode) return 'A range must stay within one book';
  for (const { bookCode, chapter, verse } of [start, end]) {
    const verseCount = chapters[chapter - 1]?.verseCount;
    if (verseCount === undefined) return `${getBook(bookCode).name} has ${formatCount(chapters.length, 'chapter')}`;
    if (verse < 1 || verse > verseCount) {
      return `${formatReference(createChapterReference(bookCode, chapter))} has ${formatCount(verseCount, 'verse')}`;
    }
  }
  return undefined;
}

function createReference({ start, end }: VerseRange, chapters: ChapterStatistics[]): ScriptureReference {
  const isWholeChapters = start.verse === 1 && end.verse === chapters[end.chapter - 1]?.verseCount;
  return {
    bookCode: start.bookCode,
    startChapter: start.chapter,
    startVerse: isWholeChapters ? null : start.verse,
    endChapter: end.chapter,
    endVerse: isWholeChapters ? null : end.verse,
  };
}
