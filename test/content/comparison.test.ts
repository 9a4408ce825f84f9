import { listAlignedPassageIds } from '../../benchmarks/list-aligned-passage-ids';
import { CONTENT_DATABASE_PATH } from '../../pipeline/paths';
import { findComparePair, listChapterPairs, listComparePairs } from '../../src/content/comparison-queries';
import { findPassage, listPassageSummaries } from '../../src/content/passage-queries';
import { COMPARISON_SIDES, selectSideSegments } from '../../src/domain/compare/diff-segment';
import { openSqlDatabase } from '../open-sql-database';

const database = openSqlDatabase(CONTENT_DATABASE_PATH);
const chapterPairs = listChapterPairs(database);
const pairs = chapterPairs.flatMap((chapterPair) => listComparePairs(database, chapterPair.number));

it.each(COMPARISON_SIDES)('reproduces the text of the %s in every pair', (side) => {
  const diffTexts = pairs.map((pair) => selectSideSegments(pair.diff, side).reduce((sum, { text }) => sum + text, ''));
  const sourceTexts = pairs.map((pair) =>
    pair.passages[side].map(({ id }) => findPassage(database, id)?.body).join('\n'),
  );

  expect(diffTexts).toEqual(sourceTexts);
});

it.each([
  { side: 'base', documentId: 'wcf' },
  { side: 'revision', documentId: 'lbc' },
] as const)('contains every paragraph of $documentId once', ({ side, documentId }) => {
  const comparedIds = pairs.flatMap((pair) => pair.passages[side]).map((passage) => passage.id);
  const documentIds = listPassageSummaries(database, documentId).map((passage) => passage.id);

  expect(comparedIds.sort()).toEqual(documentIds.sort());
});

it('has 1689 chapter 20 as added, and Westminster 30 and 31 as omitted', () => {
  const unpairedChapters = chapterPairs
    .filter(({ status }) => status === 'added' || status === 'omitted')
    .map(({ status, sections }) => [status, (sections.base ?? sections.revision)?.number]);

  expect(unpairedChapters).toEqual([
    ['added', 20],
    ['omitted', 30],
    ['omitted', 31],
  ]);
});

it.each([
  ['wcf.3.8', ['lbc.3.7']],
  ['wcf.4.2', ['lbc.4.2', 'lbc.4.3']],
  ['wcf.15.4', ['lbc.15.5']],
  ['wcf.15.5', ['lbc.15.4']],
  ['wcf.25.6', ['lbc.26.4']],
  ['wcf.33.1', ['lbc.32.1']],
])('aligns %s with %j', (passageId, expectedIds) => {
  expect(listAlignedPassageIds(database, passageId)).toEqual(expectedIds);
});

it('keeps the shared phrase of the rewritten paragraph on the visible church', () => {
  const unchangedSegments = findComparePair(database, 'wcf.25.2')?.diff.filter(({ op }) => op === 'eq');

  expect(unchangedSegments?.map(({ text }) => text.trim())).toEqual(['throughout the world,']);
});

it('leaves no lone "the" or "of" between two changes', () => {
  const isolatedWords = pairs.flatMap(({ diff }) =>
    diff.slice(1, -1).filter(({ op, text }) => op === 'eq' && /^(the|of|of the)\W*$/i.test(text)),
  );

  expect(isolatedWords).toEqual([]);
});
