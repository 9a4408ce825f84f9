import { randomUUID } from 'node:crypto';

import type { ExportData } from '../src/domain/saved-items/export-format';
import type { Bookmark, Note, ReadingListItem } from '../src/domain/saved-items/saved-item';
import { createDefaultSettings } from '../src/domain/settings/settings';

const SAVED_AT = '2027-01-10T09:00:00.000Z';

export function createBookmark(fields: Partial<Bookmark> = {}): Bookmark {
  return { id: randomUUID(), targetType: 'passage', targetId: 'catechism.1', createdAt: SAVED_AT, ...fields };
}

export function createNote(fields: Partial<Note> = {}): Note {
  return { ...createBookmark(), body: 'A note', updatedAt: SAVED_AT, ...fields };
}

export function createReadingListItem(fields: Partial<ReadingListItem> = {}): ReadingListItem {
  return { id: randomUUID(), passageId: 'catechism.1', position: 0, done: false, addedAt: SAVED_AT, ...fields };
}

export function createExportData(fields: Partial<ExportData> = {}): ExportData {
  const settings = createDefaultSettings(['catechism']);
  return { bookmarks: [], notes: [], readingList: [], cardStates: [], settings, ...fields };
}
