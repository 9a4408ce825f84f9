import { createTaskQueue, type EnqueueTask } from '../domain/async/create-task-queue';
import type { Bookmark, Note, NoteDraft, ReadingListItem } from '../domain/saved-items/saved-item';
import { createPassageTarget, getTargetKey } from '../domain/saved-items/target';
import { createItemStore, type ItemStore } from './item-store';
import type { UserDatabase } from './user-database';

export interface SavedItemStores {
  bookmarks: ItemStore<Bookmark>;
  notes: ItemStore<Note>;
  noteDrafts: ItemStore<NoteDraft>;
  readingList: ItemStore<ReadingListItem>;
  /** Every change runs in this queue, so that nothing is written between its read and its write. */
  enqueue: EnqueueTask;
}

/** Reverses a removal. */
export type RestoreItem = () => Promise<void>;

export function createSavedItemStores(database: UserDatabase): SavedItemStores {
  return {
    bookmarks: createItemStore<Bookmark>(database.bookmarks, getTargetKey),
    notes: createItemStore<Note>(database.notes, getTargetKey),
    noteDrafts: createItemStore<NoteDraft>(database.noteDrafts, getTargetKey),
    readingList: createItemStore<ReadingListItem>(database.readingListItems, (item) =>
      getTargetKey(createPassageTarget(item.passageId)),
    ),
    enqueue: createTaskQueue(),
  };
}
