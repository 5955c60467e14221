import AxeBuilder from '@axe-core/playwright';
import type { FullProject, Page } from '@playwright/test';

import { findBrokenWords, findClippedTexts } from '../e2e/support/textLayout';

import { test as base, expect } from '../e2e/support/fixtures';

const MIN_TARGET_SIZE = 48;
const LAYOUT_SETTLE_MS = 400;

function findSmallTargets(page: Page) {
  return page
    .locator('body')
    .locator('button, input, textarea, [role=radio], [role=switch], [role=tab], [role=link]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => element.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).include('body').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Writes screenshots/VARIANT/name.png. */
export function saveScreenshot(page: Page, project: FullProject, name: string) {
  const variant = project.name.replace('screenshots-', '');
  return page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}

/** `captureScreen(name)` saves a screenshot, and audits the screen's text and accessibility. */
export const test = base.extend<{ captureScreen: (name: string) => Promise<void> }>({
  captureScreen: async ({ page }, runTest, { project }) => {
    await runTest(async (name) => {
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await saveScreenshot(page, project, name);
      expect.soft(await findBrokenWords(page), `broken words on ${name}`).toEqual([]);
      expect.soft(await findClippedTexts(page), `clipped texts on ${name}`).toEqual([]);
      expect.soft(await findSmallTargets(page), `small targets on ${name}`).toEqual([]);
      expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
