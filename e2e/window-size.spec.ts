import { expect, press, test } from './fixtures';
import { waitForStableLayout } from './scenes/scene';

for (const { url, control, sheetTitle } of [
  { url: '/topic/adoption', control: 'Key verses', sheetTitle: 'Key verses' },
  { url: '/compare', control: /choose a chapter$/, sheetTitle: 'Chapters' },
]) {
  test(`keeps the ${sheetTitle} sheet open when the phone rotates`, async ({ page }) => {
    await page.goto(url);
    await press(page, control);
    await waitForStableLayout(page);

    await page.setViewportSize({ width: 844, height: 390 });
    await waitForStableLayout(page);

    await expect(page.getByRole('dialog').getByRole('heading', { name: sheetTitle })).toBeInViewport();
  });
}

test('gives the Player’s text the full width of a portrait split screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 420 });

  await page.goto('/listen/wsc');

  const questionBox = await page.getByRole('heading', { name: /chief end/ }).boundingBox();
  expect(questionBox!.width).toBeGreaterThan(300);
});
