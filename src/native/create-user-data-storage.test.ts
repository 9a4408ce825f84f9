import { openDatabaseAsync } from 'expo-sqlite';

import { createFakeExpoDatabase } from '../../test/fakes/create-fake-expo-database';
import { openTestUserData } from '../../test/open-test-user-data';
import { createPassageTarget } from '../domain/saved-items/target';
import { createUserDataStorage } from './create-user-data-storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

function mockExpoDatabase() {
  const database = createFakeExpoDatabase();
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
