import { CONTENT_DATABASE_PATH } from '../../pipeline/paths';
import { listPassageSummaries } from '../../src/content/passage-queries';
import { listRelatedPassages, listTopicPassages, listTopics, listTopicVerses } from '../../src/content/topic-queries';
import { groupBy } from '../../src/domain/collections/group-by';
import { filterTopics } from '../../src/domain/topics/filter-topics';
import { openSqlDatabase } from '../open-sql-database';

const database = openSqlDatabase(CONTENT_DATABASE_PATH);
const topics = listTopics(database);

it('has 69 topics', () => {
  expect(topics).toHaveLength(69);
});

it.each(['wcf', 'lbc', 'dort', 'helvetic'])('has a heading for every untitled passage of %s', (documentId) => {
  const untitledPassages = listPassageSummaries(database, documentId).filter((passage) => passage.title === null);

  expect(untitledPassages).not.toEqual([]);
  expect(untitledPassages.filter((passage) => passage.editorialHeading === null)).toEqual([]);
});

it('starts every column with a primary passage, unless it has only rejections', () => {
  const invalidColumns = topics.flatMap((topic) =>
    [...groupBy(listTopicPassages(database, topic.id), (passage) => passage.documentId)]
      .filter(([, [firstPassage]]) => !firstPassage.isPrimary && !firstPassage.isRejection)
      .map(([documentId]) => `${topic.id} ${documentId}`),
  );

  expect(invalidColumns).toEqual([]);
});

it('has key verses for every topic', () => {
  expect(topics.filter((topic) => listTopicVerses(database, topic.id, 1).length === 0)).toEqual([]);
});

it.each([
  ['irresistible grace', 'effectual-calling'],
  ['predestination', 'unconditional-election'],
  ['communion', 'lords-supper'],
  ['sola fide', 'justification'],
])('finds %j as the topic %s', (query, expectedId) => {
  expect(filterTopics(topics, query).map(({ topic }) => topic.id)).toContain(expectedId);
});

it('leads from Shorter Catechism 33 to its three closest parallels', () => {
  const parallelIds = listRelatedPassages(database, 'wsc.33').map((passage) => passage.id);

  expect(parallelIds.slice(0, 3)).toEqual(['wlc.70', 'wcf.11.1', 'heidelberg.60']);
});
