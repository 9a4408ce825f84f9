import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlDatabase } from '../services/create-sql-database';
import type { SqlDatabase } from '../services/sql-database';
import { type BundledContent, installContentDatabase } from './install-content-database';

export async function openContentDatabase(bundledContent: BundledContent): Promise<SqlDatabase> {
  const file = await installContentDatabase(bundledContent);
  // With the default, closing a connection that has used FTS5 crashes (expo/expo#38168).
  const database = await openDatabaseAsync(
    file.name,
    { finalizeUnusedStatementsBeforeClosing: false },
    file.parentDirectory.uri,
  );
  await database.execAsync('PRAGMA query_only = ON');
  return createSqlDatabase((sql) => {
    const statement = database.prepareSync(sql);
    // The native side resets the statement and clears its bindings at each execution.
    return (parameters) => statement.executeSync(parameters).getAllSync();
  });
}
