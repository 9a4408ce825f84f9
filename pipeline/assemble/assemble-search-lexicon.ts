import type { Topic } from '../../src/domain/library/topic';
import type { CitationName } from '../../src/domain/search/parse-citation';
import { getConceptKey } from '../../src/domain/search/search-index';
import { listTerms } from '../../src/domain/search/tokenize-text';
import { ContentError, type SourceLocation } from '../content-error';
import { parseTsv, splitList, type TsvRow } from '../parse/parse-tsv';
import type { SourceFile } from '../read/source-file';
import { assertUnique } from '../validate/assert-unique';
import type { PassagesById } from './library';
import { parsePassageList } from './parse-passage-list';

/** The editorial data that connects what people type with the documents' own words. */
export interface SearchLexicon {
  /** The passages that best state a doctrine, in order. `names` is empty for the topic as a whole. */
  keyPassages: { topicId: string; names: string[]; passageIds: string[] }[];
  /** A question that passages answer, or a subject that they share, in modern words. */
  paraphrases: { text: string; isQuestion: boolean; passageIds: string[] }[];
  /** A search for one of `words` also finds `synonyms`. */
  synonyms: { words: string[]; synonyms: string[] }[];
  citationNames: CitationName[];
}

interface SearchLexiconInput {
  readEditorialFile: (fileName: string) => SourceFile;
  documentIds: string[];
  topics: Topic[];
  passagesById: PassagesById;
}

export function assembleSearchLexicon(input: SearchLexiconInput): SearchLexicon {
  return {
    keyPassages: assembleKeyPassages(input),
    paraphrases: assembleParaphrases(input),
    synonyms: assembleSynonyms(input),
    citationNames: assembleCitationNames(input),
  };
}

function assembleKeyPassages({ readEditorialFile, topics, passagesById }: SearchLexiconInput) {
  const rows = parseTsv(readEditorialFile('search/key-passages.tsv'), ['topic', 'names', 'passages']);
  const names = rows.flatMap(({ topic, names: cell, location }) =>
    (cell ? splitNames(cell) : [topic]).map((name) => ({ name, location })),
  );
  assertUnique(names, 'name', ({ name }) => getConceptKey(listTerms(name)));

  const topicIds = topics.map((topic) => topic.id);
  return rows.map((row) => {
    assertKnownId('topic', row.topic, topicIds, row.location);
    return { topicId: row.topic, names: splitNames(row.names), passageIds: parsePassageIds(row, passagesById) };
  });
}

function assembleParaphrases({ readEditorialFile, passagesById }: SearchLexiconInput) {
  const questions = parseTsv(readEditorialFile('search/questions.tsv'), ['questions', 'passages']).flatMap((row) => {
    const passageIds = parsePassageIds(row, passagesById);
    return row.questions.split('? ').map((text) => ({ text, isQuestion: true, passageIds }));
  });
  const subjects = parseTsv(readEditorialFile('parallels.tsv'), ['subject', 'passages']).map((row) => ({
    text: row.subject,
    isQuestion: false,
    passageIds: parsePassageIds(row, passagesById),
  }));
  return [...questions, ...subjects];
}

function assembleSynonyms({ readEditorialFile }: SearchLexiconInput) {
  return parseTsv(readEditorialFile('search/synonyms.tsv'), ['words', 'synonyms']).map((row) => ({
    words: splitList(row.words),
    synonyms: splitList(row.synonyms),
  }));
}

function assembleCitationNames({ readEditorialFile, documentIds }: SearchLexiconInput): CitationName[] {
  return parseTsv(readEditorialFile('search/citation-names.tsv'), ['document', 'names']).flatMap((row) => {
    assertKnownId('document', row.document, documentIds, row.location);
    return splitNames(row.names).map((name) => ({ name, documentId: row.document }));
  });
}

function parsePassageIds(row: TsvRow<'passages'>, passagesById: PassagesById): string[] {
  return parsePassageList(row, passagesById, 'search answer').map((passage) => passage.id);
}

function splitNames(cell: string): string[] {
  return cell.split(', ').filter(Boolean);
}

function assertKnownId(idName: string, id: string, knownIds: string[], location: SourceLocation): void {
  if (!knownIds.includes(id)) throw new ContentError(`Unknown ${idName} "${id}"`, location);
}
