import type { SqlDatabase } from '../services/sql-database';

/** Returns a function that runs `query` once for each database. The content is read-only, so no result goes stale. */
export function cacheQuery<Item>(query: (database: SqlDatabase) => Item[]): (database: SqlDatabase) => readonly Item[] {
  const resultsByDatabase = new WeakMap<SqlDatabase, Item[]>();
  return (database) => {
    const result = resultsByDatabase.get(database) ?? query(database);
    resultsByDatabase.set(database, result);
    return result;
  };
}
