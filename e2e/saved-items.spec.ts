import fs from 'node:fs';
import type { Page } from '@playwright/test';

import { createBookmark, createNote, createReadingListItem } from '../test/saved-item-factories';
import { expect, getVisibleText, press, test } from './fixtures';
import {
  createExportText,
  dragByTouch,
  getFirstDragHandle,
  pickImportFile,
  seedSavedItems,
  swipeRowAway,
} from './saved-items-actions';

const createReadingList = (passageIds: string[]) =>
  passageIds.map((passageId, position) => createReadingListItem({ passageId, position }));
const createPassageIds = (documentId: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${documentId}.${index + 1}`);

async function saveAllThree(page: Page) {
  await page.goto('/passage/wsc.33');
  await press(page, 'Add bookmark');
  await press(page, 'Add note');
  await page.getByRole('textbox').fill('An act, not a work');
  await press(page, 'Save');
  await press(page, 'Add to reading list');
  await expect(getVisibleText(page, 'Added to reading list')).toBeVisible();
}

async function expectAllThreeInMyStuff(page: Page) {
  await press(page, 'Bookmarks', 'radio');
  await expect(page.getByRole('button', { name: /^Shorter Catechism 33/ })).toBeVisible();
  await press(page, 'Notes', 'radio');
  await expect(getVisibleText(page, 'An act, not a work')).toBeVisible();
  await press(page, 'Reading List', 'radio');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
}

/** Returns the question numbers of the reading list from top to bottom. The grid does not reorder its elements. */
function getReadingOrder(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((checkbox) => Number(checkbox.ariaLabel?.split(' ').at(-1))),
    );
}

test('acceptance 6: a bookmark and a note are saved, and a passage joins the reading list once', async ({ page }) => {
  await saveAllThree(page);

  await press(page, 'Add to reading list');

  await expect(getVisibleText(page, 'Already in reading list')).toBeVisible();
  await press(page, 'View');
  await expect(page.getByRole('radio', { name: 'Reading List' })).toBeChecked();
  await expectAllThreeInMyStuff(page);
});

test('acceptance 11: Export offers a version 1 file with every saved item', async ({ page }) => {
  await saveAllThree(page);
  await page.goto('/settings');
  const download = page.waitForEvent('download');

  await press(page, /^Export data/);

  expect(JSON.parse(fs.readFileSync(await (await download).path(), 'utf8'))).toMatchObject({
    version: 1,
    bookmarks: [{ targetId: 'wsc.33' }],
    notes: [{ targetId: 'wsc.33', body: 'An act, not a work' }],
    readingList: [{ passageId: 'wsc.33' }],
  });
});

test('acceptance 12: Undo restores a bookmark that was swiped away', async ({ page }) => {
  await seedSavedItems(page, { bookmarks: [createBookmark({ targetId: 'wsc.33' })] }, '/saved');
  await swipeRowAway(page, /^Shorter Catechism 33/);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();

  await press(page, 'Undo');

  await expect(page.getByRole('button', { name: /^Shorter Catechism 33/ })).toBeInViewport();
});

test('does not open a row that the mouse swipes away', async ({ page }) => {
  await seedSavedItems(page, { bookmarks: [createBookmark({ targetId: 'wsc.33' })] }, '/saved');
  await page.getByRole('button', { name: /^Shorter Catechism 33/ }).hover({ position: { x: 300, y: 40 } });

  await page.mouse.down();
  await page.mouse.move(120, 225, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
});

test('keeps the second tap on Save from the Note button beneath it', async ({ page }) => {
  await page.goto('/verse/ROM.8.28');
  const noteButton = (await page.getByRole('button', { name: 'Add note' }).boundingBox())!;
  await press(page, 'Add note');
  await page.getByRole('textbox').fill('All things');

  await page.mouse.dblclick(noteButton.x + noteButton.width - 8, noteButton.y + noteButton.height / 2, { delay: 80 });

  await expect(page.getByRole('button', { name: /^My note/ })).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('keeps saved items through a reload', async ({ page }) => {
  await saveAllThree(page);

  await page.goto('/saved');

  await expectAllThreeInMyStuff(page);
});

test('returns reading list rows to their positions after several swipes', async ({ page }) => {
  const readingList = createReadingList(createPassageIds('wsc', 4));
  await seedSavedItems(page, { readingList }, '/saved?segment=readingList');
  await swipeRowAway(page, /^Shorter Catechism 3/);
  await swipeRowAway(page, /^Shorter Catechism 1/);

  await press(page, 'Undo');

  await expect.poll(() => getReadingOrder(page)).toEqual([1, 2, 3, 4]);
});

test('stores the order of a reading list of 300 after a drag', async ({ page }) => {
  const readingList = createReadingList([...createPassageIds('wsc', 107), ...createPassageIds('wlc', 193)]);
  await seedSavedItems(page, { readingList }, '/saved?segment=readingList');
  const handle = getFirstDragHandle(page);

  await dragByTouch(page, handle, { x: 0, y: 210 });
  // Writes are stored in order, so the drag is stored once this mark shows.
  await press(page, 'Done: Shorter Catechism 4', 'checkbox');
  await expect(page.getByText('1 of 300 done')).toBeVisible();
  await page.reload();

  await expect.poll(async () => (await getReadingOrder(page)).slice(0, 4)).toEqual([2, 3, 1, 4]);
});

test('scrolls to the end of a reading list longer than the screen', async ({ page }) => {
  const readingList = createReadingList(createPassageIds('wsc', 40));
  await seedSavedItems(page, { readingList }, '/saved?segment=readingList');
  await page.getByRole('checkbox').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByRole('checkbox', { name: 'Done: Shorter Catechism 40' })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('renders only the visible rows of 500 notes', async ({ page }) => {
  const notes = Array.from({ length: 500 }, (_, index) =>
    createNote({ targetType: 'verse', targetId: `PSA.${Math.floor(index / 5) + 1}.${(index % 5) + 1}` }),
  );

  await seedSavedItems(page, { notes }, '/saved?segment=notes');

  await expect(page.getByText('A note').first()).toBeVisible();
  expect(await page.getByText('A note').count()).toBeLessThan(25);
});

test('keeps the Import button in view in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await page.goto('/settings');
  const data = { bookmarks: [createBookmark()], notes: [createNote()], readingList: createReadingList(['wsc.1']) };

  await pickImportFile(page, createExportText(data));

  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeInViewport({ ratio: 1 });
});
