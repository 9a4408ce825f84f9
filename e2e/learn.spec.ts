import { expect, getVisibleText, press, test } from './fixtures';
import { finishDrillRound, gradeCards, submitTypedAnswer } from './learn-actions';
import { waitForStableLayout } from './scenes/scene';

const FIRST_QUESTION = /^What is thy only comfort/;

test.use({ timezoneId: 'America/New_York', locale: 'en-US' });

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-13T09:00:00-05:00') }));

test('acceptance 7: ten new cards graded Good leave none for today and are due in 1 day', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'Start review');

  await gradeCards(page, 'Good', 10);
  await expect(page.getByRole('heading', { name: '10 cards reviewed' })).toBeVisible();
  await press(page, 'Done');

  await expect(getVisibleText(page, 'All caught up')).toBeVisible();
  await expect(getVisibleText(page, 'Your next review is tomorrow.')).toBeVisible();
  await page.clock.fastForward('15:00:00');
  await expect(getVisibleText(page, '10 due, 10 new')).toBeVisible();
});

test('acceptance 8: a review card graded Again relearns and reappears after 10 minutes', async ({ page }) => {
  await page.goto('/review');
  await gradeCards(page, 'Good');
  await page.clock.fastForward('24:00:00');
  await page.goto('/review');
  await expect(page.getByRole('heading', { name: FIRST_QUESTION })).toBeVisible();

  await gradeCards(page, 'Again');
  await gradeCards(page, 'Good', 10);
  await expect(getVisibleText(page, /Your next review is at 9:1\d/)).toBeVisible();
  await page.clock.fastForward('10:00');

  await expect(page.getByRole('heading', { name: FIRST_QUESTION })).toBeVisible();
  await press(page, 'Show answer');
  await expect(page.getByRole('button', { name: 'Hard, 15 min' })).toBeVisible();
});

// The browser denies every permission that the configuration does not grant.
test('acceptance 9: denying permission turns the reminder off and shows guidance', async ({ page }) => {
  await page.goto('/settings');

  await press(page, 'Daily reminder', 'switch');

  await expect(getVisibleText(page, 'Notifications are not allowed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

test('keeps the reminder and its time once permission is granted', async ({ page, context }) => {
  await context.grantPermissions(['notifications']);
  await page.goto('/settings');

  await press(page, 'Daily reminder', 'switch');
  await press(page, /^Reminder time/);
  await page.getByLabel('Time of day').fill('19:30');
  await expect(page.getByRole('button', { name: /^Reminder time, 7:30/ })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Reminder time, 7:30/ })).toBeVisible();
});

test('grades once for a double tap, and leaves the next answer hidden', async ({ page }) => {
  await page.goto('/review');
  await press(page, 'Show answer');

  await page.getByRole('button', { name: /^Good/ }).dblclick({ delay: 40 });

  await expect(getVisibleText(page, '2 of 10')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show answer' })).toBeVisible();
});

test('checks Shorter Catechism 1–38 word by word', async ({ page }) => {
  await page.goto('/practice');
  await press(page, 'Shorter', 'radio');
  await press(page, 'Last question, 10');
  await press(page, 'Last question 38');
  await press(page, 'Write', 'radio');
  await press(page, 'Start practice');

  await submitTypedAnswer(page, 'mans chief end is to glorify god and to enjoy him forever');

  await expect(getVisibleText(page, 'Word-perfect')).toBeVisible();
  await expect(getVisibleText(page, '1 of 38')).toBeVisible();
});

test('shows the results so far when a Lord’s Day practice is closed', async ({ page }) => {
  await page.goto('/passage/heidelberg.3');
  await press(page, 'Practice this Lord’s Day');
  await press(page, 'Show answer');
  await press(page, 'Got it');

  await press(page, 'Close');

  await expect(getVisibleText(page, '2 questions to go.')).toBeVisible();
});

test('keeps the latest clause of the longest answer in view', async ({ page }) => {
  await page.goto('/practice/heidelberg?firstSequence=92&lastSequence=92');

  for (let index = 0; index < 30; index++) await press(page, 'Next clause');

  await expect(page.getByText(/…$/)).toBeInViewport({ ratio: 0.9 });
});

test('scores a drill round of ten verses', async ({ page }) => {
  await page.goto('/learn');
  await press(page, 'Proof drill');

  await finishDrillRound(page);

  await expect(page.getByRole('heading', { name: /^\d+ of 10 correct$/ })).toBeVisible();
});

test('a number picker of the practice setup opens at its value', async ({ page }) => {
  await page.goto('/practice?catechismId=wlc');
  await press(page, /^Last question/);
  await press(page, 'Last question 196');

  await press(page, 'Last question, 196');
  await waitForStableLayout(page);

  await expect(page.getByRole('button', { name: 'Last question 196' })).toBeInViewport({ ratio: 1 });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('shows a whole answer of the Shorter Catechism with its links', async ({ page }) => {
    await page.goto('/practice/wsc?firstSequence=33&lastSequence=33');

    await press(page, 'Show answer');

    await expect(page.getByRole('button', { name: /^Listen/ })).toBeInViewport({ ratio: 1 });
  });

  test('puts the options of a drill in two columns', async ({ page }) => {
    await page.goto('/drill');
    const options = page.getByTestId('drill-option');

    const firstBox = await options.nth(0).boundingBox();
    const secondBox = await options.nth(1).boundingBox();

    expect(secondBox!.y).toBe(firstBox!.y);
  });

  test('keeps the answer field and Check in the height that a keyboard leaves', async ({ page }) => {
    await page.goto('/practice/wsc?firstSequence=33&lastSequence=33&mode=typing');
    const answerField = page.getByRole('textbox', { name: 'Your answer' });
    await answerField.fill('Justification');

    await page.setViewportSize({ width: 844, height: 180 });

    await expect(answerField).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Check' })).toBeInViewport({ ratio: 1 });
  });
});

test('keeps the buttons beneath the question in half of a split screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await page.goto('/review');

  const hintBox = await page.getByRole('button', { name: 'Hint' }).boundingBox();
  const showAnswerBox = await page.getByRole('button', { name: 'Show answer' }).boundingBox();

  expect(showAnswerBox!.y).toBe(hintBox!.y);
});
