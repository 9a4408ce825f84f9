import { createHash, randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { getRxStorageSQLite, type SQLiteBasics } from 'rxdb/plugins/storage-sqlite';

import type { UserDataStorage } from '../src/services/services';

/** RxDB's SQLite storage on an in-memory database that outlives `close`, so a test can relaunch the app on it. */
export function createTestStorage(): UserDataStorage {
  const connection = new Database(':memory:');
  const encodeParameters = (parameters: unknown[]) =>
    parameters.map((parameter) => (typeof parameter === 'boolean' ? Number(parameter) : parameter));

  const sqliteBasics: SQLiteBasics<Database.Database> = {
    open: async () => connection,
    async all(database, { query, params }) {
      const statement = database.prepare(query);
      if (statement.reader) return statement.all(encodeParameters(params)) as never;
      statement.run(encodeParameters(params));
      return [];
    },
    run: async (database, { query, params }) => void database.prepare(query).run(encodeParameters(params)),
    setPragma: async (database, key, value) => void database.pragma(`${key} = ${value}`),
    close: async () => undefined,
    journalMode: '',
  };
  return {
    databaseName: `test-${randomUUID()}`,
    storage: getRxStorageSQLite({ sqliteBasics }),
    hashFunction: async (input) => createHash('sha256').update(String(input)).digest('hex'),
  };
}
