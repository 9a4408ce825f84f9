import { getBook } from '../../domain/scripture/books';
import { createChapterReference, formatReference, type ScriptureReference } from '../../domain/scripture/reference';
import { parseVerseRanges, type VerseRange } from '../../domain/search/parse-verse-ranges';
import { formatCount } from '../../domain/text/format-count';
import type { SqlDatabase } from '../../services/sql-database';
import { type ChapterStatistics, listChapters } from '../scripture-queries';

export interface VerseDetection {
  references: ScriptureReference[];
  /** For each typed reference that does not exist, a line that says why. */
  problems: string[];
}

export function detectVerses(database: SqlDatabase, text: string): VerseDetection {
  const detection: VerseDetection = { references: [], problems: [] };
  for (const range of parseVerseRanges(text)) {
    const chapters = listChapters(database, range.start.bookCode);
    const problem = findProblem(range, chapters);
    if (problem) detection.problems.push(problem);
    else detection.references.push(createReference(range, chapters));
  }
  return detection;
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
