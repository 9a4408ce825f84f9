import { press } from '../fixtures';
import type { Scene } from './scene';

export const READING_SCENES: Scene[] = [
  { name: 'library', url: '/' },
  { name: 'library-continue', url: '/passage/wsc.33', prepare: (page) => press(page, 'Back') },
  { name: 'document-catechism', url: '/document/heidelberg' },
  { name: 'document-confession', url: '/document/wcf' },
  { name: 'document-credit', url: '/document/cambridge' },
  { name: 'document-jump-numbers', url: '/document/wlc', prepare: (page) => press(page, 'Jump to') },
  { name: 'document-jump-chapters', url: '/document/helvetic', prepare: (page) => press(page, 'Jump to') },
  { name: 'reader', url: '/passage/wsc.33' },
  { name: 'reader-longest', url: '/passage/wlc.151' },
  { name: 'reader-creed', url: '/passage/nicene.1' },
  { name: 'reader-rejection', url: '/passage/dort.3-4.r2' },
  { name: 'reader-proof-sheet', url: '/passage/wsc.33', prepare: (page) => page.getByText('and accepteth us').click() },
  { name: 'reader-appearance-sheet', url: '/passage/wsc.33', prepare: (page) => press(page, 'Font size and theme') },
  { name: 'reader-share-sheet', url: '/passage/wsc.33', prepare: (page) => press(page, 'Copy or share') },
  { name: 'verse', url: '/verse/ROM.8.28' },
  { name: 'verse-in-context', url: '/verse/ROM.8?highlight=ROM.8.28' },
  { name: 'verse-fallback', url: '/verse/ACT.8.37' },
  { name: 'verse-misprint', url: '/verse/1CO.4.10' },
  { name: 'verse-not-cited', url: '/verse/RUT.1.1' },
  { name: 'scripture-index', url: '/scripture' },
  { name: 'scripture-book', url: '/scripture/PSA' },
  { name: 'scripture-chapter', url: '/scripture/ROM/8' },
  { name: 'settings', url: '/settings' },
  { name: 'about', url: '/about' },
  {
    name: 'startup-error',
    url: '/',
    async prepare(page) {
      await page.route(/\.db$/, (route) => route.fulfill({ body: 'not a database' }));
      await page.reload();
      await page.getByText('The app could not start').waitFor();
    },
  },
  { name: 'not-found', url: '/passage/wsc.999' },
];
