import type { LibraryDocument } from '../domain/library/document';
import { formatCitation, formatFullCitation, type PassageSummary } from '../domain/library/passage';
import { getTargetKey, type Target } from '../domain/saved-items/target';
import { formatReference, parseReferenceId } from '../domain/scripture/reference';
import { getVerseText, type Translation } from '../domain/scripture/verse';
import { getEndpointVerseKeys } from '../domain/scripture/verse-key';
import type { Content } from './content';
import { decodePassageRow, PASSAGE_SUMMARY_COLUMNS, type PassageRow } from './passage-rows';
import { decodeVerseRow, VERSE_COLUMNS, type VerseRow } from './verse-rows';

/** What lists and exports show of a target. */
export interface TargetDescription {
  /** "Shorter Catechism 33", "Romans 8:28–39", or the id of a target that this library lacks. */
  citation: string;
  fullCitation: string;
  title: string | null;
  /** The opening words of a passage, or the first verse of a reference. Null when this library lacks the target. */
  excerpt: string | null;
  document: LibraryDocument | null;
  isRejection: boolean;
  /** Ascends through the passages in library order, then the verses in canonical order, then missing targets. */
  sortKey: number;
}

/** Greater than the ordinal of any passage. */
const VERSE_SORT_KEY_OFFSET = 1_000_000;

/** Looks all of `targets` up in two queries, and returns a function that gives the description of each. */
export function describeTargets(
  content: Content,
  targets: Target[],
  translation: Translation,
): (target: Target) => TargetDescription {
  const listIds = (targetType: Target['targetType']) =>
    targets.filter((target) => target.targetType === targetType).map((target) => target.targetId);
  const descriptions = new Map([
    ...describePassages(content, listIds('passage')),
    ...describeReferences(content, listIds('verse'), translation),
  ]);
  return (target) => descriptions.get(getTargetKey(target)) ?? createDescription(target.targetId);
}

function describePassages({ database, getDocument }: Content, passageIds: string[]): [string, TargetDescription][] {
  if (passageIds.length === 0) return [];
  const rows = database.getAll<PassageRow<PassageSummary> & { ordinal: number }>(
    `SELECT ${PASSAGE_SUMMARY_COLUMNS}, ordinal FROM passages WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(passageIds)],
  );
  return rows.map(decodePassageRow).map((passage) => {
    const document = getDocument(passage.documentId);
    const description = {
      citation: formatCitation(document, passage),
      fullCitation: formatFullCitation(document, passage),
      title: passage.title ?? passage.sectionTitle,
      excerpt: passage.excerpt,
      document,
      isRejection: passage.isRejection,
      sortKey: passage.ordinal,
    };
    return [getTargetKey({ targetType: 'passage', targetId: passage.id }), description];
  });
}

function describeReferences(
  { database }: Content,
  referenceIds: string[],
  translation: Translation,
): [string, TargetDescription][] {
  const references = referenceIds.flatMap((targetId) => {
    const reference = parseReferenceId(targetId);
    return reference ? [{ targetId, reference, verseKeys: getEndpointVerseKeys(reference) }] : [];
  });
  if (references.length === 0) return [];
  const rows = database.getAll<VerseRow>(
    `SELECT ${VERSE_COLUMNS} FROM verses WHERE key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(references.flatMap(({ verseKeys }) => verseKeys))],
  );
  const versesByKey = new Map(rows.map((row) => [row.key, decodeVerseRow(row)]));

  return references.flatMap(({ targetId, reference, verseKeys: [startKey, endKey] }): [string, TargetDescription][] => {
    const firstVerse = versesByKey.get(startKey);
    if (!firstVerse || !versesByKey.has(endKey)) return [];
    const description = {
      ...createDescription(formatReference(reference)),
      excerpt: getVerseText(firstVerse, translation).text,
      sortKey: VERSE_SORT_KEY_OFFSET + startKey,
    };
    return [[getTargetKey({ targetType: 'verse', targetId }), description]];
  });
}

function createDescription(citation: string): TargetDescription {
  return {
    citation,
    fullCitation: citation,
    title: null,
    excerpt: null,
    document: null,
    isRejection: false,
    sortKey: Number.MAX_SAFE_INTEGER,
  };
}
