import fs from 'node:fs';
import path from 'node:path';

import { evaluateFiles } from '../../benchmarks/evaluate-files';
import { CONTENT_DATABASE_PATH, PROJECT_DIRECTORY } from '../../pipeline/paths';
import { readSourceFile } from '../../pipeline/read/source-file';
import { loadContent } from '../../src/content/content';
import { findPassage, listPassages } from '../../src/content/passage-queries';
import { searchLibrary } from '../../src/content/search/search-library';
import { listTopics } from '../../src/content/topic-queries';
import { formatCitation } from '../../src/domain/library/passage';
import { listTerms } from '../../src/domain/search/tokenize-text';
import { openSqlDatabase } from '../open-sql-database';

const CASE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'benchmarks/cases');

const content = loadContent(openSqlDatabase(CONTENT_DATABASE_PATH));
const passages = content.documents.flatMap(({ id }) => listPassages(content.database, id));
const search = (text: string) => searchLibrary(content, text, null);

it('passes every evaluation case, with 90% of the searches first', () => {
  const files = fs.readdirSync(CASE_DIRECTORY).map((fileName) => readSourceFile(CASE_DIRECTORY, fileName));

  const { lines } = evaluateFiles(content, files);

  const [, firstCount, searchCount] = /top-1: (\d+) of (\d+)/.exec(lines.join('\n')) ?? [];
  expect(lines.filter((line) => line.startsWith('FAIL'))).toEqual([]);
  expect(Number(firstCount) / Number(searchCount)).toBeGreaterThanOrEqual(0.9);
});

it('ranks every catechism question first when it is typed in full', () => {
  const questions = passages.flatMap(({ documentId, title }) =>
    content.getDocument(documentId).kind === 'catechism' ? (title ?? []) : [],
  );

  const missedQuestions = questions.filter((question) => {
    const firstPassage = findPassage(content.database, search(question).passageIds[0] ?? '');
    return listTerms(firstPassage?.title ?? '').join() !== listTerms(question).join();
  });

  expect(missedQuestions).toEqual([]);
});

it('opens every passage by the citation that the app shows for it', () => {
  const missedPassages = passages.filter((passage) => {
    const citation = formatCitation(content.getDocument(passage.documentId), passage);
    return passage.number !== '' && search(citation).passageIds[0] !== passage.id;
  });

  expect(missedPassages.map((passage) => passage.id)).toEqual([]);
});

it('offers every topic for its name and for each alias', () => {
  const missedNames = listTopics(content.database).flatMap(({ id, name, aliases }) =>
    [name, ...aliases].filter(
      (text) => !search(text).shortcuts.some((shortcut) => shortcut.type === 'topic' && shortcut.topic.id === id),
    ),
  );

  expect(missedNames).toEqual([]);
});
