import type { Page } from '@playwright/test';

import { FONT_SCALE_RANGE } from '../src/domain/settings/settings';
import { expect, press, test } from './fixtures';
import { waitForStableLayout } from './scenes/scene';

async function selectLargestFont(page: Page) {
  const stepCount = Math.round((FONT_SCALE_RANGE.max - 1) / FONT_SCALE_RANGE.step);
  await press(page, 'Font size and theme');
  for (let step = 0; step < stepCount; step++) await press(page, 'Increase font size');
  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('scrolls a highlighted proof span far down a passage into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/passage/wlc.151?proofs=60');

  await waitForStableLayout(page);

  await expect(page.getByTestId('highlight')).toBeInViewport({ ratio: 1 });
});

test('keeps the last proof span of a page above the proof sheet at the largest font', async ({ page }) => {
  await page.goto('/passage/helvetic.14.16');
  await selectLargestFont(page);
  const marker = page.getByText('¹', { exact: true });
  await marker.scrollIntoViewIfNeeded();
  await waitForStableLayout(page);

  await marker.click();
  await waitForStableLayout(page);

  const sheetTitleBox = (await page.getByRole('heading', { name: 'Proof 1 of 1' }).boundingBox())!;
  await expect.poll(async () => (await marker.boundingBox())!.y).toBeLessThan(sheetTitleBox.y - 100);
});

test('keeps the words of each next proof above the proof sheet', async ({ page }) => {
  await page.goto('/passage/wcf.1.1');
  await page.getByText('¹', { exact: true }).click();
  await waitForStableLayout(page);

  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await press(page, 'Next proof');

  const sheetTitleBox = (await page.getByRole('heading', { name: /^Proof 5 of/ }).boundingBox())!;
  const highlight = page.getByTestId('highlight').first();
  await expect.poll(async () => (await highlight.boundingBox())!.y).toBeLessThan(sheetTitleBox.y - 50);
  await expect(highlight).toBeInViewport();
});
