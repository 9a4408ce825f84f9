import { RxDBCleanupPlugin } from 'rxdb/plugins/cleanup';
import { addRxPlugin, createRxDatabase, type RxCollection, type RxDatabase } from 'rxdb/plugins/core';

import type { CardState } from '../domain/learn/card-state';
import type { Bookmark, Note, NoteDraft, ReadingListItem } from '../domain/saved-items/saved-item';
import type { UserDataStorage } from '../services/services';
import { cardStateRecordSchema } from './schemas/card-state-schema';
import {
  bookmarkRecordSchema,
  type ItemRecord,
  noteDraftRecordSchema,
  noteRecordSchema,
  readingListItemRecordSchema,
} from './schemas/saved-item-schemas';
import { type SettingsRecord, settingsRecordSchema } from './schemas/settings-schema';
import { type UiStateRecord, uiStateRecordSchema } from './schemas/ui-state-schema';

const TOMBSTONE_LIFETIME_MS = 60 * 60_000;

addRxPlugin(RxDBCleanupPlugin);

export type UserDatabase = RxDatabase<{
  settings: RxCollection<SettingsRecord>;
  uiState: RxCollection<UiStateRecord>;
  cardStates: RxCollection<CardState>;
  bookmarks: RxCollection<ItemRecord<Bookmark>>;
  notes: RxCollection<ItemRecord<Note>>;
  noteDrafts: RxCollection<ItemRecord<NoteDraft>>;
  readingListItems: RxCollection<ItemRecord<ReadingListItem>>;
}>;

/** Opens the user database. After a failure it is closed and otherwise unmodified, so the call can be retried. */
export async function openUserDatabase({
  databaseName,
  storage,
  hashFunction,
}: UserDataStorage): Promise<UserDatabase> {
  const database: UserDatabase = await createRxDatabase({
    name: databaseName,
    storage,
    hashFunction,
    multiInstance: false,
    // Android can recreate the activity, and so mount the app again, while the JavaScript runtime lives on.
    closeDuplicates: true,
    // A removed record stays in its table as a tombstone, text included, and every write reads the whole table.
    cleanupPolicy: { minimumDeletedTime: TOMBSTONE_LIFETIME_MS },
  });
  try {
    await database.addCollections({
      settings: { schema: settingsRecordSchema },
      uiState: { schema: uiStateRecordSchema },
      cardStates: { schema: cardStateRecordSchema },
      bookmarks: { schema: bookmarkRecordSchema },
      notes: { schema: noteRecordSchema },
      noteDrafts: { schema: noteDraftRecordSchema },
      readingListItems: { schema: readingListItemRecordSchema },
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
