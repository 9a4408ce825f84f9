import { spawn } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import Database from 'better-sqlite3';

import { createSqliteDriver, createStorage, createTestStorage } from '../../test/create-test-storage';
import { openTestUserData } from '../../test/open-test-user-data';
import { createExportData, createNote } from '../../test/saved-item-factories';
import { createPassageTarget } from '../domain/saved-items/target';
import { guardSqliteBasics } from '../services/guard-sqlite-basics';
import type { UserDataStorage } from '../services/services';
import type { UserData } from './user-data';

const TARGET = createPassageTarget('catechism.1');

let filePath: string;
let userData: UserData | undefined;

beforeEach(() => {
  filePath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'user-data-')), 'user-data.db');
  // RxDB logs each failed COMMIT.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(async () => {
  await userData?.close();
  userData = undefined;
  fs.rmSync(path.dirname(filePath), { recursive: true });
  jest.restoreAllMocks();
});

const openConnection = () => new Database(filePath, { timeout: 0 });

async function openUserDataOn(storage: UserDataStorage) {
  userData = await openTestUserData(storage);
  return userData;
}

function readStoredNotes(column: 'body' | 'targetId') {
  return openConnection().prepare(`SELECT data ->> '${column}' FROM "notes-0" WHERE NOT deleted`).pluck().all();
}

function limitFreePages(connection: Database.Database, freePageCount: number) {
  connection.pragma(`max_page_count = ${Number(connection.pragma('page_count', { simple: true })) + freePageCount}`);
}

it('uses a write-ahead log that is synced at every commit', async () => {
  const connection = openConnection();

  await openUserDataOn(createTestStorage(connection));

  expect(connection.pragma('journal_mode', { simple: true })).toBe('wal');
  expect(connection.pragma('synchronous', { simple: true })).toBe(2);
});

describe('a full disk', () => {
  const notes = Array.from({ length: 10 }, (_, index) =>
    createNote({ targetId: `catechism.${index}`, body: 'x'.repeat(9_000) }),
  );

  it('stores no part of a batch that does not fit', async () => {
    const connection = openConnection();
    const { exports } = await openUserDataOn(createTestStorage(connection));
    limitFreePages(connection, 10);

    await expect(exports.importData(createExportData({ notes }))).rejects.toMatchObject({ code: 'SQLITE_FULL' });

    expect(readStoredNotes('targetId')).toEqual([]);
  });

  it('keeps the earlier text of a note whose update does not fit', async () => {
    const connection = openConnection();
    const { notes } = await openUserDataOn(createTestStorage(connection));
    await notes.saveNote(TARGET, 'Earlier');
    limitFreePages(connection, 0);

    await expect(notes.saveNote(TARGET, 'x'.repeat(9_000))).rejects.toMatchObject({ code: 'SQLITE_FULL' });

    expect(readStoredNotes('body')).toEqual(['Earlier']);
  });

  it('accepts the same update once there is space', async () => {
    const connection = openConnection();
    const { notes } = await openUserDataOn(createTestStorage(connection));
    await notes.saveNote(TARGET, 'Earlier');
    limitFreePages(connection, 0);
    await expect(notes.saveNote(TARGET, 'x'.repeat(9_000))).rejects.toBeDefined();
    limitFreePages(connection, 1_000);

    await notes.saveNote(TARGET, 'x'.repeat(9_000));

    expect(readStoredNotes('body')).toEqual(['x'.repeat(9_000)]);
  });
});

describe('a locked database', () => {
  it('rejects a write while another connection writes, and accepts it afterwards', async () => {
    const { notes } = await openUserDataOn(createTestStorage(openConnection()));
    const writer = openConnection().exec('BEGIN IMMEDIATE');
    await expect(notes.saveNote(TARGET, 'First')).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    writer.exec('ROLLBACK');

    await notes.saveNote(TARGET, 'Second');

    expect(readStoredNotes('body')).toEqual(['Second']);
  });

  it('accepts a write after a COMMIT has failed', async () => {
    // A reader blocks COMMIT only with a rollback journal.
    const driver = { ...createSqliteDriver(openConnection()), journalMode: 'DELETE' as const };
    const { notes } = await openUserDataOn(createStorage(guardSqliteBasics(driver)));
    const reader = openConnection().exec('BEGIN; SELECT * FROM "notes-0"');
    await expect(notes.saveNote(TARGET, 'First')).rejects.toMatchObject({ code: 'SQLITE_BUSY' });
    reader.exec('ROLLBACK');

    await notes.saveNote(TARGET, 'Second');

    expect(readStoredNotes('body')).toEqual(['Second']);
  });
});

describe('a database that fails to open', () => {
  it('is not modified when it is corrupt', async () => {
    fs.writeFileSync(filePath, 'Not a database. '.repeat(100));

    await expect(openUserDataOn(createTestStorage(openConnection()))).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

    expect(fs.readFileSync(filePath, 'utf8')).toBe('Not a database. '.repeat(100));
  });

  it('opens on a retry once the driver succeeds', async () => {
    const driver = createSqliteDriver(openConnection());
    const open = jest.fn().mockRejectedValue(new Error('unable to open database file'));
    const storage = createStorage(guardSqliteBasics({ ...driver, open }));
    await expect(openUserDataOn(storage)).rejects.toThrow('unable to open database file');
    open.mockImplementation(driver.open);

    await (await openUserDataOn(storage)).notes.saveNote(TARGET, 'Saved');

    expect(readStoredNotes('body')).toEqual(['Saved']);
  });
});

it('loses no acknowledged write when the process is killed', async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/write-notes-until-killed.ts', filePath]);
  const acknowledgedIds: string[] = [];
  for await (const targetId of createInterface(child.stdout)) {
    if (acknowledgedIds.push(targetId) === 40) child.kill('SIGKILL');
  }

  const { notes } = await openUserDataOn(createTestStorage(openConnection()));

  const storedIds = [...(await notes.loadItems()).values()].map((note) => note.targetId);
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(40);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});
