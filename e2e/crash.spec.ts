import { dropContentTable } from './failure-actions';
import { expect, press, test } from './fixtures';

test('a retry after a crash restarts at the Library', async ({ page }) => {
  await dropContentTable(page, 'drillVerses');
  await page.goto('/learn');
  await press(page, 'Proof drill');

  await press(page, 'Try again');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a link to a screen that always crashes can be left for the Library', async ({ page }) => {
  await dropContentTable(page, 'drillVerses');
  await page.goto('/drill');

  await press(page, 'Open the Library');

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
