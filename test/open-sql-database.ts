import Database from 'better-sqlite3';

import { createSqlDatabase } from '../src/services/create-sql-database';
import type { SqlDatabase } from '../src/services/sql-database';
import { SAMPLE_DATABASE_PATH } from './paths';

/** Opens a content database in Node, by path or bytes. */
export function openSqlDatabase(source: string | Buffer = SAMPLE_DATABASE_PATH): SqlDatabase {
  const database = new Database(source, { readonly: true });
  return createSqlDatabase((sql) => {
    const statement = database.prepare(sql);
    return (parameters) => statement.all(parameters);
  });
}
