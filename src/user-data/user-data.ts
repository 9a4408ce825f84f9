import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { type CardStateRepository, createCardStateRepository } from './card-state-repository';
import { createSettingsRepository, type SettingsRepository } from './settings-repository';
import { createUiStateRepository, type UiStateRepository } from './ui-state-repository';
import { openUserDatabase } from './user-database';

export interface UserData {
  cardStates: CardStateRepository;
  settings: SettingsRepository;
  uiState: UiStateRepository;
  close: () => Promise<unknown>;
}

export async function openUserData(
  { userDataStorage }: Pick<Services, 'userDataStorage' | 'clock' | 'randomSource'>,
  defaultSettings: Settings,
): Promise<UserData> {
  const database = await openUserDatabase(userDataStorage);
  try {
    return {
      cardStates: createCardStateRepository(database),
      settings: await createSettingsRepository(database, defaultSettings),
      uiState: await createUiStateRepository(database),
      close: () => database.close(),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
