import { isBlank, isWithinNoteLimit } from '../domain/saved-items/note-body';
import { type Note, type NoteDraft, noteSchema } from '../domain/saved-items/saved-item';
import { getTargetKey, type Target } from '../domain/saved-items/target';
import type { Services } from '../services/services';
import type { ItemStore, LiveItems } from './item-store';
import type { RestoreItem, SavedItemStores } from './saved-item-stores';

export interface NoteRepository extends LiveItems<Note> {
  drafts: LiveItems<NoteDraft>;
  /** Creates or replaces the note of `target` and removes its draft. Rejects when `body` is over the limit. */
  saveNote: (target: Target, body: string) => Promise<void>;
  /** Stores `body` as the draft of `target`, or removes the draft when `body` is blank or equals the note. */
  saveDraft: (target: Target, body: string) => Promise<void>;
  /** Saves every draft that is within the limit as its note. */
  saveDraftsAsNotes: () => Promise<void>;
  /** Removes the note of `target` and its draft. A failure keeps both. */
  removeNote: (target: Target) => Promise<RestoreItem>;
}

export function createNoteRepository(
  { notes, noteDrafts, enqueue }: SavedItemStores,
  { clock, randomSource }: Pick<Services, 'clock' | 'randomSource'>,
): NoteRepository {
  async function saveNotes(edits: (Target & { body: string })[]) {
    const savedNotes = await notes.loadItems();
    const updatedAt = clock.getNow().toISOString();
    const changedNotes = edits.flatMap(({ targetType, targetId, body }) => {
      const note = savedNotes.get(getTargetKey({ targetType, targetId }));
      if (note?.body === body) return [];
      const { id, createdAt } = note ?? { id: randomSource.createUuid(), createdAt: updatedAt };
      return noteSchema.validateSync({ id, targetType, targetId, body, createdAt, updatedAt });
    });
    await notes.putItems(changedNotes);
    await noteDrafts.removeItems(edits.map(getTargetKey));
  }

  async function saveDraftsAsNotes() {
    const drafts = [...(await noteDrafts.loadItems()).values()];
    await saveNotes(drafts.filter((draft) => isWithinNoteLimit(draft.body)));
  }

  async function saveDraft({ targetType, targetId }: Target, body: string) {
    const key = getTargetKey({ targetType, targetId });
    const note = (await notes.loadItems()).get(key);
    if (isBlank(body) || body === note?.body) await noteDrafts.removeItems([key]);
    else await noteDrafts.putItems([{ targetType, targetId, body, updatedAt: clock.getNow().toISOString() }]);
  }

  async function removeNote(target: Target): Promise<RestoreItem> {
    const keys = [getTargetKey(target)];
    // No transaction spans two collections. The draft is the newer text, so it is removed last.
    const [note] = await notes.removeItems(keys);
    const [draft] = await noteDrafts.removeItems(keys).catch(async (error: unknown) => {
      await restoreText(notes, note);
      throw error;
    });
    return () =>
      enqueue(async () => {
        await restoreText(notes, note);
        await restoreText(noteDrafts, draft);
      });
  }

  return {
    ...notes,
    drafts: noteDrafts,
    saveNote: (target, body) => enqueue(() => saveNotes([{ ...target, body }])),
    saveDraftsAsNotes: () => enqueue(saveDraftsAsNotes),
    saveDraft: (target, body) => enqueue(() => saveDraft(target, body)),
    removeNote: (target) => enqueue(() => removeNote(target)),
  };
}

/** Never replaces text that was written for the same target after the removal. */
async function restoreText<Item extends NoteDraft>(store: ItemStore<Item>, item: Item | undefined): Promise<void> {
  if (item && !(await store.loadItems()).has(getTargetKey(item))) await store.putItems([item]);
}
