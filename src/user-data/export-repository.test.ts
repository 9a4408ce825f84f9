import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import fc from 'fast-check';

import { createCardState } from '../../test/create-card-state';
import { createTestStorage } from '../../test/create-test-storage';
import { openTestUserData } from '../../test/open-test-user-data';
import { createBookmark, createExportData, createNote, createReadingListItem } from '../../test/saved-item-factories';
import { formatExport, parseExport } from '../domain/saved-items/export-format';
import { hasChanges } from '../domain/saved-items/plan-import';
import { TARGET_TYPES } from '../domain/saved-items/target';
import type { UserDataStorage } from '../services/services';
import type { UserData } from './user-data';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures');
const VERSION_1_TEXT = fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'export-v1.json'), 'utf8');

async function withUserData<Result>(run: (userData: UserData) => Promise<Result>, storage?: UserDataStorage) {
  const userData = await openTestUserData(storage);
  return run(userData).finally(userData.close);
}

function importIntoFreshInstall(text: string) {
  return withUserData(async ({ exports }) => {
    await exports.importData(parseExport(text));
    return exports.readExportData();
  });
}

it('restores everything from an export on a fresh install', async () => {
  const id = fc.constantFrom('catechism.1', 'catechism.2', 'ROM.8.28', 'ROM.8.28-ROM.8.39', 'unknown.1');
  const target = fc.record({ targetType: fc.constantFrom(...TARGET_TYPES), targetId: id });
  const fragment = fc.oneof(
    fc.constantFrom('👨‍👩‍👧', 'בְּרֵאשִׁית', '\u202Bنعمة', '\r\n', '"\\'),
    fc.string({ unit: 'binary' }),
  );
  const body = fc.array(fragment).map((fragments) => `🙏${fragments.join('')}`);
  const userInput = fc.record({
    bookmarkTargets: fc.array(target),
    noteInputs: fc.array(fc.record({ target, body })),
    passageIds: fc.array(id),
    ease: fc.double({ min: 1.3, max: 5, noNaN: true }),
    newPerDay: fc.integer({ min: 0, max: 50 }),
  });

  await fc.assert(
    fc.asyncProperty(userInput, async ({ bookmarkTargets, noteInputs, passageIds, ease, newPerDay }) => {
      const data = await withUserData(async ({ bookmarks, notes, readingList, cardStates, settings, exports }) => {
        for (const bookmarkTarget of bookmarkTargets) await bookmarks.addBookmark(bookmarkTarget);
        for (const noteInput of noteInputs) await notes.saveNote(noteInput.target, noteInput.body);
        await readingList.addPassages(passageIds);
        await readingList.removePassages(['catechism.1']);
        await readingList.setDone('catechism.2', true);
        await cardStates.saveCardState(createCardState({ ease }));
        await settings.updateSettings({ newPerDay, theme: 'sepia' });
        return exports.readExportData();
      });

      expect(await importIntoFreshInstall(formatExport(data, new Date()))).toEqual(data);
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('changes nothing when a file is imported a second time', () =>
  withUserData(async ({ notes, exports }) => {
    const data = parseExport(VERSION_1_TEXT);
    for (const note of data.notes) await notes.saveNote(note, 'Mine');
    await exports.importData(data);

    expect(hasChanges(await exports.previewImport(data))).toBe(false);
  }));

it('completes an interrupted import when it is run again', async () => {
  const connection = new Database(':memory:');
  const data = createExportData({
    notes: [createNote()],
    bookmarks: [createBookmark()],
    readingList: [createReadingListItem()],
  });

  await withUserData(async ({ exports }) => {
    connection.exec(`CREATE TRIGGER fail BEFORE INSERT ON "bookmarks-0" BEGIN SELECT RAISE(ROLLBACK, 'failed'); END`);
    await expect(exports.importData(data)).rejects.toMatchObject({ message: 'failed' });
    connection.exec('DROP TRIGGER fail');

    await exports.importData(data);

    expect(await exports.readExportData()).toEqual(data);
  }, createTestStorage(connection));
});

describe('version 1 fixtures', () => {
  const { version, exportedAt, ...expectedData } = JSON.parse(VERSION_1_TEXT);

  it('imports the export', async () => {
    expect(await importIntoFreshInstall(VERSION_1_TEXT)).toEqual(expectedData);
  });

  it('opens the database', async () => {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'user-data-'));
    fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'user-data-v1.db'), path.join(directory, 'copy.db'));
    const storage = createTestStorage(new Database(path.join(directory, 'copy.db')));

    const data = await withUserData(({ exports }) => exports.readExportData(), storage);

    fs.rmSync(directory, { recursive: true });
    expect(data).toEqual(expectedData);
  });
});
