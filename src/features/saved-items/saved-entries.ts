import { sortReadingList } from '../../domain/saved-items/reading-list';
import type { Bookmark, Note, NoteDraft, ReadingListItem } from '../../domain/saved-items/saved-item';
import { createPassageTarget, getTargetKey, type Target } from '../../domain/saved-items/target';
import { compareTimestamps } from '../../domain/saved-items/timestamp';
import type { ItemsByKey } from '../../user-data/item-store';

/** One row of My Stuff. */
export interface SavedEntry {
  key: string;
  target: Target;
  /** The user's own text, which the filter searches too. */
  body?: string;
}

export interface NoteEntry extends SavedEntry {
  body: string;
  updatedAt: string;
  isDraft: boolean;
}

export interface ReadingListEntry extends SavedEntry {
  done: boolean;
  index: number;
}

/** Newest first. */
export function createBookmarkEntries(bookmarks: ItemsByKey<Bookmark>): SavedEntry[] {
  return [...bookmarks]
    .map(([key, target]) => ({ key, target }))
    .sort((left, right) => compareTimestamps(right.target.createdAt, left.target.createdAt));
}

/** Last edited first. A draft stands in for its note. */
export function createNoteEntries(notes: ItemsByKey<Note>, drafts: ItemsByKey<NoteDraft>): NoteEntry[] {
  return [...new Map<string, NoteDraft>([...notes, ...drafts])]
    .map(([key, note]) => ({ key, target: note, body: note.body, updatedAt: note.updatedAt, isDraft: drafts.has(key) }))
    .sort((left, right) => compareTimestamps(right.updatedAt, left.updatedAt));
}

export function createReadingListEntries(items: ItemsByKey<ReadingListItem>): ReadingListEntry[] {
  return sortReadingList(items.values()).map(({ passageId, done }, index) => {
    const target = createPassageTarget(passageId);
    return { key: getTargetKey(target), target, done, index };
  });
}
