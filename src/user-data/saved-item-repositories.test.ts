import Database from 'better-sqlite3';

import { createTestStorage } from '../../test/create-test-storage';
import { FakeClock } from '../../test/fakes/fake-clock';
import { openTestUserData } from '../../test/open-test-user-data';
import { createPassageTarget } from '../domain/saved-items/target';
import type { UserData } from './user-data';

const TARGET = createPassageTarget('catechism.1');

let userData: UserData;
let clock: FakeClock;
let statements: string[];
let connection: Database.Database;

beforeEach(async () => {
  clock = new FakeClock();
  statements = [];
  connection = new Database(':memory:', { verbose: (statement) => statements.push(String(statement)) });
  userData = await openTestUserData(createTestStorage(connection), clock);
});

afterEach(() => userData.close());

const readData = () => userData.exports.readExportData();
const listDrafts = async () => [...(await userData.notes.drafts.loadItems()).values()];

/** Makes SQLite reject the updates of `tableName` that meet the SQL `condition`. RxDB removes a record by an update. */
function rejectUpdates(tableName: string, condition = 'TRUE') {
  connection.exec(
    `CREATE TRIGGER reject BEFORE UPDATE ON "${tableName}" WHEN ${condition} BEGIN SELECT RAISE(ROLLBACK, 'Rejected'); END`,
  );
}

it('reads no saved item at launch', () => {
  const tableNames = statements.flatMap((statement) => /^SELECT.*"(\w+)-0"/.exec(statement)?.[1] ?? []);

  expect(new Set(tableNames)).toEqual(new Set(['_rxdb_internal', 'settings', 'uiState']));
});

it('keeps the identity of the loaded items until they change', async () => {
  await userData.bookmarks.addBookmark(TARGET);

  expect(await userData.bookmarks.loadItems()).toBe(await userData.bookmarks.loadItems());
});

describe('bookmarks', () => {
  it('stores one bookmark for two simultaneous additions', async () => {
    await Promise.all([userData.bookmarks.addBookmark(TARGET), userData.bookmarks.addBookmark(TARGET)]);

    expect((await readData()).bookmarks).toHaveLength(1);
  });

  it('restores the same bookmark', async () => {
    await userData.bookmarks.addBookmark(TARGET);
    const { bookmarks } = await readData();
    const restoreBookmark = await userData.bookmarks.removeBookmark(TARGET);
    clock.now = new Date(2028, 0, 1);

    await restoreBookmark();

    expect((await readData()).bookmarks).toEqual(bookmarks);
  });
});

describe('notes', () => {
  it('stores one note for two simultaneous saves', async () => {
    await Promise.all([userData.notes.saveNote(TARGET, 'First'), userData.notes.saveNote(TARGET, 'Second')]);

    expect((await readData()).notes).toMatchObject([{ body: 'Second' }]);
  });

  it('keeps the id and creation time of an edited note', async () => {
    await userData.notes.saveNote(TARGET, 'First');
    const [note] = (await readData()).notes;
    clock.now = new Date(2028, 0, 1);

    await userData.notes.saveNote(TARGET, 'Second');

    expect((await readData()).notes).toEqual([{ ...note, body: 'Second', updatedAt: clock.now.toISOString() }]);
  });

  it('rejects a note of 10,001 characters', async () => {
    await expect(userData.notes.saveNote(TARGET, 'x'.repeat(10_001))).rejects.toThrow('at most 10000 characters');
  });

  it('counts an emoji as one character', async () => {
    await userData.notes.saveNote(TARGET, '🙏'.repeat(10_000));

    expect((await readData()).notes).toHaveLength(1);
  });

  it('removes the draft when the note is saved', async () => {
    await userData.notes.saveDraft(TARGET, 'Draft');

    await userData.notes.saveNote(TARGET, 'Final');

    expect(await listDrafts()).toEqual([]);
  });

  it('removes a draft that equals the note', async () => {
    await userData.notes.saveNote(TARGET, 'Saved');
    await userData.notes.saveDraft(TARGET, 'Saved!');

    await userData.notes.saveDraft(TARGET, 'Saved');

    expect(await listDrafts()).toEqual([]);
  });

  it('restores the draft with a removed note', async () => {
    await userData.notes.saveNote(TARGET, 'Saved');
    await userData.notes.saveDraft(TARGET, 'Draft');
    const restoreNote = await userData.notes.removeNote(TARGET);

    await restoreNote();

    expect(await listDrafts()).toMatchObject([{ body: 'Draft' }]);
  });

  it.each(['notes-0', 'noteDrafts-0'])('keeps the note and its draft when removal from %s fails', async (tableName) => {
    await userData.notes.saveNote(TARGET, 'Saved');
    await userData.notes.saveDraft(TARGET, 'Draft');
    rejectUpdates(tableName);

    await expect(userData.notes.removeNote(TARGET)).rejects.toMatchObject({ message: 'Rejected' });

    expect((await readData()).notes).toMatchObject([{ body: 'Saved' }]);
    expect(await listDrafts()).toMatchObject([{ body: 'Draft' }]);
  });

  it('saves only the drafts within the limit as notes', async () => {
    await userData.notes.saveDraft(TARGET, 'Draft');
    await userData.notes.saveDraft(createPassageTarget('catechism.2'), 'x'.repeat(10_001));

    await userData.notes.saveDraftsAsNotes();

    expect((await readData()).notes).toMatchObject([{ body: 'Draft' }]);
    expect(await listDrafts()).toMatchObject([{ targetId: 'catechism.2' }]);
  });

  it('does not restore a note over a newer one', async () => {
    await userData.notes.saveNote(TARGET, 'Older');
    const restoreNote = await userData.notes.removeNote(TARGET);
    await userData.notes.saveNote(TARGET, 'Newer');

    await restoreNote();

    expect((await readData()).notes).toMatchObject([{ body: 'Newer' }]);
  });
});

describe('reading list', () => {
  it('removes no passage when the removal of one fails', async () => {
    const passageIds = ['catechism.1', 'catechism.2'];
    await userData.readingList.addPassages(passageIds);
    rejectUpdates('readingListItems-0', `OLD.id = 'passage:catechism.2'`);

    await expect(userData.readingList.removePassages(passageIds)).rejects.toMatchObject({ message: 'Rejected' });

    expect(connection.prepare('SELECT deleted FROM "readingListItems-0"').pluck().all()).toEqual([0, 0]);
  });
});
