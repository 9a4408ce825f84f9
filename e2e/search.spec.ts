import { expect, getVisibleText, press, test } from './fixtures';

test('acceptance 1: finds "depravity" in several documents without a network', async ({ page, context }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').waitFor();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('depravity');

  const highlightedResults = page.getByTestId('search-result').filter({ has: page.getByTestId('highlight') });
  await expect(highlightedResults.first().getByTestId('highlight').first()).toHaveText(/deprav/i);
  const documentNames = (await highlightedResults.allTextContents()).map((text) => text.split(' · ')[0]);
  expect(new Set(documentNames).size).toBeGreaterThanOrEqual(3);
});

test('acceptance 4: offers "Open verse" first and lists the citing passages by document', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('Rom 8:28');

  const firstOffer = page.getByRole('button', { name: /Open verse|·/ }).first();
  await expect(firstOffer).toHaveAccessibleName('Romans 8:28 Open verse');
  await firstOffer.click();

  await expect(page.getByRole('heading', { name: 'Romans 8:28' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Heidelberg Catechism' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Westminster Confession' })).toBeVisible();
});

test('restores the query and the scroll position after reading a result', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('justification');
  await page.getByTestId('search-result').first().hover();
  await page.mouse.wheel(0, 900);
  const result = page.getByRole('button', { name: /^Heidelberg Catechism · Q\. 60/ });
  await result.scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: /^Justification Topic/ })).not.toBeInViewport();
  const position = await result.boundingBox();
  await result.click();

  await press(page, 'Back');

  await expect(page.getByRole('searchbox')).toHaveValue('justification');
  await expect.poll(() => result.boundingBox()).toEqual(position);
});

test('returns to the top of the results when the query changes', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('faith');
  await page.getByTestId('search-result').first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('button', { name: /^Saving Faith Topic/ })).not.toBeInViewport();

  await page.getByRole('searchbox').fill('prayer');

  await expect(page.getByRole('button', { name: /^Prayer Topic/ })).toBeInViewport();
});

test('replaces the results below the first screenful when the query changes', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('magistrate');
  const tenthHighlight = page.getByTestId('search-result').nth(9).getByTestId('highlight').first();
  await expect(tenthHighlight).toHaveText(/magistra/i);

  await page.getByRole('searchbox').fill('baptism');

  await expect(tenthHighlight).toHaveText(/bapti/i);
});

test('opens a long passage at its highlighted match', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('depopulations');

  await press(page, /^Larger Catechism · Q\. 142/);

  await expect(page.getByRole('heading', { name: /eighth commandment/ })).toBeAttached();
  await expect(getVisibleText(page, /^depopulations$/)).toBeInViewport();
});

test('searches within the document that it was opened from', async ({ page }) => {
  await page.goto('/document/lbc');
  await press(page, 'Search this document');

  await page.keyboard.type('baptism');

  await expect(page.getByRole('radio', { name: '1689 Baptist Confession' })).toBeInViewport();
  await expect(page.getByTestId('search-result').first()).toContainText('1689 Baptist Confession · 29.1');
});
