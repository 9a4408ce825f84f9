import type { SqlDatabase, SqlParameter } from '../services/sql-database';

/** Runs `sql`, which selects a column named `json`, and returns the parsed value of each row. */
export function selectJsonValues<Value>(database: SqlDatabase, sql: string, parameters: SqlParameter[] = []): Value[] {
  return database.getAll<{ json: string }>(sql, parameters).map((row) => JSON.parse(row.json) as Value);
}
