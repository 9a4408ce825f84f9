import type { Services } from '../services/services';
import { type BookmarkRepository, createBookmarkRepository } from './bookmark-repository';
import { createExportRepository, type ExportRepository } from './export-repository';
import { createNoteRepository, type NoteRepository } from './note-repository';
import { createReadingListRepository, type ReadingListRepository } from './reading-list-repository';
import { createSavedItemStores } from './saved-item-stores';
import type { SettingsRepository } from './settings-repository';
import type { UserDatabase } from './user-database';

export interface SavedItemRepositories {
  bookmarks: BookmarkRepository;
  notes: NoteRepository;
  readingList: ReadingListRepository;
  exports: ExportRepository;
}

/** Reads nothing, so launch does not depend on the number of saved items. */
export function createSavedItemRepositories(
  database: UserDatabase,
  settings: SettingsRepository,
  services: Pick<Services, 'clock' | 'randomSource'>,
): SavedItemRepositories {
  const stores = createSavedItemStores(database);
  return {
    bookmarks: createBookmarkRepository(stores, services),
    notes: createNoteRepository(stores, services),
    readingList: createReadingListRepository(stores, services),
    exports: createExportRepository(database, stores, settings),
  };
}
