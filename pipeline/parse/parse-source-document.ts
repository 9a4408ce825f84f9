import type { Section } from '../../src/domain/library/document';
import { ContentError, type SourceLocation } from '../content-error';
import type { SourceFile } from '../read/source-file';
import { applyTypography } from './apply-typography';
import { markdownParser } from './markdown-parser';

export interface SourceLine {
  text: string;
  location: SourceLocation;
}

export interface ProofDefinition {
  label: string;
  osisReferences: string[];
  location: SourceLocation;
}

/** A passage as written, with its proof markers still in the text. */
interface SourcePassage {
  locator: string;
  section: Section | null;
  title: SourceLine | null;
  paragraphs: SourceLine[];
  definitions: ProofDefinition[];
  location: SourceLocation;
}

interface Block extends SourceLine {
  tag: string;
}

const LOCATOR_PATTERN = /^([a-z]+|\d+(-\d+)?(\.r?\d+)?)$/;
const DEFINITION_PATTERN = /^\[\^([a-z]+)\]:(.*)$/;

export function parseSourceDocument(file: SourceFile): { sections: Section[]; passages: SourcePassage[] } {
  const sections: Section[] = [];
  const passages: SourcePassage[] = [];
  let currentPassage: SourcePassage | null = null;

  for (const block of parseBlocks(file)) {
    if (block.tag === 'h1') {
      sections.push(parseSectionHeading(block.text, sections.length + 1));
      currentPassage = null;
    } else if (block.tag === 'h2') {
      currentPassage = parsePassageHeading(block, sections.at(-1) ?? null);
      passages.push(currentPassage);
    } else if (block.tag !== 'p') {
      throw new ContentError(`Unsupported heading level ${block.tag}`, block.location);
    } else if (currentPassage) {
      appendLine(currentPassage, block);
    } else {
      throw new ContentError('Text outside a passage', block.location);
    }
  }

  if (passages.length === 0) throw new ContentError('No passages', file);
  return { sections, passages };
}

/** Returns each heading, and each line of each paragraph, with its line number. */
function parseBlocks({ filePath, rawText }: SourceFile): Block[] {
  const tokens = markdownParser.parse(rawText, {});
  return tokens.flatMap((token, tokenIndex) => {
    const openingToken = tokens[tokenIndex - 1];
    if (token.type !== 'inline' || !token.map || !openingToken) return [];
    const [firstLineIndex] = token.map;
    return token.content.split('\n').map((text, lineIndex) => ({
      tag: openingToken.tag,
      text: text.trim(),
      location: { filePath, lineNumber: firstLineIndex + lineIndex + 1 },
    }));
  });
}

function parseSectionHeading(text: string, number: number): Section {
  const [label = '', ...titleParts] = applyTypography(text).split(': ');
  return { number, label, title: titleParts.join(': ') || null };
}

function parsePassageHeading({ text, location }: Block, section: Section | null): SourcePassage {
  const [locator = '', ...titleWords] = text.split(' ');
  if (!LOCATOR_PATTERN.test(locator)) throw new ContentError(`Invalid locator "${locator}"`, location);
  const title = titleWords.length > 0 ? { text: titleWords.join(' '), location } : null;
  return { locator, section, title, paragraphs: [], definitions: [], location };
}

function appendLine(passage: SourcePassage, { text, location }: Block): void {
  const [, label, references = ''] = DEFINITION_PATTERN.exec(text) ?? [];
  if (label) {
    const osisReferences = references.split(';').map((reference) => reference.trim());
    passage.definitions.push({ label, osisReferences, location });
  } else {
    passage.paragraphs.push({ text, location });
  }
}
