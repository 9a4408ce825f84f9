import { openSqlDatabase } from '../../../test/open-sql-database';
import { createSqlDatabase } from '../../services/create-sql-database';
import { type SqlParameter } from '../../services/sql-database';
import { loadContent } from '../content';
import { prepareSearch } from './prepare-search';
import { searchLibrary } from './search-library';

it.each(['go', 'what is si', 'resurection of the b', 'Rom 8:28'])('leaves no statement to prepare for "%s"', (text) => {
  const database = openSqlDatabase();
  const prepareStatement = jest.fn((sql: string) => (parameters?: SqlParameter[]) => database.getAll(sql, parameters));
  const content = loadContent(createSqlDatabase(prepareStatement));
  prepareSearch(content);
  prepareStatement.mockClear();

  searchLibrary(content, text, null);

  expect(prepareStatement).not.toHaveBeenCalled();
});
