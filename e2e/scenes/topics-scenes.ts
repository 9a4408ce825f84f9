import type { Page } from '@playwright/test';

import { press } from '../fixtures';
import type { Scene } from './scene';

const typeFilter = (text: string) => (page: Page) => page.getByRole('searchbox', { name: 'Filter topics' }).fill(text);

export const TOPICS_SCENES: Scene[] = [
  { name: 'topics', url: '/topics' },
  { name: 'topics-filtered', url: '/topics', prepare: typeFilter('grace') },
  { name: 'topics-no-match', url: '/topics', prepare: typeFilter('zebra') },
  { name: 'topic', url: '/topic/justification', prepare: (page) => press(page, /^Shorter/, 'tab') },
  { name: 'topic-longest-name', url: '/topic/death-and-the-intermediate-state' },
  { name: 'topic-largest', url: '/topic/ten-commandments', prepare: (page) => press(page, /^Larger/, 'tab') },
  { name: 'topic-headings', url: '/topic/limited-atonement', prepare: (page) => press(page, /^Dort/, 'tab') },
  { name: 'topic-not-addressed', url: '/topic/total-depravity', prepare: (page) => press(page, /^Not addressed in/) },
  { name: 'topic-verses-sheet', url: '/topic/justification', prepare: (page) => press(page, 'Key verses') },
  { name: 'topic-related-sheet', url: '/topic/justification', prepare: (page) => press(page, 'Related topics') },
  { name: 'reader-parallels', url: '/passage/wcf.11.1', prepare: (page) => press(page, /^Show all \d+ passages/) },
  { name: 'compare', url: '/compare?passageId=wcf.25.1' },
  { name: 'compare-at-paragraph', url: '/compare?passageId=lbc.26.4' },
  { name: 'compare-new-title', url: '/compare?passageId=wcf.24.1' },
  { name: 'compare-added', url: '/compare?passageId=lbc.20.1' },
  { name: 'compare-omitted', url: '/compare?passageId=wcf.30.1' },
  { name: 'compare-alone', url: '/compare?passageId=wcf.25.1', prepare: (page) => press(page, '1689', 'radio') },
  { name: 'compare-no-chapter', url: '/compare?passageId=wcf.30.1', prepare: (page) => press(page, '1689', 'radio') },
  {
    name: 'compare-hiding-unchanged',
    url: '/compare?passageId=wcf.16.1',
    prepare: (page) => press(page, 'Hide unchanged', 'switch'),
  },
  {
    name: 'compare-chapter-sheet',
    url: '/compare?passageId=wcf.25.1',
    prepare: (page) => press(page, /choose a chapter/),
  },
];
