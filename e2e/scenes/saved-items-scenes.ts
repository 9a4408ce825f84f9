import type { Page } from '@playwright/test';

import { createCardState } from '../../test/create-card-state';
import { createBookmark, createNote, createReadingListItem } from '../../test/saved-item-factories';
import { press } from '../fixtures';
import {
  createExportText,
  holdRowMidSwipe,
  pickImportFile,
  seedSavedItems,
  swipeRowAway,
} from '../saved-items-actions';
import type { Scene } from './scene';

const LONG_BODY = 'Outline for the evening sermon. '.repeat(300);

const SAVED_ITEMS = {
  bookmarks: [
    createBookmark({ targetId: 'heidelberg.1', createdAt: '2027-01-10T12:00:00.000Z' }),
    createBookmark({ targetType: 'verse', targetId: 'ROM.8.28', createdAt: '2027-01-10T11:00:00.000Z' }),
    createBookmark({ targetId: 'wsc.33', createdAt: '2027-01-10T10:00:00.000Z' }),
    createBookmark({ targetId: 'dort.3-4.r2' }),
    createBookmark({ targetId: 'savoy.20.1' }),
  ],
  notes: [
    createNote({ targetId: 'wsc.33', body: 'An act, not a work: compare Q. 35.\nUse the courtroom in Zechariah 3.' }),
    createNote({ targetType: 'verse', targetId: 'ROM.8.28', body: 'The good is defined by the next verse.' }),
    createNote({ targetType: 'verse', targetId: 'ROM.8.28-ROM.8.39', body: 'Five links, then five questions.' }),
    createNote({ targetId: 'heidelberg.2', body: 'Guilt, grace, gratitude: the outline of the whole catechism.' }),
  ],
  readingList: ['heidelberg.27', 'heidelberg.28', 'belgic.13', 'wcf.5.1', 'dort.1.r1', 'nicene.1'].map(
    (passageId, position) => createReadingListItem({ passageId, position, done: position < 2 }),
  ),
  cardStates: [createCardState({ passageId: 'wsc.1' })],
};

/** A scene at `url` with the saved items above. */
function createSeededScene(name: string, url: string, prepare?: Scene['prepare']): Scene {
  return {
    name,
    url: '/settings',
    async prepare(page) {
      await seedSavedItems(page, SAVED_ITEMS, url);
      await prepare?.(page);
    },
  };
}

const fillFilter = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);
const fillNote = (text: string) => (page: Page) => page.getByRole('textbox').fill(text);
const pickFile = (text: string) => async (page: Page) => {
  await pickImportFile(page, text);
  await page.getByRole('dialog').waitFor();
};

async function exportWithDraft(page: Page) {
  await page.getByRole('textbox').fill('Half a thought');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'My Stuff' }).click();
  await press(page, 'Settings');
  await press(page, /^Export data/);
  await page.getByRole('dialog').waitFor();
}

async function showMessageWithUndo(page: Page) {
  await press(page, 'Remove bookmark');
  await press(page, 'Add to reading list');
  await page.getByText('Added to reading list').waitFor();
}

export const SAVED_ITEMS_SCENES: Scene[] = [
  { name: 'saved-bookmarks-empty', url: '/saved' },
  { name: 'saved-notes-empty', url: '/saved?segment=notes' },
  { name: 'saved-reading-list-empty', url: '/saved?segment=readingList' },
  createSeededScene('saved-bookmarks', '/saved'),
  createSeededScene('saved-notes', '/saved?segment=notes'),
  createSeededScene('saved-reading-list', '/saved?segment=readingList'),
  createSeededScene('saved-filter', '/saved?segment=notes', fillFilter('rom 8')),
  createSeededScene('saved-filter-no-matches', '/saved', fillFilter('Melchizedek')),
  createSeededScene('saved-mid-swipe', '/saved', (page) => holdRowMidSwipe(page, /^Romans.8:28/)),
  createSeededScene('saved-undo', '/saved', (page) => swipeRowAway(page, /^Heidelberg Catechism 1/)),
  createSeededScene('saved-in-reader', '/passage/wsc.33'),
  createSeededScene('saved-undo-with-message', '/passage/wsc.33', showMessageWithUndo),
  createSeededScene('saved-reading-progress', '/passage/wcf.5.1', (page) => page.getByText('Mark done').hover()),
  createSeededScene('saved-in-contents', '/document/heidelberg'),
  createSeededScene('saved-in-verse', '/verse/ROM.8.28'),
  createSeededScene('saved-in-range', '/verse/ROM.8.28-ROM.8.39'),
  createSeededScene('saved-in-chapter', '/verse/ROM.8'),
  { name: 'note-new', url: '/note/passage/wsc.33' },
  createSeededScene('note-edit', '/note/passage/wsc.33'),
  createSeededScene('note-draft', '/note/verse/ROM.8.28', fillNote('The good is likeness to Christ.')),
  { name: 'note-near-limit', url: '/note/passage/wcf.11.1', prepare: fillNote(LONG_BODY) },
  { name: 'note-over-limit', url: '/note/passage/wcf.11.1', prepare: fillNote(LONG_BODY.repeat(2)) },
  { name: 'settings-data', url: '/settings', prepare: (page) => page.getByText('Nothing is backed up').hover() },
  { name: 'export-drafts', url: '/note/passage/wsc.33', prepare: exportWithDraft },
  { name: 'import-preview', url: '/settings', prepare: pickFile(createExportText(SAVED_ITEMS)) },
  createSeededScene(
    'import-preview-merge',
    '/settings',
    pickFile(
      createExportText({
        notes: [createNote({ targetId: 'wsc.33', body: 'x'.repeat(10_000) }), createNote({ targetId: 'heidelberg.2' })],
      }),
    ),
  ),
  createSeededScene('import-nothing-new', '/settings', pickFile(createExportText(SAVED_ITEMS))),
  { name: 'import-invalid', url: '/settings', prepare: pickFile(createExportText(SAVED_ITEMS).slice(0, 400)) },
];
