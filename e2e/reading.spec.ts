import { expect, getVisibleText, press, test } from './fixtures';
import { waitForStableLayout } from './scenes/scene';

test('follows a proof of Shorter Catechism 33 to the other passages that cite it', async ({ page }) => {
  await page.goto('/');
  await press(page, /^Shorter Catechism/);
  await press(page, 'Jump to');
  await press(page, 'Q. 33');
  await expect(page.getByRole('heading', { name: 'What is justification?' })).toBeVisible();

  await press(page, '2 Corinthians 5:21');

  await expect(getVisibleText(page, /having known sin/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Heidelberg Catechism' })).toBeVisible();
});

test('opens the proof sheet from a proof span, and closes it', async ({ page }) => {
  await page.goto('/passage/wsc.33');

  await page.getByText('and received by faith alone.').click();

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Galatians 2:16' })).toBeInViewport();
  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('jumps to the last chapter of the longest table of contents', async ({ page }) => {
  await page.goto('/document/helvetic');
  await press(page, 'Jump to');

  await press(page, /^Chapter 30/);

  await expect(page.getByRole('heading', { name: 'Chapter 30' })).toBeInViewport();
});

for (const verseId of ['PSA.119.105', 'PSA.119.176', 'MAT.26.75', 'JHN.6.71']) {
  test(`scrolls to ${verseId} when it is read in context`, async ({ page }) => {
    await page.goto(`/verse/${verseId}`);

    await press(page, 'Read in context');

    await waitForStableLayout(page);
    await expect(page.locator('[aria-current=true]')).toBeInViewport({ ratio: 1 });
  });
}

test('keeps the current passage in view in the tablet sidebar', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto('/passage/wlc.151');

  for (let sequence = 152; sequence <= 164; sequence++) await press(page, `Next, Q. ${sequence}`);

  await expect(page.locator('[aria-current=true]')).toBeInViewport();
});

test('returns to the same place in the table of contents', async ({ page }) => {
  await page.goto('/document/heidelberg');
  await press(page, 'Jump to');
  await press(page, 'Lord’s Day 23');
  await press(page, /How art thou righteous/);

  await press(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Lord’s Day 23' })).toBeInViewport();
});

test('pages to the next passage with a swipe', async ({ page }) => {
  await page.goto('/passage/wsc.33');
  await page.getByRole('heading', { name: 'What is justification?' }).hover({ position: { x: 260, y: 10 } });

  await page.mouse.down();
  await page.mouse.move(60, 110, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'What is adoption?' })).toBeVisible();
});

test('acceptance 5: the translation setting changes the verse text', async ({ page }) => {
  await page.goto('/settings');
  await press(page, 'KJV', 'radio');
  await expect(page.getByRole('radio', { name: 'KJV' })).toBeChecked();

  await page.goto('/verse/ROM.8.28');
  await expect(page.getByText(/all things work together for good/)).toBeVisible();

  await press(page, 'BLB', 'radio');
  await expect(page.getByText(/God works together all things/)).toBeVisible();
});

test('a snackbar leaves the buttons of a sheet uncovered', async ({ page }) => {
  await page.goto('/passage/wsc.33');
  await press(page, 'Add to reading list');

  await press(page, 'Copy or share');
  await waitForStableLayout(page);

  const sheet = page.getByRole('dialog');
  const messageBox = (await sheet.getByText('Added to reading list').boundingBox())!;
  const titleBox = (await sheet.getByRole('heading', { name: 'Copy or share' }).boundingBox())!;
  expect(messageBox.y + messageBox.height).toBeLessThan(titleBox.y);
});

test('a tap above a sheet closes it', async ({ page }) => {
  await page.goto('/passage/wsc.33');
  await press(page, 'Copy or share');
  await waitForStableLayout(page);

  await page.touchscreen.tap(195, 100);

  await expect(page.getByRole('dialog')).toBeHidden();
});
