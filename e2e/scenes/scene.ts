import type { Page } from '@playwright/test';

/** One screen, sheet or state. Every scene is captured as screenshots and audited for accessibility. */
export interface Scene {
  /** Kebab-case; the name of the screenshot files. */
  name: string;
  url: string;
  /** Takes the page from `url` to the state, starting from a fresh install. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Longer than any animation of the app. */
const QUIET_PERIOD_MS = 300;
const MAX_WAIT_MS = 2_000;

export async function openScene(page: Page, scene: Scene) {
  await page.goto(scene.url);
  await page.getByRole('main').first().waitFor();
  await scene.prepare?.(page);
  await waitForStableLayout(page);
}

/** Resolves when the markup has stopped changing. A playing scene never does, hence the limit. */
export async function waitForStableLayout(page: Page) {
  const deadline = Date.now() + MAX_WAIT_MS;
  let previousMarkup;
  for (
    let markup = await page.content();
    markup !== previousMarkup && Date.now() < deadline;
    markup = await page.content()
  ) {
    previousMarkup = markup;
    await page.waitForTimeout(QUIET_PERIOD_MS);
  }
}
