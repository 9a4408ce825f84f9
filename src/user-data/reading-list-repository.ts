import {
  appendToReadingList,
  moveInReadingList,
  restoreToReadingList,
  sortReadingList,
} from '../domain/saved-items/reading-list';
import { type ReadingListItem, readingListItemSchema } from '../domain/saved-items/saved-item';
import { createPassageTarget, getTargetKey } from '../domain/saved-items/target';
import type { Services } from '../services/services';
import type { LiveItems } from './item-store';
import type { RestoreItem, SavedItemStores } from './saved-item-stores';

export interface ReadingListRepository extends LiveItems<ReadingListItem> {
  /** Appends the passages that are not yet listed, and resolves with their count. */
  addPassages: (passageIds: string[]) => Promise<number>;
  setDone: (passageId: string, done: boolean) => Promise<unknown>;
  movePassage: (passageId: string, toIndex: number) => Promise<unknown>;
  /** Removes all of the passages or none. */
  removePassages: (passageIds: string[]) => Promise<RestoreItem>;
}

export function createReadingListRepository(
  { readingList, enqueue }: SavedItemStores,
  { clock, randomSource }: Pick<Services, 'clock' | 'randomSource'>,
): ReadingListRepository {
  /** Writes the items that `getChangedItems` returns for the sorted list, and resolves with their count. */
  const updateList = (getChangedItems: (list: ReadingListItem[]) => ReadingListItem[]) =>
    enqueue(async () => {
      const changedItems = getChangedItems(sortReadingList((await readingList.loadItems()).values()));
      await readingList.putItems(changedItems);
      return changedItems.length;
    });

  const createItem = (passageId: string) =>
    readingListItemSchema.validateSync({
      id: randomSource.createUuid(),
      passageId,
      position: 0,
      done: false,
      addedAt: clock.getNow().toISOString(),
    });

  return {
    ...readingList,
    addPassages: (passageIds) => updateList((list) => appendToReadingList(list, passageIds.map(createItem))),
    setDone: (passageId, done) =>
      updateList((list) => list.filter((item) => item.passageId === passageId).map((item) => ({ ...item, done }))),
    movePassage: (passageId, toIndex) => updateList((list) => moveInReadingList(list, passageId, toIndex)),
    async removePassages(passageIds) {
      const items = await enqueue(() => readingList.removeItems(passageIds.map(createPassageTarget).map(getTargetKey)));
      return async () => {
        await updateList((list) => restoreToReadingList(list, items));
      };
    },
  };
}
