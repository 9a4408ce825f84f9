import type { SQLiteBasics, SQLiteQueryWithParams, SQLResultRow } from 'rxdb/plugins/storage-sqlite';

import { createTaskQueue } from '../domain/async/create-task-queue';

/** Decorates the driver of RxDB's SQLite storage so that a failure is atomic, reported and recoverable. */
export function guardSqliteBasics<Connection>(
  driver: SQLiteBasics<Connection>,
): SQLiteBasics<GuardedConnection<Connection>> {
  return {
    journalMode: driver.journalMode,
    // RxDB caches the result of `open`, even a rejection, so the connection opens with its first statement instead.
    open: async (databaseName) => new GuardedConnection(driver, databaseName),
    all: (connection, statement) => connection.execute(statement),
    run: async (connection, statement) => void (await connection.execute(statement)),
    setPragma: async (connection, key, value) =>
      void (await connection.execute(createStatement(`PRAGMA ${key} = ${value}`))),
    close: (connection) => connection.close(),
  };
}

class GuardedConnection<Connection> {
  private readonly enqueue = createTaskQueue();
  private connection: Connection | undefined;
  /** Defined from BEGIN until COMMIT or ROLLBACK. `error` is the first one in that time. */
  private transaction: { error?: unknown } | undefined;

  constructor(
    private readonly driver: SQLiteBasics<Connection>,
    private readonly databaseName: string,
  ) {}

  /** Runs statements one at a time, so that each sees the outcome of the one before. */
  execute(statement: SQLiteQueryWithParams): Promise<SQLResultRow[]> {
    return this.enqueue(() => {
      if (statement.query.startsWith('SELECT')) return this.runStatement(statement);
      if (statement.query === 'BEGIN;') return this.beginTransaction(statement);
      if (statement.query === 'COMMIT;') return this.commitTransaction(statement);
      if (statement.query === 'ROLLBACK;') return this.rollBackTransaction();
      return this.runWrite(statement);
    });
  }

  close(): Promise<void> {
    return this.enqueue(async () => {
      if (this.connection) await this.driver.close(this.connection);
    });
  }

  /** RxDB retries a failed BEGIN forever, so the error is left for the transaction's next write to report. */
  private beginTransaction(statement: SQLiteQueryWithParams): Promise<SQLResultRow[]> {
    this.transaction = {};
    return this.runStatement(statement).catch(() => []);
  }

  /** SQLITE_BUSY leaves the transaction open, which would make every later BEGIN fail. */
  private async commitTransaction(statement: SQLiteQueryWithParams): Promise<SQLResultRow[]> {
    try {
      return await this.runWrite(statement);
    } catch (error) {
      await this.rollBackTransaction();
      throw error;
    } finally {
      this.transaction = undefined;
    }
  }

  /** ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL. */
  private rollBackTransaction(): Promise<SQLResultRow[]> {
    this.transaction = undefined;
    return this.runStatement(createStatement('ROLLBACK;')).catch(() => []);
  }

  /** After an automatic rollback, each remaining write of the batch would commit by itself. */
  private async runWrite(statement: SQLiteQueryWithParams): Promise<SQLResultRow[]> {
    if (this.transaction?.error) throw this.transaction.error;
    return this.runStatement(statement);
  }

  private async runStatement(statement: SQLiteQueryWithParams): Promise<SQLResultRow[]> {
    try {
      this.connection ??= await this.openConnection();
      return await this.driver.all(this.connection, statement);
    } catch (error) {
      if (this.transaction) this.transaction.error ??= error;
      throw error;
    }
  }

  /** RxDB declares `journalMode` but never applies it. `synchronous = FULL` makes a commit survive power loss. */
  private async openConnection(): Promise<Connection> {
    const connection = await this.driver.open(this.databaseName);
    try {
      await this.driver.setPragma(connection, 'journal_mode', this.driver.journalMode);
      await this.driver.setPragma(connection, 'synchronous', 'FULL');
    } catch (error) {
      await this.driver.close(connection);
      throw error;
    }
    return connection;
  }
}

function createStatement(query: string): SQLiteQueryWithParams {
  return { query, params: [], context: { method: 'guardSqliteBasics', data: null } };
}
