import { normalizeSpelling } from '../text/words';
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

export type Locator =
  | { type: 'document' }
  | { type: 'lordsDay'; number: number }
  | { type: 'named'; name: string }
  | { type: 'numbered'; parts: LocatorPart[] };

export interface ParsedCitation {
  /** Several when the name is ambiguous, and none when the text names no document. */
  documentIds: string[];
  locator: Locator;
}

const LORDS_DAY_PATTERN = /^(?:lords day|ld|sunday) (\w+)$/;
const NAMED_LOCATORS = ['preface', 'conclusion'];
const REJECTION_WORDS = ['r', 're', 'rej', 'rejection', 'rejections', 'error'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const FILLER_WORDS = new Set(
  `a and answer art article articles ch chap chapter doctrine errors head heads in main no number of p par para
  paragraph part point q qa qq qu question questions s sec sect section the verse verses`.split(/\s+/),
);

/** Parses text such as "WCF XI.1", "question 1 of the Heidelberg Catechism" or "Lord’s Day 10". */
export function parseCitation(text: string, names: CitationName[]): ParsedCitation | undefined {
  const spacedText = ` ${normalizeCitationText(text)} `;
  const matchingNames = names.filter(({ name }) => spacedText.includes(` ${name} `));
  const longestName = matchingNames.reduce((longest, { name }) => (name.length > longest.length ? name : longest), '');
  const locator = parseLocator(spacedText.replace(` ${longestName} `, ' ').trim());
  const documentIds = matchingNames.filter(({ name }) => name === longestName).map(({ documentId }) => documentId);
  return locator && { documentIds, locator };
}

/** Returns words and numbers separated by single spaces. The slash or dash of "3/4" or "1–3" becomes "to". */
export function normalizeCitationText(text: string): string {
  const plainText = normalizeSpelling(text).replace(/(\d|\b[ivx]+)\s*(?:[/&–-]|and)\s*(?=\d|[ivx]+\b)/g, '$1 to ');
  return (plainText.match(/[a-z]+|\d+/g) ?? []).join(' ');
}

function parseLocator(text: string): Locator | undefined {
  // A range or a joint head is cited by its first number.
  const words = text
    .replace(/ to (?:\d+|[ivx]+)\b|\bthird (?:and )?(?=fourth)/g, '')
    .split(' ')
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
  const locatorText = words.join(' ');
  if (words.length === 0) return { type: 'document' };
  if (NAMED_LOCATORS.includes(locatorText)) return { type: 'named', name: locatorText };

  const lordsDay = parseNumber(LORDS_DAY_PATTERN.exec(locatorText)?.[1] ?? '');
  if (lordsDay !== undefined) return { type: 'lordsDay', number: lordsDay };

  const parts: LocatorPart[] = [];
  for (const [index, word] of words.entries()) {
    if (REJECTION_WORDS.includes(word)) continue;
    const number = parseNumber(word);
    if (number === undefined) return undefined;
    parts.push({ number, isRejection: REJECTION_WORDS.includes(words[index - 1] ?? '') });
  }
  return parts.length > 0 ? { type: 'numbered', parts } : undefined;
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
