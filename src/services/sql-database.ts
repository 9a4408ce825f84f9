export type SqlParameter = string | number | null;

/**
 * A read-only SQLite connection. Queries are synchronous: each is an indexed read of a local file, so a screen has
 * its data in its first render and needs no loading state.
 */
export interface SqlDatabase {
  getAll<Row>(sql: string, parameters?: SqlParameter[]): Row[];
}
