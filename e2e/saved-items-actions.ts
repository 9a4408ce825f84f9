import type { Locator, Page } from '@playwright/test';

import { type ExportData, formatExport } from '../src/domain/saved-items/export-format';
import { createExportData } from '../test/saved-item-factories';
import { press } from './fixtures';

/** Picks a file that contains `text`. The page must be showing Settings. */
export async function pickImportFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, /^Import data/);
  await (await fileChooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

export function createExportText(data: Partial<ExportData>): string {
  return formatExport(createExportData(data), new Date());
}

/** Imports `data` through Settings, then loads `url`. */
export async function seedSavedItems(page: Page, data: Partial<ExportData>, url: string) {
  await page.goto('/settings');
  await pickImportFile(page, createExportText(data));
  await press(page, 'Import');
  await page.getByText('Import complete').waitFor();
  await page.goto(url);
  await page.getByRole('main').first().waitFor();
}

/** Moves a finger from the center of `locator` by `offset` and keeps it down. Returns a function that lifts it. */
async function startTouchDrag(page: Page, locator: Locator, offset: { x: number; y: number }) {
  const STEP_COUNT = 20;
  await locator.hover();
  const box = (await locator.boundingBox())!;
  const getPoint = (fraction: number) => ({
    x: box.x + box.width / 2 + offset.x * fraction,
    y: box.y + box.height / 2 + offset.y * fraction,
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [getPoint(0)] });
  for (let step = 0; step <= STEP_COUNT; step++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [getPoint(step / STEP_COUNT)] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragByTouch(page: Page, locator: Locator, offset: { x: number; y: number }) {
  const endTouch = await startTouchDrag(page, locator, offset);
  await endTouch();
}

/** A row gets its gesture in its second render. */
function getSwipeableRow(page: Page, name: RegExp): Locator {
  return page.getByTestId('swipeable-row').getByRole('button', { name });
}

export async function holdRowMidSwipe(page: Page, name: RegExp) {
  await startTouchDrag(page, getSwipeableRow(page, name), { x: -150, y: 0 });
  // On a phone the swipe cancels the row's pressed state. react-native-web keeps it until the window loses focus.
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await page.getByText('Remove', { exact: true }).waitFor();
}

export async function swipeRowAway(page: Page, name: RegExp) {
  const row = getSwipeableRow(page, name);
  await dragByTouch(page, row, { x: -140, y: 0 });
  await row.waitFor({ state: 'detached' });
}

/** The grid ignores touches until it has measured its rows and positioned them absolutely. */
export function getFirstDragHandle(page: Page): Locator {
  return page.locator('[style*="position: absolute"][style*="scale"]').getByTestId('drag-handle').first();
}
