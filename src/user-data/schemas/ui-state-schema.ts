import type { RxJsonSchema } from 'rxdb';

export interface UiStateRecord {
  key: string;
  value: unknown;
}

export const uiStateRecordSchema: RxJsonSchema<UiStateRecord> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: { key: { type: 'string', maxLength: 64 }, value: {} },
  required: ['key', 'value'],
};
