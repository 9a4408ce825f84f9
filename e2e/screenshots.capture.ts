import type { Page } from '@playwright/test';

import { expect, press, test } from './fixtures';
import { SCENES } from './scenes';
import { openScene, type Scene, waitForStableLayout } from './scenes/scene';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }, { width: 1024, height: 1366 }];
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const READING_SCENE_PATTERN = /^(reader|verse|review|practice|player|compare|topic)/;

async function captureScreenshot(page: Page, scene: Scene, variant: string) {
  await waitForStableLayout(page);
  const { width, height } = page.viewportSize()!;
  await page.screenshot({ path: `generated/screenshots/${width}x${height}-${variant}/${scene.name}.png` });
}

for (const scene of SCENES) {
  for (const viewport of VIEWPORTS) {
    test(`${scene.name} at ${viewport.width}x${viewport.height}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openScene(page, scene);
      await captureScreenshot(page, scene, 'light');
      await page.emulateMedia({ colorScheme: 'dark' });
      await captureScreenshot(page, scene, 'dark');
    });
  }

  test(`${scene.name} in landscape`, async ({ page }) => {
    await page.setViewportSize(LANDSCAPE_VIEWPORT);
    await openScene(page, scene);
    await captureScreenshot(page, scene, 'light');
  });

  if (!READING_SCENE_PATTERN.test(scene.name)) continue;

  test(`${scene.name} in sepia at the largest font size`, async ({ page }) => {
    await page.goto('/settings');
    await press(page, 'Sepia', 'radio');
    for (const percentage of [110, 120, 130, 140, 150, 160]) {
      await press(page, 'Increase font size');
      await expect(page.getByText(`${percentage}%`)).toBeVisible();
    }
    await openScene(page, scene);
    await captureScreenshot(page, scene, 'sepia-largest-font');
  });
}
