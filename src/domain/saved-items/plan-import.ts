import type { CardState } from '../learn/card-state';
import type { Settings } from '../settings/settings';
import type { ExportData } from './export-format';
import { isBlank, isWithinNoteLimit, mergeNoteBodies } from './note-body';
import { appendToReadingList, sortReadingList } from './reading-list';
import type { Bookmark, Note, NoteDraft, ReadingListItem } from './saved-item';
import { getTargetKey } from './target';

export interface LocalData extends ExportData {
  noteDrafts: NoteDraft[];
  areSettingsUnmodified: boolean;
}

/** The records that an import writes, and what it leaves out. It never removes a record. */
export interface ImportPlan {
  newBookmarks: Bookmark[];
  newNotes: Note[];
  extendedNotes: Note[];
  /** Imported notes that are left out because appending them would pass the length limit. */
  oversizedNotes: Note[];
  /** Drafts get the imported text too, because saving a draft replaces the note. */
  extendedDrafts: NoteDraft[];
  newReadingListItems: ReadingListItem[];
  newCardStates: CardState[];
  updatedCardStates: CardState[];
  newSettings: Settings | undefined;
  /** Whether the file has other settings, which are left out because the user has changed the local ones. */
  areSettingsIgnored: boolean;
}

export function planImport(local: LocalData, imported: ExportData): ImportPlan {
  const hasOtherSettings = (Object.keys(local.settings) as (keyof Settings)[]).some(
    (key) => String(local.settings[key]) !== String(imported.settings[key]),
  );
  return {
    newBookmarks: mergeItems(local.bookmarks, imported.bookmarks, getTargetKey, (bookmark) => bookmark).newItems,
    ...planNotes(local, imported.notes),
    newReadingListItems: appendToReadingList(local.readingList, sortReadingList(imported.readingList)),
    ...planCardStates(local.cardStates, imported.cardStates),
    newSettings: hasOtherSettings && local.areSettingsUnmodified ? imported.settings : undefined,
    areSettingsIgnored: hasOtherSettings && !local.areSettingsUnmodified,
  };
}

export function hasChanges(plan: ImportPlan): boolean {
  const { newBookmarks, newNotes, extendedNotes, newReadingListItems, newCardStates, updatedCardStates } = plan;
  const itemLists = [newBookmarks, newNotes, extendedNotes, newReadingListItems, newCardStates, updatedCardStates];
  return plan.newSettings !== undefined || itemLists.some((items) => items.length > 0);
}

function planNotes(local: LocalData, importedNotes: Note[]) {
  const notes = importedNotes.filter((note) => !isBlank(note.body));
  const oversizedNotes = new Set<Note>();
  const { newItems, changedItems } = mergeItems(local.notes, notes, getTargetKey, (note, importedNote) => {
    const body = mergeNoteBodies(note.body, importedNote.body);
    if (body === note.body) return note;
    if (isWithinNoteLimit(body)) {
      return {
        ...note,
        body,
        updatedAt: importedNote.updatedAt > note.updatedAt ? importedNote.updatedAt : note.updatedAt,
      };
    }
    oversizedNotes.add(importedNote);
    return note;
  });

  const writtenKeys = new Set([...newItems, ...changedItems].map(getTargetKey));
  const writtenNotes = notes.filter((note) => writtenKeys.has(getTargetKey(note)) && !oversizedNotes.has(note));
  return {
    newNotes: newItems,
    extendedNotes: changedItems,
    oversizedNotes: [...oversizedNotes],
    extendedDrafts: mergeItems<NoteDraft>(local.noteDrafts, writtenNotes, getTargetKey, (draft, note) => ({
      ...draft,
      body: mergeNoteBodies(draft.body, note.body),
    })).changedItems,
  };
}

function planCardStates(localStates: CardState[], importedStates: CardState[]) {
  const { newItems, changedItems } = mergeItems(
    localStates,
    importedStates,
    (cardState) => cardState.passageId,
    (cardState, importedState) =>
      (importedState.lastReviewedAt ?? '') > (cardState.lastReviewedAt ?? '') ? importedState : cardState,
  );
  return { newCardStates: newItems, updatedCardStates: changedItems };
}

/** `mergePair` resolves two items with one key, and returns its first argument to leave that item unchanged. */
function mergeItems<Item>(
  localItems: Item[],
  importedItems: Item[],
  getKey: (item: Item) => string,
  mergePair: (currentItem: Item, importedItem: Item) => Item,
): { newItems: Item[]; changedItems: Item[] } {
  const localItemsByKey = new Map(localItems.map((item) => [getKey(item), item]));
  const writtenItemsByKey = new Map<string, Item>();
  for (const importedItem of importedItems) {
    const key = getKey(importedItem);
    const currentItem = writtenItemsByKey.get(key) ?? localItemsByKey.get(key);
    const mergedItem = currentItem ? mergePair(currentItem, importedItem) : importedItem;
    if (mergedItem !== currentItem) writtenItemsByKey.set(key, mergedItem);
  }
  const writtenItems = [...writtenItemsByKey.values()];
  return {
    newItems: writtenItems.filter((item) => !localItemsByKey.has(getKey(item))),
    changedItems: writtenItems.filter((item) => localItemsByKey.has(getKey(item))),
  };
}
