import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { installContentDatabase } from './install-content-database';

// jest-expo replaces the native side of expo-file-system with an in-memory file system.
const directory = new Directory(Paths.document, 'SQLite');
const listFileNames = () => directory.list().map((entry) => entry.name);

function installVersion(contentHash: string) {
  const bundledFile = new File(Paths.cache, 'bundled.db');
  bundledFile.write(`content ${contentHash}`);
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: bundledFile.uri }) } as Asset);
  return installContentDatabase({ contentDatabaseAssetId: 1, contentHash });
}

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

it('copies the bundled database on the first launch', async () => {
  const file = await installVersion('aaa');

  expect(await file.text()).toBe('content aaa');
});

it('copies nothing on a later launch', async () => {
  await installVersion('aaa');
  const copy = jest.spyOn(File.prototype, 'copy');

  await installVersion('aaa');

  expect(copy).not.toHaveBeenCalled();
});

it('replaces the database of an earlier release', async () => {
  await installVersion('aaa');

  await installVersion('bbb');

  expect(listFileNames()).toEqual(['content-bbb.db']);
});

it('repairs an interrupted copy on the next launch', async () => {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    (destination as File).write('cont');
    throw new Error('Interrupted');
  });
  await expect(installVersion('aaa')).rejects.toThrow('Interrupted');

  const file = await installVersion('aaa');

  expect(await file.text()).toBe('content aaa');
});

it('does not delete the user database', async () => {
  await installVersion('aaa');
  new File(directory, 'user-data').write('notes');

  await installVersion('bbb');

  expect(listFileNames()).toContain('user-data');
});
