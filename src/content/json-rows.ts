import type { SqlDatabase, SqlParameter } from '../services/sql-database';

/** Runs `sql`, which selects a column named `json`, and returns the parsed value of each row. */
export function selectJsonValues<Value>(database: SqlDatabase, sql: string, parameters: SqlParameter[] = []): Value[] {
  return database.getAll<{ json: string }>(sql, parameters).map((row) => JSON.parse(row.json) as Value);
}

/**
 * Runs `sql`, which selects one `json_group_array` named `json`, and returns its items. For many small values, parsing
 * one array is faster than reading a row for each.
 */
export function selectJsonArray<Item>(database: SqlDatabase, sql: string, parameters: SqlParameter[] = []): Item[] {
  return selectJsonValues<Item[]>(database, sql, parameters)[0] ?? [];
}
