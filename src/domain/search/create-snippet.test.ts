import { createSnippet } from './create-snippet';
import { createMatchPattern } from './find-matches';
import { parseSearchQuery } from './search-query';

const FILLER = 'one two three four five six seven eight nine eleven twelve';

/** Returns the snippet with each highlight in brackets. */
function formatSnippet(body: string, queryText: string, maxLength = 40) {
  const { text, ranges } = createSnippet(body, createMatchPattern(parseSearchQuery(queryText), new Map()), maxLength);
  return ranges.reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

it('highlights the form that the text has', () => {
  expect(formatSnippet('He pardoneth sins.', 'pardons')).toBe('He [pardoneth] sins.');
});

it('highlights a whole phrase with its stop words', () => {
  expect(formatSnippet('It is the word of God.', 'word of God')).toBe('It is the [word of God].');
});

it('does not highlight stop words outside the phrase', () => {
  expect(formatSnippet('God spoke of a word.', 'word of God')).toBe('[God] spoke of a [word].');
});

it('highlights the words of a quotation only where they are adjacent', () => {
  expect(formatSnippet('Grace, free grace.', '"free grace"')).toBe('Grace, [free grace].');
});

it('starts at the clause before a distant match', () => {
  expect(formatSnippet(`${FILLER}; by grace alone.`, 'grace')).toBe('…by [grace] alone.');
});

it('chooses the window with the most keywords', () => {
  expect(formatSnippet(`Grace ${FILLER}; faith and grace.`, 'grace faith')).toBe('…[faith] and [grace].');
});

it('shows the opening words when nothing matches', () => {
  expect(formatSnippet(FILLER, 'grace', 14)).toBe('one two three…');
});

it('keeps highlights aligned across paragraphs', () => {
  expect(formatSnippet('First.\nThen grace.', 'grace')).toBe('First. Then [grace].');
});
