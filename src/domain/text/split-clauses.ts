import { getParagraphRanges, type TextRange } from './text-range';

const CLAUSE_PATTERN = /\S.*?(?:[,;:.?!][”’)]*(?= )|$)/g;
const MIN_CLAUSE_WORD_COUNT = 3;

/**
 * Splits `text` into clauses at punctuation and paragraph ends. A clause of fewer than three words is joined to
 * the one after it, or to the one before it at the end of a paragraph, so that a list is not split word by word.
 */
export function splitClauses(text: string): TextRange[] {
  const isShort = ({ start, end }: TextRange) => text.slice(start, end).split(' ').length < MIN_CLAUSE_WORD_COUNT;

  return getParagraphRanges(text).flatMap((paragraph) => {
    const clauses: TextRange[] = [];
    for (const match of text.slice(paragraph.start, paragraph.end).matchAll(CLAUSE_PATTERN)) {
      const start = paragraph.start + match.index;
      const clause = { start, end: start + match[0].length };
      const previousClause = clauses.at(-1);
      const isShortEnding = clause.end === paragraph.end && isShort(clause);
      if (previousClause && (isShort(previousClause) || isShortEnding)) previousClause.end = clause.end;
      else clauses.push(clause);
    }
    return clauses;
  });
}
