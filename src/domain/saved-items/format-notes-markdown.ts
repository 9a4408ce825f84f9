import { formatDate } from './timestamp';

interface CitedNote {
  citation: string;
  /** The question or title of the passage. */
  title: string | null;
  body: string;
  updatedAt: string;
}

const NO_BREAK_SPACE = '\u00A0';
const HARD_LINE_BREAK = '  \n';

export function formatNotesMarkdown(notes: CitedNote[], now: Date): string {
  const sections = notes.flatMap(({ citation, title, body, updatedAt }) => [
    `## ${escapeLine(citation.replace(/\s+/g, ' '))}`,
    ...(title ? [`> ${escapeLine(title)}`] : []),
    escapeText(body),
    `*Edited ${formatDate(updatedAt)}*`,
  ]);
  return `${['# My notes', `Exported ${formatDate(now)}`, ...sections].join('\n\n')}\n`;
}

/** Returns Markdown that renders as `text` itself, with its paragraphs, line breaks and indentation. */
function escapeText(text: string): string {
  const lines = text.split(/\r\n|\r|\n/).map((line) => escapeLine(line.trimEnd()));
  const paragraphs = lines.join('\n').split(/\n{2,}/);
  return paragraphs.map((paragraph) => paragraph.split('\n').filter(Boolean).join(HARD_LINE_BREAK)).join('\n\n');
}

function escapeLine(line: string): string {
  return line
    .replace(/[\\`*_[\]<>#|~&$]/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
    .replace(/^[ \t]+/, (indentation) => NO_BREAK_SPACE.repeat(indentation.replace(/\t/g, '    ').length));
}
