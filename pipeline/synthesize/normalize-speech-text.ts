import { BOOKS } from '../../src/domain/scripture/books';

const REFERENCE_PATTERN = /\b((?:[123] )?[A-Z][a-z]+)\.? ?(\d+):(\d+(?:[–,]\d+)*)/g;
const BOOK_ORDINALS: Record<string, string> = { 1: 'First', 2: 'Second', 3: 'Third' };

/** Rewrites printed text as the lowercase words, numerals and pause marks that the engine reads correctly. */
export function normalizeSpeechText(text: string): string {
  return text
    .replace(REFERENCE_PATTERN, expandReference)
    .replace(/\bviz\./g, 'namely')
    .replace(/(^| )(\d+)\.(?= [A-Z])/g, '$1$2,')
    .replace(/(?<=\p{L})’(?=\p{L})/gu, "'")
    .replace(/[“”‘’]/g, '')
    .replace(/-/g, ' ')
    .replace(/[,;:.]? ?[()—][,;:.]?/g, ', ')
    .replace(/^[, ]+| +$| (?= )/g, '')
    .toLowerCase();
}

/** Turns "1 Cor.10:16,17" into "First Corinthians, chapter 10, verses 16 and 17". */
function expandReference(reference: string, abbreviation: string, chapter: string, verses: string): string {
  const book = BOOKS.find(({ name }) => name.startsWith(abbreviation));
  if (!book) throw new Error(`Unknown book "${abbreviation}" in the reference "${reference}"`);
  const bookName = book.name.replace(/^\d/, (digit) => BOOK_ORDINALS[digit] ?? digit);
  const verseNoun = /\D/.test(verses) ? 'verses' : 'verse';
  return `${bookName}, chapter ${chapter}, ${verseNoun} ${verses.replaceAll('–', ' to ').replaceAll(',', ' and ')}`;
}
