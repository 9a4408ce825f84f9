import { map } from 'rxjs';

import { type Settings, settingsSchema } from '../domain/settings/settings';
import { createLiveValue, type LiveValue } from './live-value';
import type { SettingsRecord } from './schemas/settings-schema';
import type { UserDatabase } from './user-database';

const SETTINGS_KEY = 'settings';

export interface SettingsRepository extends LiveValue<Settings> {
  /** Rejects, and stores nothing, when a value is out of range. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Whether `updateSettings` has never stored a change. */
  isUnmodified: () => Promise<boolean>;
}

/** No record exists until the first update, so its absence means that the settings are unmodified. */
export async function createSettingsRepository(
  { settings: collection }: UserDatabase,
  defaultSettings: Settings,
): Promise<SettingsRepository> {
  const query = collection.findOne(SETTINGS_KEY);
  const liveSettings = await createLiveValue(
    query.$.pipe(map((record) => (record ? removeKey(record.toMutableJSON()) : defaultSettings))),
  );

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const settings = settingsSchema.validateSync({ ...liveSettings.getValue(), ...changes }, { strict: true });
    const record = await collection.insertIfNotExists({ key: SETTINGS_KEY, ...settings });
    await record.incrementalPatch(changes);
  }

  return { ...liveSettings, updateSettings, isUnmodified: async () => (await query.exec()) === null };
}

function removeKey({ key, ...settings }: SettingsRecord): Settings {
  return settings;
}
