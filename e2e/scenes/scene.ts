import type { Page } from '@playwright/test';

/** One screen, sheet or state. Every scene is captured as screenshots and audited for accessibility. */
export interface Scene {
  /** Kebab-case; the name of the screenshot files. */
  name: string;
  url: string;
  /** Takes the page from `url` to the state, starting from a fresh install. */
  prepare?: (page: Page) => Promise<unknown>;
}

export async function openScene(page: Page, scene: Scene) {
  await page.goto(scene.url);
  await page.getByRole('main').first().waitFor();
  await scene.prepare?.(page);
}
