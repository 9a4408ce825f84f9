import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';

import { allowError } from './fixtures';

/** Serves the content database without `tableName` from the next load on, so a screen that reads it crashes. */
export async function dropContentTable(page: Page, tableName: string) {
  allowError(page, new RegExp(`no such table: ${tableName}`));
  await page.route(/\.db$/, async (route) => {
    const response = await route.fetch();
    const database = new Database(await response.body());
    database.exec(`DROP TABLE ${tableName}`);
    await route.fulfill({ body: database.serialize() });
    database.close();
  });
}

/** Makes every query of the RxDB collection `collectionName` fail from the next load on. */
export async function failCollectionReads(page: Page, collectionName: string) {
  await page.addInitScript((name) => {
    const { openCursor } = IDBIndex.prototype;
    IDBIndex.prototype.openCursor = function (...parameters) {
      if (this.objectStore.transaction.db.name.endsWith(name)) throw new DOMException('Read failed', 'UnknownError');
      return openCursor.apply(this, parameters);
    };
  }, collectionName);
}
