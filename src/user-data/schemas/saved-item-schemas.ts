import type { RxJsonSchema } from 'rxdb';

import type { Bookmark, Note, NoteDraft, ReadingListItem } from '../../domain/saved-items/saved-item';

/** `key` is `getTargetKey` of the item's target. */
export type ItemRecord<Item> = Item & { key: string };

const KEY = { type: 'string', maxLength: 100 };
const STRING = { type: 'string' };

export const bookmarkRecordSchema: RxJsonSchema<ItemRecord<Bookmark>> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: { key: KEY, id: STRING, targetType: STRING, targetId: STRING, createdAt: STRING },
  required: ['key', 'id', 'targetType', 'targetId', 'createdAt'],
};

export const noteRecordSchema: RxJsonSchema<ItemRecord<Note>> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: {
    key: KEY,
    id: STRING,
    targetType: STRING,
    targetId: STRING,
    body: STRING,
    createdAt: STRING,
    updatedAt: STRING,
  },
  required: ['key', 'id', 'targetType', 'targetId', 'body', 'createdAt', 'updatedAt'],
};

export const noteDraftRecordSchema: RxJsonSchema<ItemRecord<NoteDraft>> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: { key: KEY, targetType: STRING, targetId: STRING, body: STRING, updatedAt: STRING },
  required: ['key', 'targetType', 'targetId', 'body', 'updatedAt'],
};

export const readingListItemRecordSchema: RxJsonSchema<ItemRecord<ReadingListItem>> = {
  version: 0,
  primaryKey: 'key',
  type: 'object',
  properties: {
    key: KEY,
    id: STRING,
    passageId: STRING,
    position: { type: 'integer' },
    done: { type: 'boolean' },
    addedAt: STRING,
  },
  required: ['key', 'id', 'passageId', 'position', 'done', 'addedAt'],
};
