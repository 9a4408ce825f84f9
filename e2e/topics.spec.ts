import { expect, getVisibleText, press, test } from './fixtures';

test('acceptance 2: a topic lists its passages by document, and the other documents as not addressed', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Topics', 'tab');
  await page.getByRole('searchbox', { name: 'Filter topics' }).fill('total');
  await press(page, /^Total Depravity/);

  await expect(page.getByRole('heading', { name: 'Heidelberg Catechism' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Q\. 8 / })).toBeVisible();

  await press(page, /^Dort/, 'tab');
  await expect(page.getByRole('heading', { name: 'Canons of Dort' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^3\/4\.3 / })).toBeVisible();

  await press(page, /^Not addressed in/);
  await expect(page.getByRole('heading', { name: 'Not addressed' })).toBeInViewport();
  await expect(page.getByText('Nicene Creed', { exact: true }).last()).toBeInViewport();
});

test('swipes to the next document of a topic without opening a passage', async ({ page }) => {
  await page.goto('/topic/justification');
  await expect(page.getByRole('heading', { name: 'Heidelberg Catechism' })).toBeVisible();

  await page.mouse.move(320, 500);
  await page.mouse.down();
  await page.mouse.move(80, 500, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Belgic Confession' })).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL('/topic/justification');
});

test('opens a passage of a picked document in the Reader', async ({ page }) => {
  await page.goto('/topic/justification');
  await press(page, /^Shorter/, 'tab');

  await press(page, /^Q\. 33 /);

  await expect(page).toHaveURL('/passage/wsc.33');
});

test('shows several documents of a topic side by side on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });

  await page.goto('/topic/justification');

  for (const name of ['Heidelberg Catechism', 'Belgic Confession', 'Canons of Dort']) {
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('expands the parallels of a passage and opens a distant one', async ({ page }) => {
  await page.goto('/passage/wsc.33');
  await expect(page.getByRole('button', { name: /^Larger Catechism 70/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Belgic Confession 23/ })).toHaveCount(0);

  await press(page, /^Show all \d+ passages/);
  await press(page, /^Belgic Confession 23/);

  await expect(getVisibleText(page, 'Article 23')).toBeVisible();
});

test('shows the toolbar of a topic beside its title in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await page.goto('/topic/justification');

  const titleBox = await page.getByRole('heading', { name: 'Justification', exact: true }).boundingBox();
  const buttonBox = await page.getByRole('button', { name: 'Key verses' }).boundingBox();
  expect(buttonBox!.y).toBeLessThan(titleBox!.y + titleBox!.height);
});
