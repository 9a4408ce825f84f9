import type { Database } from 'better-sqlite3';

/** Inserts `rows`, whose keys are the column names. Booleans are stored as 0 or 1, and objects as JSON. */
export function insertRows(database: Database, tableName: string, rows: object[]): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow);
  const parameters = columnNames.map((name) => `@${name}`);
  const statement = database.prepare(`INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${parameters.join()})`);
  for (const row of rows) {
    statement.run(Object.fromEntries(Object.entries(row).map(([name, value]) => [name, encodeValue(value)])));
  }
}

function encodeValue(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
