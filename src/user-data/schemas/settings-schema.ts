import type { RxJsonSchema } from 'rxdb';

import type { Settings } from '../../domain/settings/settings';

export type SettingsRecord = Settings & { key: string };

export const settingsRecordSchema: RxJsonSchema<SettingsRecord> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: {
    key: { type: 'string', maxLength: 16 },
    translation: { type: 'string' },
    fontScale: { type: 'number' },
    theme: { type: 'string' },
    reminderOn: { type: 'boolean' },
    reminderTime: { type: 'string' },
    newPerDay: { type: 'integer' },
    enabledDecks: { type: 'array', items: { type: 'string' } },
  },
  required: ['key', 'translation', 'fontScale', 'theme', 'reminderOn', 'reminderTime', 'newPerDay', 'enabledDecks'],
};
