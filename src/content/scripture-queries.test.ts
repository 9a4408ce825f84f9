import { openSqlDatabase } from '../../test/open-sql-database';
import { createChapterReference } from '../domain/scripture/reference';
import { listCitations, listCitingPassageIds } from './scripture-queries';

const database = openSqlDatabase();
const reference = createChapterReference('ROM', 8);

it('lists the id of each passage of listCitations once, in the same order', () => {
  const expectedIds = new Set(listCitations(database, reference).map(({ passage }) => passage.id));

  expect(expectedIds.size).toBeGreaterThan(1);
  expect(listCitingPassageIds(database, reference)).toEqual([...expectedIds]);
});

it('lists the citing passages of one document', () => {
  const documentIds = listCitingPassageIds(database, reference, 'revised').map((id) => id.split('.')[0]);

  expect(new Set(documentIds)).toEqual(new Set(['revised']));
});
