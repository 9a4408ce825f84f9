import type { SqlDatabase, SqlParameter } from './sql-database';

/** Runs a prepared statement to its end and returns its rows. */
type StatementRunner = (parameters: SqlParameter[]) => unknown[];

/**
 * Returns a database that prepares each distinct statement once, since preparing costs more than most of the reads.
 * Statements are kept for the life of the connection, so values belong in parameters and never in the SQL.
 */
export function createSqlDatabase(prepareStatement: (sql: string) => StatementRunner): SqlDatabase {
  const runnersBySql = new Map<string, StatementRunner>();
  return {
    getAll<Row>(sql: string, parameters: SqlParameter[] = []) {
      const runStatement = runnersBySql.get(sql) ?? prepareStatement(sql);
      runnersBySql.set(sql, runStatement);
      return runStatement(parameters) as Row[];
    },
  };
}
