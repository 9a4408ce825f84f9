import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { SCENES } from './scenes';
import { openScene } from './scenes/scene';

const MIN_TOUCH_TARGET = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=slider]';

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET,
    );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible`, async ({ page }) => {
    await openScene(page, scene);

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect.soft(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
    expect.soft(await listSmallControls(page)).toEqual([]);
  });
}
