import { createWordSet, normalizeSpelling } from '../text/words';
import { parseRomanNumeral } from './parse-roman-numeral';

export interface CitationName {
  name: string;
  documentId: string;
}

/** One component of a locator. */
export interface LocatorPart {
  number: number;
  isRejection: boolean;
}

/** The passages from `first` to `last`, inclusive. A single number is a range with equal ends. */
interface LocatorRange {
  first: LocatorPart[];
  last: LocatorPart[];
}

export type Locator =
  { type: 'document' } | { type: 'named'; name: string } | { type: 'lordsDay' | 'numbered'; ranges: LocatorRange[] };

interface ParsedCitation {
  /** Several when the name is ambiguous, and none when the text names no document. */
  documentIds: string[];
  locator: Locator;
}

const LORDS_DAY_PATTERN = /^(?:lords days?|ld|sunday) /;
const QUESTION_PATTERN = /^(?:q|qa|qq|qu|questions?) (?:(?:a|and|answer|no|number) )*\d/;
/** The joint head of "3/4.12" or "third and fourth head, article 12", which its second number alone identifies. */
const JOINT_HEAD_PATTERN = /^(?:3|iii) (?:to|and) (?=(?:4|iv) (?!and |to ))|^third (?:and )?(?=fourth)/;
const RANGE_SEPARATOR_PATTERN = /(\d|\b[ivx]+)\s*(?:[/–—-]|through)\s*(?=(?:[qr]\.?\s*)?\d|[ivx]+\b)/g;
// The comma of "XI, 1" separates a chapter from its paragraph, so both numbers of a list use the same numerals.
const LIST_SEPARATOR_PATTERN = /(\d(?=\s*[,;&]\s*(?:q\.?\s*)?\d)|\b[ivx]+(?=\s*[,;&]\s*[ivx]+\b))/g;
const NAMED_LOCATORS = ['preface', 'conclusion'];
const REJECTION_WORDS = ['r', 're', 'rej', 'rejection', 'rejections', 'error'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const IGNORED_WORDS = createWordSet(
  `a answer art article articles ch chap chapter doctrine errors head heads in main no number of p par para
  paragraph part point q qa qq qu question questions s sec sect section the verse verses`,
);

/** Parses text such as "WCF XI.1", "question 1 of the Heidelberg Catechism" or "Lord’s Day 10". */
export function parseCitation(text: string, names: readonly CitationName[]): ParsedCitation | undefined {
  const spacedText = ` ${normalizeCitationText(text)} `;
  const matchingNames = names.filter(({ name }) => spacedText.includes(` ${name} `));
  const longestName = matchingNames.reduce((longest, { name }) => (name.length > longest.length ? name : longest), '');
  const locator = parseLocator(spacedText.replace(` ${longestName} `, ' ').trim());
  const documentIds = matchingNames.filter(({ name }) => name === longestName).map(({ documentId }) => documentId);
  return locator && { documentIds, locator };
}

/** Whether `text` starts like "Q33" or "question 1". */
export function isQuestionCitation(text: string): boolean {
  return QUESTION_PATTERN.test(normalizeCitationText(text));
}

/** Returns words and numbers separated by single spaces. "1–3" becomes "1 to 3", and "4, 5" becomes "4 and 5". */
export function normalizeCitationText(text: string): string {
  const plainText = normalizeSpelling(text)
    .replace(RANGE_SEPARATOR_PATTERN, '$1 to ')
    .replace(LIST_SEPARATOR_PATTERN, '$1 and ');
  return (plainText.match(/[a-z]+|\d+/g) ?? []).join(' ');
}

function parseLocator(text: string): Locator | undefined {
  const locatorText = text
    .split(' ')
    .filter((word) => !IGNORED_WORDS.has(word))
    .join(' ')
    .replace(/^(?:and\b ?)+| and$| and(?= and )/g, '')
    .replace(JOINT_HEAD_PATTERN, '');
  if (locatorText === '') return { type: 'document' };
  if (NAMED_LOCATORS.includes(locatorText)) return { type: 'named', name: locatorText };

  const ranges = parseRanges(locatorText.replace(LORDS_DAY_PATTERN, ''));
  return ranges && { type: LORDS_DAY_PATTERN.test(locatorText) ? 'lordsDay' : 'numbered', ranges };
}

function parseRanges(text: string): LocatorRange[] | undefined {
  const ranges: LocatorRange[] = [];
  for (const rangeText of text.split(' and ')) {
    const endTexts = rangeText.split(' to ');
    const first = parseParts(endTexts[0] ?? '', ranges.at(-1)?.last ?? []);
    const last = first && parseParts(endTexts.at(-1) ?? '', first);
    if (!first || !last) return undefined;
    ranges.push({ first, last });
  }
  return ranges;
}

/** A locator shorter than `previousParts` inherits their leading parts, so the "3" of "11.1–3" is 11.3. */
function parseParts(text: string, previousParts: LocatorPart[]): LocatorPart[] | undefined {
  const words = text.split(' ');
  const parts: LocatorPart[] = [];
  for (const [index, word] of words.entries()) {
    if (REJECTION_WORDS.includes(word)) continue;
    const number = parseNumber(word);
    if (number === undefined) return undefined;
    parts.push({ number, isRejection: REJECTION_WORDS.includes(words[index - 1] ?? '') });
  }
  if (parts.length === 0) return undefined;
  if (parts.length >= previousParts.length) return parts;

  const inheritsRejection = previousParts.some((part) => part.isRejection);
  return [
    ...previousParts.slice(0, -parts.length),
    ...parts.map(({ number, isRejection }) => ({ number, isRejection: isRejection || inheritsRejection })),
  ];
}

function parseNumber(word: string): number | undefined {
  if (/^\d{1,3}$/.test(word)) return Number(word);
  return ORDINAL_WORDS.includes(word) ? ORDINAL_WORDS.indexOf(word) + 1 : parseRomanNumeral(word);
}

/** Whether a passage's `number`, such as "3/4.R2" or "1–28", starts with `parts`. */
export function matchesLocator(passageNumber: string, parts: LocatorPart[]): boolean {
  const components = passageNumber.split('.');
  return parts.every(({ number, isRejection }, index) => {
    const [, rejectionMark, first, last = first] = /^(R?)(\d+)(?:[/–](\d+))?$/.exec(components[index] ?? '') ?? [];
    return (rejectionMark === 'R') === isRejection && Number(first) <= number && number <= Number(last);
  });
}
