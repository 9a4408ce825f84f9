import { truncateText } from '../../src/domain/text/truncate-text';
import { ContentError } from '../content-error';
import { applyTypography } from '../parse/apply-typography';
import { extractMarkers } from '../parse/extract-markers';
import type { Bible } from '../parse/parse-bible';
import { parseFrontMatter } from '../parse/parse-front-matter';
import type { DocumentEntry, DocumentGroup } from '../parse/parse-manifest';
import { parseSourceDocument } from '../parse/parse-source-document';
import type { DocumentText } from '../read/text-source';
import { assertUnique } from '../validate/assert-unique';
import { assembleProofs } from './assemble-proofs';
import type { AssembledDocument } from './library';
import { formatLocatorLabels, formatSizeLabel, isRejectionLocator } from './locator';

const MAX_EXCERPT_LENGTH = 140;

interface DocumentSource {
  group: DocumentGroup;
  entry: DocumentEntry;
  text: DocumentText;
}

export function assembleDocument({ group, entry, text }: DocumentSource, bible: Bible): AssembledDocument {
  const frontMatter = parseFrontMatter(text);
  const { sections, passages: sourcePassages } = parseSourceDocument(text);
  assertUnique(sourcePassages, 'locator', (passage) => passage.locator);

  const passages = sourcePassages.map((source, index) => {
    const title = extractMarkers(source.title ? [source.title] : []);
    const body = extractMarkers(source.paragraphs);
    if (body.text === '') throw new ContentError(`Passage "${source.locator}" has no text`, source.location);
    if (entry.kind === 'catechism' && title.text === '') {
      throw new ContentError(`Passage "${source.locator}" has no question`, source.location);
    }
    const labels = formatLocatorLabels(source.locator, entry);
    const lordsDay = entry.hasWeeklyCycle ? source.section?.label : undefined;
    return {
      id: `${entry.id}.${source.locator}`,
      documentId: entry.id,
      sequence: index + 1,
      sectionNumber: source.section?.number ?? null,
      sectionTitle: source.section?.title ?? null,
      ...labels,
      longLabel: lordsDay ? `${lordsDay} · ${labels.longLabel}` : labels.longLabel,
      title: title.text || null,
      excerpt: truncateText(body.text, MAX_EXCERPT_LENGTH),
      body: body.text,
      isRejection: isRejectionLocator(source.locator),
      proofs: assembleProofs({ title, body }, source.definitions, bible),
    };
  });

  const locators = sourcePassages.map((passage) => passage.locator);
  const document = {
    id: entry.id,
    title: applyTypography(text.title),
    name: entry.name,
    shortName: entry.shortName,
    abbreviation: entry.abbreviation,
    kind: entry.kind,
    groupName: group.name,
    coverColor: group.coverColor,
    yearLabel: frontMatter.year_label ?? String(frontMatter.year),
    sizeLabel: formatSizeLabel(locators, entry),
    introduction: entry.introduction,
    edition: applyTypography(frontMatter.edition),
    license: entry.license ?? frontMatter.license,
    credit: entry.credit ?? null,
    passageCount: passages.length,
    hasAudio: entry.hasAudio,
    hasDeck: entry.hasDeck,
    hasWeeklyCycle: entry.hasWeeklyCycle,
    baseDocumentId: entry.baseDocumentId ?? null,
  };
  return { document, sections, passages };
}
