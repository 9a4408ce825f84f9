import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';

import { openTestUserData } from '../../test/open-test-user-data';
import { createPassageTarget } from '../domain/saved-items/target';
import { createUserDataStorage } from './create-user-data-storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

/** The methods of expo-sqlite's database that the storage calls, on better-sqlite3. */
function mockExpoDatabase() {
  const connection = new Database(':memory:');
  const database = {
    execAsync: jest.fn(async (sql: string) => void connection.exec(sql)),
    async getAllAsync(sql: string, parameters: unknown[]) {
      const statement = connection.prepare(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    closeAsync: async () => undefined,
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return database;
}

it('opens the file that earlier releases wrote, with a write-ahead log', async () => {
  const database = mockExpoDatabase();

  await (await openTestUserData(createUserDataStorage())).close();

  expect(openDatabaseAsync).toHaveBeenCalledWith('_trial_user-data', undefined, undefined);
  expect(database.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it('keeps a note through a relaunch', async () => {
  mockExpoDatabase();
  const firstLaunch = await openTestUserData(createUserDataStorage());
  await firstLaunch.notes.saveNote(createPassageTarget('catechism.1'), 'Saved');
  await firstLaunch.close();

  const secondLaunch = await openTestUserData(createUserDataStorage());

  const { notes } = await secondLaunch.exports.readExportData();
  await secondLaunch.close();
  expect(notes).toMatchObject([{ body: 'Saved' }]);
});
