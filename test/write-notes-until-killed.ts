import fs from 'node:fs';
import Database from 'better-sqlite3';

import { createPassageTarget } from '../src/domain/saved-items/target';
import { createTestStorage } from './create-test-storage';
import { openTestUserData } from './open-test-user-data';

/** A child process that saves notes to the database at `filePath`, and prints each target id once it is saved. */
async function writeNotes(filePath: string) {
  const { notes } = await openTestUserData(createTestStorage(new Database(filePath)));
  for (let index = 0; ; index++) {
    await notes.saveNote(createPassageTarget(`catechism.${index}`), 'x'.repeat(5_000));
    fs.writeSync(process.stdout.fd, `catechism.${index}\n`);
  }
}

void writeNotes(String(process.argv[2]));
