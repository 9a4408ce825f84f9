import type { Page } from '@playwright/test';

import { press } from '../fixtures';
import type { Scene } from './scene';

async function pressAll(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await press(page, name);
}

async function listenWithCorruptAudio(page: Page) {
  await page.route(/\.mp3/, (route) => route.fulfill({ contentType: 'audio/mpeg', body: 'not audio' }));
  await press(page, 'Listen');
  await page.getByRole('heading', { name: 'Couldn’t play the audio' }).waitFor();
}

export const AUDIO_SCENES: Scene[] = [
  {
    name: 'player',
    url: '/passage/wsc.33',
    prepare: (page) => pressAll(page, 'Listen', 'Pause', 'Forward 15 seconds'),
  },
  {
    name: 'player-longest',
    url: '/passage/wlc.151',
    prepare: (page) => pressAll(page, 'Listen', 'Pause', 'Forward 15 seconds', 'Forward 15 seconds'),
  },
  {
    name: 'player-picker-sheet',
    url: '/passage/wlc.151',
    prepare: (page) => pressAll(page, 'Listen', 'Pause', 'Choose a question'),
  },
  { name: 'player-speed-sheet', url: '/listen/wsc', prepare: (page) => press(page, /^Speed/) },
  { name: 'player-repeat-sheet', url: '/listen/wsc', prepare: (page) => press(page, /^Repeat/) },
  {
    name: 'player-repeat-range',
    url: '/listen/wsc',
    async prepare(page) {
      await press(page, /^Repeat/);
      await press(page, 'A range', 'radio');
      await pressAll(page, 'Question 3', 'Question 10', /^Repeat/);
    },
  },
  {
    name: 'player-recital',
    url: '/listen/heidelberg',
    async prepare(page) {
      await press(page, 'Pause to answer', 'switch');
      await press(page, 'Play');
      await page.getByText('Your turn').waitFor();
    },
  },
  { name: 'player-error', url: '/passage/wsc.33', prepare: listenWithCorruptAudio },
  { name: 'mini-player', url: '/passage/wsc.33', prepare: (page) => pressAll(page, 'Listen', 'Minimize the player') },
  { name: 'mini-player-tabs', url: '/listen/heidelberg', prepare: (page) => press(page, 'Minimize the player') },
  {
    name: 'mini-player-error',
    url: '/passage/wsc.33',
    async prepare(page) {
      await listenWithCorruptAudio(page);
      await press(page, 'Minimize the player');
    },
  },
];
