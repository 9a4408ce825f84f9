import { assembleComparison } from '../compare/assemble-comparison';
import { parseBible } from '../parse/parse-bible';
import { parseManifest } from '../parse/parse-manifest';
import type { SourceFile } from '../read/source-file';
import type { TextSource } from '../read/text-source';
import { assertUniqueValues } from '../validate/assert-unique';
import { assembleDocument } from './assemble-document';
import { assembleRelatedPassageIds } from './assemble-related-passage-ids';
import { assembleSearchLexicon } from './assemble-search-lexicon';
import { assembleTopicLinks } from './assemble-topic-links';
import { assembleTopics } from './assemble-topics';
import type { Library } from './library';
import { markSuspectedMisprints } from './mark-suspected-misprints';

interface LibraryInput {
  textSource: TextSource;
  /** Reads a file of editorial data by its path relative to the content directory. */
  readEditorialFile: (fileName: string) => SourceFile;
}

/** Reads, parses and validates all content. Throws a `ContentError` at the first invalid input. */
export function assembleLibrary({ textSource, readEditorialFile }: LibraryInput): Library {
  const manifestFile = readEditorialFile('manifest.yaml');
  const manifest = parseManifest(manifestFile);
  const sources = manifest.groups.flatMap((group) =>
    group.documents.map((entry) => ({ group, entry, text: textSource.readDocument(entry.file) })),
  );
  const documentIds = sources.map(({ entry }) => entry.id);
  assertUniqueValues(documentIds, 'document', manifestFile);

  const bible = parseBible(textSource.readBible(manifest.bibleFile));
  const documents = sources.map((source) => assembleDocument(source, bible));
  const passagesById = new Map(documents.flatMap(({ passages }) => passages).map((passage) => [passage.id, passage]));
  markSuspectedMisprints(readEditorialFile('suspected-misprints.tsv'), passagesById);

  const topicsFile = readEditorialFile('topics.yaml');
  const topics = assembleTopics(topicsFile);
  const linkFiles = documentIds.map((documentId) => readEditorialFile(`passages/${documentId}.tsv`));

  return {
    isSample: manifest.isSample,
    bible,
    documents,
    passagesById,
    topics,
    ...assembleTopicLinks({ linkFiles, topicsFile, topics, passagesById }),
    relatedPassageIds: assembleRelatedPassageIds(readEditorialFile('parallels.tsv'), passagesById),
    searchLexicon: assembleSearchLexicon({ readEditorialFile, documentIds, topics, passagesById }),
    ...assembleComparison({ manifestFile, readEditorialFile, documents, passagesById }),
  };
}
