import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

const allowedErrorPatterns = new WeakMap<Page, RegExp>();

/** Exempts from the guard below the console errors that match `pattern`, for a test that causes them on purpose. */
export function allowError(page: Page, pattern: RegExp) {
  allowedErrorPatterns.set(page, pattern);
}

/** Every test blocks the network beyond the preview's origin, and fails on such a request or on a console error. */
export const test = baseTest.extend<{ guardPage: void }>({
  guardPage: [
    async ({ page, baseURL }, runTest) => {
      const violations: string[] = [];
      await page.route(
        (url) => url.origin !== baseURL,
        (route) => {
          violations.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      page.on('console', (message) => {
        if (message.type() !== 'error' || allowedErrorPatterns.get(page)?.test(message.text())) return;
        violations.push(`Console error: ${message.text()}`);
      });
      page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));

      await runTest();

      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

/** Clicks the control with the accessible `name`. A string must match in full. */
export async function press(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Finds text on the top screen only; the screens beneath it stay mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
