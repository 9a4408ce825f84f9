import { expect, press, test } from './fixtures';
import { waitForStableLayout } from './scenes/scene';

test('acceptance 3: insertions are green and underlined, and deletions red and struck through', async ({ page }) => {
  await page.goto('/document/wcf');
  await press(page, 'Compare');
  await press(page, /choose a chapter/);
  await press(page, /Of the Church/);

  const insertion = page.getByText(/^\(with respect to the internal work/);
  await expect(insertion).toHaveCSS('color', 'rgb(29, 99, 53)');
  await expect(insertion).toHaveCSS('text-decoration-line', 'underline');

  const deletion = page.getByRole('group').getByText(/^The visible Church.*all those,$/);
  await expect(deletion).toHaveCSS('color', 'rgb(165, 40, 31)');
  await expect(deletion).toHaveCSS('text-decoration-line', 'line-through');
});

test('opens Compare from the Reader, scrolled to that paragraph', async ({ page }) => {
  await page.goto('/passage/lbc.26.4');

  await press(page, /^Compare with Westminster/);

  await expect(page.getByRole('button', { name: 'Read Westminster Confession 25.6' })).toBeInViewport();
});

test('opens the chapter picker at the current chapter', async ({ page }) => {
  await page.goto('/compare?passageId=wcf.25.1');

  await press(page, /choose a chapter/);
  await waitForStableLayout(page);

  await expect(page.getByRole('dialog').getByRole('button', { name: /Of the Church/ })).toBeInViewport({ ratio: 1 });
});

test('says that every chapter has changes when the picker hides none', async ({ page }) => {
  await page.goto('/compare');
  await page.getByRole('switch', { name: 'Hide unchanged' }).click();

  await page.getByRole('button', { name: /choose a chapter/ }).click();

  await expect(page.getByText('Every chapter has changes').first()).toBeVisible();
});

test('shows the whole first paragraph of a chapter in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await page.goto('/compare?passageId=wcf.16.1');

  await expect(page.getByRole('group', { name: /^Good works are only/ }).first()).toBeInViewport({ ratio: 1 });
});
