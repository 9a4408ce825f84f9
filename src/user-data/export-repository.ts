import type { ExportData } from '../domain/saved-items/export-format';
import { type ImportPlan, planImport } from '../domain/saved-items/plan-import';
import { sortReadingList } from '../domain/saved-items/reading-list';
import { awaitBulkWrite } from './await-bulk-write';
import type { LiveItems } from './item-store';
import type { SavedItemStores } from './saved-item-stores';
import type { SettingsRepository } from './settings-repository';
import type { UserDatabase } from './user-database';

export interface ExportRepository {
  readExportData: () => Promise<ExportData>;
  previewImport: (data: ExportData) => Promise<ImportPlan>;
  /** Not atomic across collections. It plans against the current data, so a second call completes a failed one. */
  importData: (data: ExportData) => Promise<void>;
}

export function createExportRepository(
  { cardStates }: UserDatabase,
  { bookmarks, notes, noteDrafts, readingList, enqueue }: SavedItemStores,
  settings: SettingsRepository,
): ExportRepository {
  async function readExportData(): Promise<ExportData> {
    return {
      bookmarks: await listItems(bookmarks),
      notes: await listItems(notes),
      readingList: sortReadingList(await listItems(readingList)),
      cardStates: (await cardStates.find().exec()).map((record) => record.toMutableJSON()),
      settings: settings.getValue(),
    };
  }

  async function createPlan(data: ExportData): Promise<ImportPlan> {
    const localData = {
      ...(await readExportData()),
      noteDrafts: await listItems(noteDrafts),
      areSettingsUnmodified: await settings.isUnmodified(),
    };
    return planImport(localData, data);
  }

  async function importData(data: ExportData): Promise<void> {
    const plan = await createPlan(data);
    // Drafts go first: the next plan extends a draft only while its note is still to be written.
    await noteDrafts.putItems(plan.extendedDrafts);
    await notes.putItems([...plan.newNotes, ...plan.extendedNotes]);
    await bookmarks.putItems(plan.newBookmarks);
    await readingList.putItems(plan.newReadingListItems);
    await awaitBulkWrite(cardStates.bulkUpsert([...plan.newCardStates, ...plan.updatedCardStates]));
    if (plan.newSettings) await settings.updateSettings(plan.newSettings);
  }

  return {
    readExportData: () => enqueue(readExportData),
    previewImport: (data) => enqueue(() => createPlan(data)),
    importData: (data) => enqueue(() => importData(data)),
  };
}

async function listItems<Item>(liveItems: LiveItems<Item>): Promise<Item[]> {
  return [...(await liveItems.loadItems()).values()];
}
