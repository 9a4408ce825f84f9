import type { Page } from '@playwright/test';

import { press } from '../fixtures';
import type { Scene } from './scene';

const typeQuery = (text: string) => (page: Page) => page.getByRole('searchbox').fill(text);

async function recordSearches(page: Page) {
  for (const text of ['Rom 8:28', 'what is the difference between justification and sanctification']) {
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('searchbox').press('Enter');
    await press(page, 'Clear text');
    await page.getByRole('button', { name: text }).first().waitFor();
  }
}

export const SEARCH_SCENES: Scene[] = [
  { name: 'search-empty', url: '/search' },
  { name: 'search-recent', url: '/search', prepare: recordSearches },
  { name: 'search-results', url: '/search', prepare: typeQuery('justification') },
  { name: 'search-corrected', url: '/search', prepare: typeQuery('sanctifcation') },
  { name: 'search-rejection', url: '/search', prepare: typeQuery('"golden chain"') },
  { name: 'search-verses', url: '/search', prepare: typeQuery('Rom. iii. 23; vi. 23') },
  { name: 'search-unknown-verse', url: '/search', prepare: typeQuery('Rom 17:1') },
  { name: 'search-citation', url: '/search', prepare: typeQuery('Lord’s Day 10') },
  { name: 'search-citation-range', url: '/search', prepare: typeQuery('WSC 1-3, 108') },
  { name: 'search-uncited-verse', url: '/search', prepare: typeQuery('Jude 3') },
  { name: 'search-relaxed-quotation', url: '/search', prepare: typeQuery('"my only hope in life and death"') },
  { name: 'search-long-text', url: '/search', prepare: typeQuery('the grace of God '.repeat(20)) },
  { name: 'search-no-matches', url: '/search', prepare: typeQuery('xylophone') },
  { name: 'search-document', url: '/document-search/lbc', prepare: typeQuery('baptism') },
  { name: 'search-document-no-matches', url: '/document-search/lbc', prepare: typeQuery('Pontius') },
  { name: 'reader-search-matches', url: '/passage/wsc.33?query=God%20pardons%20sins' },
];
