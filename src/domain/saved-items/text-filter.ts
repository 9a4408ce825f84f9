import { listMatchRanges, type TextRange } from '../text/text-range';
import { normalizeSpelling, replaceWords, splitWords } from '../text/words';

const MAX_EXCERPT_LENGTH = 320;
const MAX_LEAD_IN_LENGTH = 40;

interface FilterTerm {
  /** Matches the term as typed, which covers unfinished words, emoji and every script. */
  pattern: RegExp;
  normalizedText: string;
}

/** One term for each word of the filter text. Empty when nothing is filtered. */
export type TextFilter = FilterTerm[];

interface FilterableText {
  text: string;
  normalizedText: string;
}

/** `normalizeSpelling` is too slow to repeat for every word of every note. The cache grows only with the vocabulary. */
const normalizedTokens = new Map<string, string>();

/** Matching ignores case, accents, apostrophes and spelling variants, and treats a dash as a hyphen. */
export function parseTextFilter(filterText: string): TextFilter {
  return (filterText.match(/\S+/g) ?? []).map((token) => {
    const source = token
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/['’]/g, "['’]")
      .replace(/[-–]/g, '[-–]');
    return { pattern: new RegExp(source, 'gi'), normalizedText: normalizeToken(token) };
  });
}

/** Does the work that is independent of the filter, so that a caller can keep the result between keystrokes. */
export function createFilterableText(texts: (string | null | undefined)[]): FilterableText {
  const text = texts.join(' ');
  return { text, normalizedText: text.split(/\s+/).map(normalizeToken).join(' ') };
}

export function matchesFilter(filter: TextFilter, { text, normalizedText }: FilterableText): boolean {
  return filter.every((term) => normalizedText.includes(term.normalizedText) || text.search(term.pattern) !== -1);
}

export function findFilterMatches(filter: TextFilter, text: string): TextRange[] {
  return filter.flatMap((term) => findTermMatches(term, text));
}

/** Returns a part of `text` on one line, which starts shortly before the first match, or at the start without one. */
export function getMatchingExcerpt(filter: TextFilter, text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchOffset = findFilterMatches(filter, line)[0]?.start ?? 0;
  const start = getExcerptStart(line, matchOffset);
  return (start > 0 ? '…' : '') + line.slice(start, start + MAX_EXCERPT_LENGTH);
}

/** Returns the start of a word shortly before `matchOffset`, or `matchOffset` itself in text without spaces. */
function getExcerptStart(line: string, matchOffset: number): number {
  if (matchOffset <= MAX_LEAD_IN_LENGTH) return 0;
  const wordStart = line.lastIndexOf(' ', matchOffset - MAX_LEAD_IN_LENGTH / 2) + 1;
  return matchOffset - wordStart <= MAX_LEAD_IN_LENGTH ? wordStart : matchOffset;
}

/** A word that matches only in another spelling is a match as a whole. */
function findTermMatches({ pattern, normalizedText }: FilterTerm, text: string): TextRange[] {
  const typedMatches = listMatchRanges(text, pattern);
  const variantMatches = splitWords(text).filter(({ start, end }) => {
    const word = text.slice(start, end);
    return normalizeToken(word).includes(normalizedText) && word.search(pattern) === -1;
  });
  return [...typedMatches, ...variantMatches].sort((left, right) => left.start - right.start);
}

/** Normalizes the words of `token`, which has no white space, and keeps the characters between them. */
function normalizeToken(token: string): string {
  const cachedToken = normalizedTokens.get(token);
  if (cachedToken !== undefined) return cachedToken;

  const normalizedToken = replaceWords(token, normalizeSpelling);
  normalizedTokens.set(token, normalizedToken);
  return normalizedToken;
}
