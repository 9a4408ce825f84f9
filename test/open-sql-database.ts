import Database from 'better-sqlite3';

import type { SqlDatabase, SqlParameter } from '../src/services/sql-database';
import { SAMPLE_DATABASE_PATH } from './paths';

/** Opens a content database in Node, by path or bytes. Like the phone's adapter, it prepares the statement on every call. */
export function openSqlDatabase(source: string | Buffer = SAMPLE_DATABASE_PATH): SqlDatabase {
  const database = new Database(source, { readonly: true });
  return {
    getAll: <Row>(sql: string, parameters: SqlParameter[] = []) => database.prepare(sql).all(parameters) as Row[],
  };
}
