import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { ContentError } from '../content-error';
import type { Question } from '../synthesize/create-script';

interface AudioDocument {
  documentId: string;
  questions: Question[];
}

/** Reads the documents that have audio from the built content database, whose text has no proof markers. */
export function readAudioDocuments(outputDirectory: string): AudioDocument[] {
  const databasePath = path.join(outputDirectory, 'content.db');
  if (!fs.existsSync(databasePath)) {
    throw new ContentError('Run "npm run build:content" first: content.db is missing', { filePath: outputDirectory });
  }
  const database = new Database(databasePath, { readonly: true });
  const selectQuestions = database.prepare<[string], Question>(
    'SELECT id, number, title, body FROM passages WHERE documentId = ? ORDER BY sequence',
  );
  const documents = database
    .prepare<[], { id: string }>(`SELECT id FROM documents WHERE json ->> 'hasAudio' ORDER BY rowid`)
    .all()
    .map(({ id }) => ({ documentId: id, questions: selectQuestions.all(id) }));
  database.close();
  return documents;
}
