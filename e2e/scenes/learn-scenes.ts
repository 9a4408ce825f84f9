import type { Page } from '@playwright/test';

import { press } from '../fixtures';
import { finishDrillRound, gradeCards, submitTypedAnswer } from '../learn-actions';
import type { Scene } from './scene';

const getPracticeUrl = (mode: string, documentId = 'wsc', sequence = 33) =>
  `/practice/${documentId}?firstSequence=${sequence}&lastSequence=${sequence}&mode=${mode}`;

function pressInTurn(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await press(page, name);
  };
}

const finishReview = (page: Page) => gradeCards(page, 'Good', 10);

export const LEARN_SCENES: Scene[] = [
  { name: 'learn', url: '/learn' },
  {
    name: 'learn-caught-up',
    url: '/learn',
    async prepare(page) {
      await press(page, 'Start review');
      await finishReview(page);
      await press(page, 'Done');
      await press(page, 'Larger Catechism deck', 'switch');
      await page.getByRole('heading', { name: 'All caught up' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'review-question', url: '/review' },
  { name: 'review-hint', url: '/review', prepare: pressInTurn('Hint', 'Hint') },
  { name: 'review-answer', url: '/review', prepare: pressInTurn('Show answer') },
  { name: 'review-summary', url: '/review', prepare: finishReview },
  {
    name: 'review-caught-up',
    url: '/review',
    async prepare(page) {
      await finishReview(page);
      await page.reload();
      await page.getByRole('heading', { name: 'All caught up' }).waitFor();
    },
  },
  { name: 'practice-setup', url: '/practice' },
  { name: 'practice-setup-range', url: '/practice', prepare: (page) => press(page, 'Range', 'radio') },
  {
    name: 'practice-setup-number-sheet',
    url: '/practice',
    async prepare(page) {
      await press(page, 'Shorter', 'radio');
      await press(page, /^Last question/);
    },
  },
  { name: 'practice-clauses', url: getPracticeUrl('clauses'), prepare: pressInTurn('Next clause', 'Next clause') },
  { name: 'practice-letters', url: getPracticeUrl('letters') },
  { name: 'practice-blanks', url: getPracticeUrl('blanks'), prepare: pressInTurn('Hide words', 'Hide more') },
  { name: 'practice-typing', url: getPracticeUrl('typing') },
  {
    name: 'practice-typing-result',
    url: getPracticeUrl('typing', 'wsc', 1),
    prepare: (page) => submitTypedAnswer(page, 'Man’s main end is to glorify God'),
  },
  { name: 'practice-longest', url: getPracticeUrl('clauses', 'heidelberg', 92), prepare: pressInTurn('Show answer') },
  {
    name: 'practice-large-type',
    url: getPracticeUrl('clauses'),
    prepare: pressInTurn('Use large type', 'Next clause'),
  },
  { name: 'practice-summary', url: getPracticeUrl('clauses'), prepare: pressInTurn('Show answer', 'Not yet') },
  {
    name: 'practice-unfinished',
    url: '/practice/wsc?firstSequence=1&lastSequence=38',
    prepare: pressInTurn('Show answer', 'Got it', 'Show answer', 'Not yet', 'Close'),
  },
  {
    name: 'reader-lords-day',
    url: '/passage/heidelberg.4',
    prepare: (page) => page.getByRole('button', { name: 'Practice this Lord’s Day' }).scrollIntoViewIfNeeded(),
  },
  { name: 'drill-question', url: '/drill' },
  { name: 'drill-feedback', url: '/drill', prepare: (page) => page.getByTestId('drill-option').first().click() },
  { name: 'drill-score', url: '/drill', prepare: finishDrillRound },
  {
    name: 'settings-reminder-denied',
    url: '/settings',
    async prepare(page) {
      await press(page, 'Daily reminder', 'switch');
      await page.getByRole('button', { name: 'Open system settings' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-reminder-time',
    url: '/settings',
    async prepare(page) {
      await page.context().grantPermissions(['notifications']);
      await press(page, 'Daily reminder', 'switch');
      await press(page, /^Reminder time/);
    },
  },
];
