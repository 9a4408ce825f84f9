import { createHash, randomUUID } from 'node:crypto';
import Database from 'better-sqlite3';
import { getRxStorageSQLite, type SQLiteBasics, type SQLResultRow } from 'rxdb/plugins/storage-sqlite';

import { guardSqliteBasics } from '../src/services/guard-sqlite-basics';
import type { UserDataStorage } from '../src/services/services';

/** The phone's storage stack on better-sqlite3. `connection` outlives `close`, so a test can relaunch the app on it. */
export function createTestStorage(connection = new Database(':memory:')) {
  return {
    ...createStorage(guardSqliteBasics(createSqliteDriver(connection))),
    /** Makes SQLite reject every write, or accept writes again. */
    setReadOnly: (isReadOnly: boolean) => void connection.pragma(`query_only = ${isReadOnly}`),
  };
}

export function createStorage<Connection>(sqliteBasics: SQLiteBasics<Connection>): UserDataStorage {
  return {
    databaseName: `test-${randomUUID()}`,
    storage: getRxStorageSQLite({ sqliteBasics }),
    hashFunction: async (input) => createHash('sha256').update(String(input)).digest('hex'),
  };
}

export function createSqliteDriver(connection: Database.Database): SQLiteBasics<Database.Database> {
  const runStatement: SQLiteBasics<Database.Database>['all'] = async (database, { query, params }) => {
    const statement = database.prepare(query);
    if (statement.reader) return statement.all(params) as SQLResultRow[];
    statement.run(params);
    return [];
  };
  return {
    open: async () => connection,
    all: runStatement,
    run: async (database, statement) => void (await runStatement(database, statement)),
    setPragma: async (database, key, value) => void database.pragma(`${key} = ${value}`),
    close: async () => undefined,
    journalMode: 'WAL',
  };
}
