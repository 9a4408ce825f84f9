import Database from 'better-sqlite3';

/** The methods of expo-sqlite's database that the app calls, on an in-memory copy of `bytes` or an empty database. */
export function createFakeExpoDatabase(bytes?: Uint8Array) {
  const connection = new Database(bytes ? Buffer.from(bytes) : ':memory:');

  function runStatement(statement: Database.Statement, parameters: unknown[]): unknown[] {
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }

  return {
    execAsync: jest.fn(async (sql: string) => void connection.exec(sql)),
    getAllAsync: async (sql: string, parameters: unknown[]) => runStatement(connection.prepare(sql), parameters),
    prepareSync(sql: string) {
      const statement = connection.prepare(sql);
      return { executeSync: (parameters: unknown[]) => ({ getAllSync: () => runStatement(statement, parameters) }) };
    },
    closeAsync: async () => undefined,
  };
}
