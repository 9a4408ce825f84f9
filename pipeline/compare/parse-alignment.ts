import { COMPARISON_SIDES, type ComparisonSide } from '../../src/domain/compare/diff-segment';
import type { Section } from '../../src/domain/library/document';
import { getPassage } from '../assemble/get-passage';
import type { AssembledDocument, AssembledPassage, PassagesById } from '../assemble/library';
import { ContentError, type SourceLocation } from '../content-error';
import { parseTsv, splitList, type TsvRow } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { assertUnique } from '../validate/assert-unique';

const SECTION_PREFIX = '#';

type AlignmentRow = TsvRow<ComparisonSide>;
type DocumentPair = Record<ComparisonSide, AssembledDocument>;
export type AlignedPassages = Record<ComparisonSide, AssembledPassage[]>;

interface AlignedChapter {
  sections: Record<ComparisonSide, Section | null>;
  alignedPassages: AlignedPassages[];
}

/** Reads `alignment.tsv`, which must list every passage of both `documents` once, under its own chapter. */
export function parseAlignment(
  file: SourceFile,
  documents: DocumentPair,
  passagesById: PassagesById,
): AlignedChapter[] {
  const rows = parseTsv(file, [...COMPARISON_SIDES]);
  const chapters: AlignedChapter[] = [];
  for (const row of rows) {
    const chapter = chapters.at(-1);
    if (COMPARISON_SIDES.every((side) => row[side].trim() === '')) throw new ContentError('Empty row', row.location);
    if (COMPARISON_SIDES.some((side) => row[side].startsWith(SECTION_PREFIX))) {
      chapters.push(parseChapterRow(row, documents));
    } else if (chapter) {
      chapter.alignedPassages.push(parsePassageRow(row, chapter, documents, passagesById));
    } else {
      throw new ContentError('Passages precede the first chapter row', row.location);
    }
  }

  for (const side of COMPARISON_SIDES) assertCompleteSide(rows, side, documents[side], file);
  return chapters;
}

function parseChapterRow(row: AlignmentRow, documents: DocumentPair): AlignedChapter {
  const getSection = (side: ComparisonSide) => {
    if (row[side] === '') return null;
    const section = documents[side].sections.find(({ number }) => row[side] === SECTION_PREFIX + number);
    if (section) return section;
    throw new ContentError(`Unknown chapter "${row[side]}" of "${documents[side].document.id}"`, row.location);
  };
  return { sections: { base: getSection('base'), revision: getSection('revision') }, alignedPassages: [] };
}

function parsePassageRow(
  row: AlignmentRow,
  chapter: AlignedChapter,
  documents: DocumentPair,
  passagesById: PassagesById,
): AlignedPassages {
  const getPassages = (side: ComparisonSide) =>
    splitList(row[side]).map((passageId) => {
      const passage = getPassage(passagesById, passageId, row.location);
      const isInDocument = passage.documentId === documents[side].document.id;
      if (isInDocument && passage.sectionNumber === chapter.sections[side]?.number) return passage;
      throw new ContentError(`Passage "${passageId}" is not in the ${side} chapter above it`, row.location);
    });
  return { base: getPassages('base'), revision: getPassages('revision') };
}

function assertCompleteSide(
  rows: AlignmentRow[],
  side: ComparisonSide,
  { passages }: AssembledDocument,
  fileLocation: SourceLocation,
): void {
  const entries = rows.flatMap((row) => splitList(row[side]).map((id) => ({ id, location: row.location })));
  assertUnique(entries, `${side} entry`, (entry) => entry.id);

  const listedIds = new Set(entries.map((entry) => entry.id));
  const missingPassage = passages.find((passage) => !listedIds.has(passage.id));
  if (missingPassage) throw new ContentError(`Missing row for passage "${missingPassage.id}"`, fileLocation);
}
