import { bcv_parser as BcvParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { findBookByOsisCode } from '../scripture/books';
import type { VerseLocation } from '../scripture/reference';
import { parseRomanNumeral } from './parse-roman-numeral';

export interface VerseRange {
  start: VerseLocation;
  end: VerseLocation;
}

interface ParsedLocation {
  b?: string;
  c?: number;
  v?: number;
}

interface ParsedEntity {
  start: ParsedLocation;
  end?: ParsedLocation;
}

/** Abbreviations of older books that the parser lacks, by OSIS code. */
const ARCHAIC_BOOK_NAME_PATTERNS = {
  Rev: /Apoc(?:alypse)?/,
  Song: /Cant(?:icles?)?/,
  Isa: /Esa(?:ias|y)?/,
  Jer: /Jerem(?:ias)?/,
  Hos: /Osee/,
  Eccl: /Eccles/,
  Phil: /Philip/,
};
/** What may surround references in a text that is nothing but references. */
const IGNORED_TEXT_PATTERN = /\b(?:see|cf|and|st|saint|kjv|blb|esv|niv|nkjv|nasb)\b|[^a-z0-9]/gi;

let parser: BcvParser | undefined;

/** Returns the ranges that `text` names, whether or not they exist, or none unless the whole text is references. */
export function parseVerseRanges(text: string): VerseRange[] {
  const arabicText = replaceRomanNumerals(text.trim());
  // Constructing the parser is slow, and every reference has a number after a name.
  if (!/[a-z].*\d/i.test(arabicText)) return [];

  parser ??= createParser();
  parser.parse(arabicText);
  const groups = parser.parsed_entities();
  const remainingText = groups.reduceRight(
    (result, { indices: [start, end] }) => `${result.slice(0, start)} ${result.slice(end)}`,
    arabicText,
  );
  if (remainingText.replace(IGNORED_TEXT_PATTERN, '') !== '') return [];

  return groups
    .flatMap((group): ParsedEntity[] => group.entities)
    .flatMap((entity) => {
      const [start, end] = [convertLocation(entity.start), convertLocation(entity.end ?? entity.start)];
      return start && end ? [{ start, end }] : [];
    });
}

function createParser(): BcvParser {
  const newParser = new BcvParser(english);
  newParser.set_options({
    versification_system: 'kjv',
    consecutive_combination_strategy: 'separate',
    sequence_combination_strategy: 'separate',
    invalid_passage_strategy: 'include',
    invalid_sequence_strategy: 'include',
  });
  newParser.add_books({
    books: Object.entries(ARCHAIC_BOOK_NAME_PATTERNS).map(([osisCode, regexp]) => ({ osis: [osisCode], regexp })),
  });
  return newParser;
}

/** Rewrites the chapter numbers of "Gen. iii. 3" and "Psalm xxiii". The parser reads the numeral in "I Cor." itself. */
function replaceRomanNumerals(text: string): string {
  // A numeral without a verse must follow three letters or a full stop, so that "am I" is not Amos 1.
  const chapterPattern =
    /([a-z]{3}\s+|[a-z]\.\s*|\bps\s+|;\s*|[a-z]\s+(?=\w+\W+\d))([ivxlc]+)\b(?:[.,:]?\s*(?=\d)|(?![.\s]*[a-z]))/gi;
  return text.replace(chapterPattern, (match, name: string, numeral: string, offset: number) => {
    const chapter = parseRomanNumeral(numeral);
    const hasVerse = /\d/.test(text.charAt(offset + match.length));
    return chapter ? `${name}${chapter}${hasVerse ? ':' : ''}` : match;
  });
}

function convertLocation({ b: osisCode = '', c: chapter, v: verse = 1 }: ParsedLocation): VerseLocation | undefined {
  const book = findBookByOsisCode(osisCode);
  return book && chapter !== undefined ? { bookCode: book.code, chapter, verse } : undefined;
}
