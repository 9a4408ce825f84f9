import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createFakeExpoDatabase } from '../../test/fakes/create-fake-expo-database';
import { openContentDatabase } from './open-content-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const BUNDLED_CONTENT = { contentDatabaseAssetId: 1, contentHash: 'aaa' };

beforeEach(() => {
  const bundledFile = new File(Paths.cache, 'bundled.db');
  bundledFile.write('content');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: bundledFile.uri }) } as Asset);
  jest
    .mocked(openDatabaseAsync)
    .mockReset()
    .mockResolvedValue(createFakeExpoDatabase() as never);
});

it('opens the installed copy', async () => {
  await openContentDatabase(BUNDLED_CONTENT);

  const [fileName, , directoryUri] = jest.mocked(openDatabaseAsync).mock.calls[0]!;
  expect(new File(directoryUri!, fileName).uri).toBe(new File(Paths.document, 'SQLite', 'content-aaa.db').uri);
});

it('turns off the finalization that crashes after an FTS5 query', async () => {
  await openContentDatabase(BUNDLED_CONTENT);

  const [, options] = jest.mocked(openDatabaseAsync).mock.calls[0]!;
  expect(options).toEqual({ finalizeUnusedStatementsBeforeClosing: false });
});

it('binds the parameters of each execution of a statement', async () => {
  const database = await openContentDatabase(BUNDLED_CONTENT);
  database.getAll('SELECT ? AS text, ? AS number', ['first', 1]);

  const rows = database.getAll('SELECT ? AS text, ? AS number', ['second', null]);

  expect(rows).toEqual([{ text: 'second', number: null }]);
});

it('makes the connection read-only', async () => {
  const database = await openContentDatabase(BUNDLED_CONTENT);

  expect(database.getAll('PRAGMA query_only')).toEqual([{ query_only: 1 }]);
});
