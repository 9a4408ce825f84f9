import type { Page } from '@playwright/test';

import { expect, press } from './fixtures';

export async function gradeCards(page: Page, grade: 'Again' | 'Hard' | 'Good' | 'Easy', cardCount = 1) {
  for (let index = 0; index < cardCount; index++) {
    await press(page, 'Show answer');
    await press(page, new RegExp(`^${grade},`));
    await expect(page.getByRole('button', { name: new RegExp(`^${grade},`) })).toHaveCount(0);
  }
}

/** Chooses the first option of each item of a drill round. */
export async function finishDrillRound(page: Page) {
  for (let index = 0; index < 10; index++) {
    await page.getByTestId('drill-option').first().click();
    await press(page, /^(Next|See score)$/);
  }
}

export async function submitTypedAnswer(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(text);
  await press(page, 'Check');
}
