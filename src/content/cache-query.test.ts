import { openSqlDatabase } from '../../test/open-sql-database';
import { cacheQuery } from './cache-query';

it('runs the query once for each database', () => {
  const query = jest.fn(() => ['row']);
  const cachedQuery = cacheQuery(query);
  const [firstDatabase, secondDatabase] = [openSqlDatabase(), openSqlDatabase()];

  for (const database of [firstDatabase, firstDatabase, secondDatabase]) cachedQuery(database);

  expect(query.mock.calls).toEqual([[firstDatabase], [secondDatabase]]);
});
