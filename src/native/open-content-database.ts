import { openDatabaseAsync } from 'expo-sqlite';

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
  return { getAll: (sql, parameters = []) => database.getAllSync(sql, parameters) };
}
