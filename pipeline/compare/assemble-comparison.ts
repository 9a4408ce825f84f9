import type { ComparePair } from '../../src/domain/compare/comparison';
import type { AssembledDocument, AssembledPassage, Library, PassagesById } from '../assemble/library';
import { ContentError } from '../content-error';
import type { SourceFile } from '../read/source-file';
import { diffTexts } from './diff-texts';
import { type AlignedPassages, parseAlignment } from './parse-alignment';
import { summarizeChanges } from './summarize-changes';

interface ComparisonInput {
  manifestFile: SourceFile;
  readEditorialFile: (fileName: string) => SourceFile;
  documents: AssembledDocument[];
  passagesById: PassagesById;
}

/** Aligns and diffs the two documents that the manifest pairs. Both lists are empty when it pairs none. */
export function assembleComparison({
  manifestFile,
  readEditorialFile,
  documents,
  passagesById,
}: ComparisonInput): Pick<Library, 'chapterPairs' | 'comparePairs'> {
  const documentPair = findDocumentPair(documents, manifestFile);
  const chapters = documentPair ? parseAlignment(readEditorialFile('alignment.tsv'), documentPair, passagesById) : [];

  const comparePairs = chapters
    .flatMap((chapter, index) => chapter.alignedPassages.map((passages) => comparePassages(passages, index + 1)))
    .map((pair, index) => ({ id: index + 1, ...pair }));
  const chapterPairs = chapters.map(({ sections }, index) => {
    const pairs = comparePairs.filter((pair) => pair.chapterPairNumber === index + 1);
    const hasSide = { base: sections.base !== null, revision: sections.revision !== null };
    const titleDiff = diffTexts(sections.base?.title ?? '', sections.revision?.title ?? '');
    const diff = [...titleDiff, ...pairs.flatMap((pair) => pair.diff)];
    return { number: index + 1, sections, titleDiff, ...summarizeChanges(diff, hasSide) };
  });
  return { chapterPairs, comparePairs };
}

function findDocumentPair(documents: AssembledDocument[], manifestFile: SourceFile) {
  const [revision, secondRevision] = documents.filter(({ document }) => document.baseDocumentId !== null);
  if (!revision) return undefined;
  if (secondRevision) {
    const description = `Only one document may have a baseDocumentId, but "${secondRevision.document.id}" has one too`;
    throw new ContentError(description, manifestFile);
  }
  const { id, baseDocumentId } = revision.document;
  const base = documents.find(({ document }) => document.id === baseDocumentId && document.id !== id);
  if (!base) throw new ContentError(`baseDocumentId "${baseDocumentId}" of "${id}" is no other document`, manifestFile);
  return { base, revision };
}

function comparePassages({ base, revision }: AlignedPassages, chapterPairNumber: number): Omit<ComparePair, 'id'> {
  const joinBodies = (passages: AssembledPassage[]) => passages.map((passage) => passage.body).join('\n');
  const pickIdAndNumber = ({ id, number }: AssembledPassage) => ({ id, number });
  const diff = diffTexts(joinBodies(base), joinBodies(revision));
  return {
    chapterPairNumber,
    passages: { base: base.map(pickIdAndNumber), revision: revision.map(pickIdAndNumber) },
    diff,
    ...summarizeChanges(diff, { base: base.length > 0, revision: revision.length > 0 }),
  };
}
