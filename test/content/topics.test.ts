import { CONTENT_DATABASE_PATH } from '../../pipeline/paths';
import { listPassageSummaries } from '../../src/content/passage-queries';
import { listRelatedPassages, listTopicPassages, listTopics, listTopicVerses } from '../../src/content/topic-queries';
import { filterTopics } from '../../src/domain/topics/filter-topics';
import { openSqlDatabase } from '../open-sql-database';

const database = openSqlDatabase(CONTENT_DATABASE_PATH);
const topics = listTopics(database);

function listParallelIds(passageId: string): string[] {
  return listRelatedPassages(database, passageId).map((passage) => passage.id);
}

it('has 69 topics', () => {
  expect(topics).toHaveLength(69);
});

it.each(['wcf', 'lbc', 'dort', 'helvetic'])('has a heading for every untitled passage of %s', (documentId) => {
  const untitledPassages = listPassageSummaries(database, documentId).filter((passage) => passage.title === null);

  expect(untitledPassages).not.toEqual([]);
  expect(untitledPassages.filter((passage) => passage.editorialHeading === null)).toEqual([]);
});

it('has a primary passage for every topic', () => {
  const hasPrimaryPassage = (topicId: string) =>
    listTopicPassages(database, topicId).some(({ isPrimary }) => isPrimary);

  expect(topics.filter((topic) => !hasPrimaryPassage(topic.id))).toEqual([]);
});

it.each([
  ['justification', 'heidelberg', 'heidelberg.60'],
  ['justification', 'cambridge', 'cambridge.4.2'],
  ['unconditional-election', 'wcf', 'wcf.3.5'],
  ['unconditional-election', 'lbc', 'lbc.3.5'],
  ['perseverance-of-the-saints', 'helvetic', 'helvetic.17.21'],
])('starts the topic %s in %s with %s', (topicId, documentId, expectedId) => {
  const firstPassage = listTopicPassages(database, topicId).find((passage) => passage.documentId === documentId);

  expect(firstPassage?.id).toBe(expectedId);
});

it.each([
  ['dort.1.7', 'justification'],
  ['dort.3-4.17', 'providence'],
  ['belgic.16', 'perseverance-of-the-saints'],
])('links %s to %s without making it primary', (passageId, topicId) => {
  const passage = listTopicPassages(database, topicId).find(({ id }) => id === passageId);

  expect(passage?.isPrimary).toBe(false);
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

it.each([
  ['wsc.33', ['wlc.70', 'wcf.11.1', 'heidelberg.60']],
  ['heidelberg.1', ['belgic.13', 'wcf.17.1', 'lbc.17.1']],
  ['heidelberg.27', ['belgic.13', 'helvetic.6.1', 'wsc.11']],
  ['belgic.13', ['heidelberg.27', 'helvetic.6.1', 'heidelberg.28']],
])('lists the three closest parallels of %s first', (passageId, expectedIds) => {
  expect(listParallelIds(passageId).slice(0, 3)).toEqual(expectedIds);
});

it('relates Heidelberg 28 to the passages on the comfort of providence', () => {
  const expectedIds = ['belgic.13', 'helvetic.6.1', 'wcf.5.7', 'lbc.5.7', 'wcf.5.5', 'lbc.5.5'];

  expect(listParallelIds('heidelberg.28')).toEqual(expectedIds);
});

it('does not relate Dort 1.7 on election to Westminster 8.1 on the Mediator', () => {
  expect(listParallelIds('dort.1.7')).not.toContain('wcf.8.1');
});
