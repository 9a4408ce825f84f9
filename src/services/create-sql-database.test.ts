import { createSqlDatabase } from './create-sql-database';

it('prepares each distinct statement once', () => {
  const prepareStatement = jest.fn(() => () => []);
  const database = createSqlDatabase(prepareStatement);

  ['SELECT 1', 'SELECT 2', 'SELECT 1'].forEach((sql) => database.getAll(sql));

  expect(prepareStatement.mock.calls).toEqual([['SELECT 1'], ['SELECT 2']]);
});

it('runs a prepared statement again with the new parameters', () => {
  const database = createSqlDatabase(() => (parameters) => parameters);
  database.getAll('SELECT ?', ['first']);

  expect(database.getAll('SELECT ?', ['second'])).toEqual(['second']);
});
