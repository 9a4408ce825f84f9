import { createRxDatabase, type RxCollection, type RxDatabase } from 'rxdb/plugins/core';

import type { CardState } from '../domain/learn/card-state';
import type { UserDataStorage } from '../services/services';
import { cardStateRecordSchema } from './schemas/card-state-schema';
import { type SettingsRecord, settingsRecordSchema } from './schemas/settings-schema';
import { type UiStateRecord, uiStateRecordSchema } from './schemas/ui-state-schema';

export type UserDatabase = RxDatabase<{
  settings: RxCollection<SettingsRecord>;
  uiState: RxCollection<UiStateRecord>;
  cardStates: RxCollection<CardState>;
}>;

/** Opens the user database. After a failure it is closed and otherwise untouched, so the call can be retried. */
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
  });
  try {
    await database.addCollections({
      settings: { schema: settingsRecordSchema },
      uiState: { schema: uiStateRecordSchema },
      cardStates: { schema: cardStateRecordSchema },
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
