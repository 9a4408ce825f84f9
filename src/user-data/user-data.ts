import type { Settings } from '../domain/settings/settings';
import type { Services } from '../services/services';
import { type CardStateRepository, createCardStateRepository } from './card-state-repository';
import { createSavedItemRepositories, type SavedItemRepositories } from './saved-item-repositories';
import { createSettingsRepository, type SettingsRepository } from './settings-repository';
import { createUiStateRepository, type UiStateRepository } from './ui-state-repository';
import { openUserDatabase } from './user-database';

export interface UserData extends SavedItemRepositories {
  cardStates: CardStateRepository;
  settings: SettingsRepository;
  uiState: UiStateRepository;
  close: () => Promise<unknown>;
}

export async function openUserData(
  services: Pick<Services, 'userDataStorage' | 'clock' | 'randomSource'>,
  defaultSettings: Settings,
): Promise<UserData> {
  const database = await openUserDatabase(services.userDataStorage);
  try {
    const settings = await createSettingsRepository(database, defaultSettings);
    return {
      ...createSavedItemRepositories(database, settings, services),
      cardStates: createCardStateRepository(database),
      settings,
      uiState: await createUiStateRepository(database),
      close: () => database.close(),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
