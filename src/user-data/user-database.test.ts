import Database from 'better-sqlite3';

import { createTestStorage } from '../../test/create-test-storage';
import { createNote } from '../../test/saved-item-factories';
import { openUserDatabase } from './user-database';

it.each([
  [59, 1],
  [61, 0],
])('leaves a note removed %i minutes before a cleanup as %i rows', async (ageMinutes, expectedRowCount) => {
  const connection = new Database(':memory:');
  const database = await openUserDatabase(createTestStorage(connection));
  const record = await database.notes.insert({ ...createNote(), key: 'passage:catechism.1' });
  await record.remove();
  connection.prepare('UPDATE "notes-0" SET lastWriteTime = ?').run(Date.now() - ageMinutes * 60_000);

  await database.notes.cleanup();
  await database.close();

  expect(connection.prepare('SELECT COUNT(*) FROM "notes-0"').pluck().get()).toBe(expectedRowCount);
});

it('runs a cleanup after a failed write', async () => {
  const storage = createTestStorage();
  const database = await openUserDatabase(storage);
  storage.setReadOnly(true);
  await expect(database.notes.insert({ ...createNote(), key: 'passage:catechism.1' })).rejects.toBeDefined();
  storage.setReadOnly(false);

  const cleanup = database.notes.cleanup().finally(() => database.close());

  await expect(cleanup).resolves.toBe(true);
});
