import type { Page } from '@playwright/test';

import { expect, getVisibleText, press, test } from './fixtures';
import { waitForStableLayout } from './scenes/scene';

/** Taps the scrubber at `fraction` of the question. */
async function scrubTo(page: Page, fraction: number) {
  const scrubber = page.getByRole('slider', { name: 'Position in the question' });
  const { width } = (await scrubber.boundingBox())!;
  await scrubber.click({ position: { x: width * fraction, y: 22 } });
}

async function selectDoubleSpeed(page: Page) {
  await press(page, /^Speed/);
  await press(page, '2×', 'radio');
}

test('acceptance 10: playback continues from Heidelberg Q. 1 to Q. 2', async ({ page }) => {
  await page.goto('/document/heidelberg');
  await press(page, 'Play Heidelberg Catechism');
  await expect(getVisibleText(page, 'Question 1 of 129')).toBeVisible();

  await selectDoubleSpeed(page);

  await expect(getVisibleText(page, 'Question 2 of 129')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByTestId('spoken-clause')).toContainText('How many things');
});

test('the spoken clause stays in view in the longest answer', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/passage/wlc.151');
  await press(page, 'Listen');
  await press(page, 'Pause');

  for (const fraction of [0.9, 0.5, 0.2]) {
    const previousClause = await page.getByTestId('spoken-clause').allTextContents();
    await scrubTo(page, fraction);

    await expect(page.getByTestId('spoken-clause')).not.toHaveText(previousClause);
    await expect(page.getByTestId('spoken-clause')).toBeInViewport({ ratio: 1 });
  }
});

test('"Pause to answer" plays the answer after the recital', async ({ page }) => {
  await page.goto('/listen/wsc');
  await press(page, 'Pause to answer', 'switch');
  await press(page, 'Play');

  await expect(getVisibleText(page, 'Your turn')).toBeVisible();
  await expect(page.getByTestId('spoken-clause')).toContainText('glorify God');
});

test('playback stops at the end of the catechism', async ({ page }) => {
  await page.goto('/passage/wlc.196');
  await press(page, 'Listen');
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();

  await scrubTo(page, 0.95);

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'Question 196 of 196')).toBeVisible();
});

test('the question picker opens at the current question', async ({ page }) => {
  await page.goto('/passage/wlc.151');
  await press(page, 'Listen');

  await press(page, 'Choose a question');
  await waitForStableLayout(page);

  await expect(page.getByRole('button', { name: 'Question 151, selected' })).toBeInViewport({ ratio: 1 });
});

test('the speed and the question are remembered after a relaunch', async ({ page }) => {
  await page.goto('/passage/wsc.33');
  await press(page, 'Listen');
  await selectDoubleSpeed(page);
  await expect(page.getByTestId('spoken-clause')).toContainText('an act of');

  await page.goto('/listen/wsc');

  await expect(getVisibleText(page, 'Question 33 of 107')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Speed, 2×' })).toBeVisible();
});
