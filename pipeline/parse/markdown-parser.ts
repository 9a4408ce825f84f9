import MarkdownIt from 'markdown-it';
import frontMatterPlugin from 'markdown-it-front-matter';

/** Recognizes front matter, headings and paragraphs only, so that a leading "1." or "[note]" stays literal text. */
export const markdownParser = new MarkdownIt('zero').enable('heading').use(frontMatterPlugin, () => undefined);
