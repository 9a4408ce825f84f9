import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { getRxStorageSQLite, getSQLiteBasicsExpoSQLiteAsync } from 'rxdb/plugins/storage-sqlite';

import { guardSqliteBasics } from '../services/guard-sqlite-basics';
import type { UserDataStorage } from '../services/services';

export function createUserDataStorage(): UserDataStorage {
  return {
    databaseName: 'user-data',
    storage: getRxStorageSQLite({
      sqliteBasics: guardSqliteBasics({ ...getSQLiteBasicsExpoSQLiteAsync(openDatabaseAsync), journalMode: 'WAL' }),
    }),
    // RxDB hashes binary input only for attachments, which no collection has.
    hashFunction: (input) => digestStringAsync(CryptoDigestAlgorithm.SHA256, input as string),
  };
}
