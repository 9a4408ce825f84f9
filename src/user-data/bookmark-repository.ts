import { type Bookmark, bookmarkSchema } from '../domain/saved-items/saved-item';
import { getTargetKey, type Target } from '../domain/saved-items/target';
import type { Services } from '../services/services';
import type { LiveItems } from './item-store';
import type { RestoreItem, SavedItemStores } from './saved-item-stores';

export interface BookmarkRepository extends LiveItems<Bookmark> {
  /** Does nothing when `target` has a bookmark. */
  addBookmark: (target: Target) => Promise<void>;
  removeBookmark: (target: Target) => Promise<RestoreItem>;
}

export function createBookmarkRepository(
  { bookmarks, enqueue }: SavedItemStores,
  { clock, randomSource }: Pick<Services, 'clock' | 'randomSource'>,
): BookmarkRepository {
  const insertBookmark = (bookmark: Bookmark) =>
    enqueue(async () => {
      if ((await bookmarks.loadItems()).has(getTargetKey(bookmark))) return;
      await bookmarks.putItems([bookmarkSchema.validateSync(bookmark)]);
    });

  return {
    ...bookmarks,
    addBookmark: ({ targetType, targetId }) =>
      insertBookmark({ id: randomSource.createUuid(), targetType, targetId, createdAt: clock.getNow().toISOString() }),
    async removeBookmark(target) {
      const [bookmark] = await enqueue(() => bookmarks.removeItems([getTargetKey(target)]));
      return async () => bookmark && insertBookmark(bookmark);
    },
  };
}
