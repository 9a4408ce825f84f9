import type { Page } from '@playwright/test';

import { dropContentTable, failCollectionReads } from '../failure-actions';
import type { Scene } from './scene';

/** A scene that loads `url` again after `causeFailure`, and waits for the heading `title`. */
function createFailureScene(
  name: string,
  url: string,
  title: string,
  causeFailure: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    url,
    async prepare(page) {
      await causeFailure(page);
      await page.reload();
      await page.getByRole('heading', { name: title }).waitFor();
    },
  };
}

export const FAILURE_SCENES: Scene[] = [
  createFailureScene('startup-error', '/', 'The app could not start', (page) =>
    page.route(/\.db$/, (route) => route.fulfill({ body: 'not a database' })),
  ),
  createFailureScene('crash', '/drill', 'Something went wrong', (page) => dropContentTable(page, 'drillVerses')),
  createFailureScene('saved-load-error', '/saved', 'Couldn’t read your saved items', (page) =>
    failCollectionReads(page, 'bookmarks'),
  ),
  createFailureScene('note-load-error', '/note/passage/wsc.33', 'Couldn’t read your saved items', (page) =>
    failCollectionReads(page, 'notes'),
  ),
  createFailureScene('learn-load-error', '/learn', 'Couldn’t load your progress', (page) =>
    failCollectionReads(page, 'cardStates'),
  ),
];
