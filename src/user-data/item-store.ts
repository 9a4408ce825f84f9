import type { RxCollection, RxDocument } from 'rxdb';
import { BehaviorSubject } from 'rxjs';

import { awaitBulkWrite } from './await-bulk-write';
import type { LiveValue } from './live-value';
import type { ItemRecord } from './schemas/saved-item-schemas';

export type ItemsByKey<Item> = ReadonlyMap<string, Item>;

type ItemsState<Item> =
  { status: 'loading' | 'failed'; items?: undefined } | { status: 'ready'; items: ItemsByKey<Item> };

/** The items of one collection, kept in memory from first use. Subscribing starts the load. */
export interface LiveItems<Item> extends LiveValue<ItemsState<Item>> {
  /** Resolves with the current items. Only the first successful call reads the table. */
  loadItems: () => Promise<ItemsByKey<Item>>;
}

export interface ItemStore<Item> extends LiveItems<Item> {
  /** Inserts or replaces `items`. */
  putItems: (items: Item[]) => Promise<void>;
  /** Removes all of `keys` or none, and resolves with the items that they had. */
  removeItems: (keys: string[]) => Promise<Item[]>;
}

/** The store must be the only writer of `collection`. */
export function createItemStore<Item extends object>(
  collection: RxCollection<ItemRecord<Item>>,
  getKey: (item: Item) => string,
): ItemStore<Item> {
  const query = collection.find();
  const state = new BehaviorSubject<ItemsState<Item>>({ status: 'loading' });
  let loadedRecords: RxDocument<ItemRecord<Item>>[] = [];

  async function loadItems(): Promise<ItemsByKey<Item>> {
    const records = await query.exec().catch((error: unknown) => {
      if (!state.value.items) state.next({ status: 'failed' });
      throw error;
    });
    // RxDB keeps one object for each revision of a record.
    const isUnchanged =
      records.length === loadedRecords.length && records.every((record, index) => record === loadedRecords[index]);
    if (state.value.items && isUnchanged) return state.value.items;

    loadedRecords = records;
    const items = new Map(records.map(getEntry));
    state.next({ status: 'ready', items });
    return items;
  }

  return {
    loadItems,
    getValue: () => state.value,
    subscribe(onChange) {
      // A failure is published through the state.
      if (!state.value.items) loadItems().catch(() => undefined);
      const subscription = state.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    async putItems(items) {
      try {
        await awaitBulkWrite(collection.bulkUpsert(items.map((item) => ({ ...item, key: getKey(item) }))));
      } finally {
        // Inserts and replacements are separate transactions, so a failed call may have stored some items.
        await loadItems();
      }
    },
    async removeItems(keys) {
      await loadItems();
      const keySet = new Set(keys);
      const records = loadedRecords.filter((record) => keySet.has(record.primary));
      await awaitBulkWrite(collection.bulkRemove(records));
      await loadItems();
      return records.map(getEntry).map(([, item]) => item);
    },
  };
}

function getEntry<Item>(record: RxDocument<ItemRecord<Item>>): [key: string, item: Item] {
  const { key, ...item } = record.toJSON() as ItemRecord<Item>;
  return [key, item as Item];
}
