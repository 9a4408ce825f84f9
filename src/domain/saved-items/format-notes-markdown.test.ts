import fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { formatNotesMarkdown } from './format-notes-markdown';

const NOW = new Date(2027, 0, 13);
const NOTE = { citation: 'Romans 8:28', title: null, body: '', updatedAt: new Date(2027, 0, 10).toISOString() };

/** Returns the token types and the text that a Markdown parser finds in a note's body. */
function parseBody(body: string) {
  const HEADER_TOKEN_COUNT = 9;
  const FOOTER_TOKEN_COUNT = 3;
  const tokens = new MarkdownIt({ html: true })
    .parse(formatNotesMarkdown([{ ...NOTE, body }], NOW), {})
    .slice(HEADER_TOKEN_COUNT, -FOOTER_TOKEN_COUNT)
    .flatMap((token) => token.children ?? [token]);
  return { types: tokens.map((token) => token.type), text: tokens.map((token) => token.content).join('') };
}

it('writes each note under its citation and title', () => {
  const note = { ...NOTE, citation: 'Sample Catechism 1', title: 'Who made the world?', body: 'One\nTwo\n\nThree' };

  expect(formatNotesMarkdown([note], NOW)).toBe(
    '# My notes\n\nExported Jan 13, 2027\n\n## Sample Catechism 1\n\n> Who made the world?\n\n' +
      'One  \nTwo\n\nThree\n\n*Edited Jan 10, 2027*\n',
  );
});

it('keeps any text from becoming markup', () => {
  const fragments = ['# ', '- ', '+ ', '1. ', '2) ', '> ', '```', '~~', '**', '_', '===', '---', '|', '\\', '&amp;'];
  const markup = [...fragments, '<b>', '![a](b)', '[a]: b', '    ', '\t', '\n', '\r\n', 'word'];
  const bodies = fc.array(fc.constantFrom(...markup), { minLength: 1, maxLength: 12 }).map((parts) => parts.join(''));

  fc.assert(
    fc.property(bodies, (body) => {
      const { types, text } = parseBody(body);

      expect(['paragraph_open', 'paragraph_close', 'text', 'hardbreak']).toEqual(expect.arrayContaining(types));
      expect(text.replace(/\s/g, '')).toBe(body.replace(/\s/g, ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
