import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MAX_TAB_LABEL_SCALE, maxTextScales, typography } from '@/styles/theme';

import { test as base, expect } from '../e2e/support/fixtures';

const MIN_TARGET_SIZE = 48;
const LAYOUT_SETTLE_MS = 400;

/** Browsers have no system text size, so this scales text as the phone would. */
function scaleText(page: Page, scale: number) {
  const maxScaleBySize = Object.fromEntries(
    Object.entries(maxTextScales).map(([variant, max]) => [typography[variant].fontSize, max]),
  );
  return page.evaluate(
    ([scale, maxScaleBySize, maxTabScale]) => {
      for (const element of document.querySelectorAll('body [style*="line-height"]')) {
        if (element.dataset.isScaled) continue;
        element.dataset.isScaled = 'true';
        const fontSize = parseFloat(element.style.fontSize);
        const maxScale = element.closest('[role=tab]') ? maxTabScale : maxScaleBySize[fontSize];
        const factor = Math.min(scale, maxScale ?? scale);
        element.style.fontSize = `${fontSize * factor}px`;
        element.style.lineHeight = `${parseFloat(element.style.lineHeight) * factor}px`;
      }
    },
    [scale, maxScaleBySize, MAX_TAB_LABEL_SCALE],
  );
}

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

/** `capture(name)` saves screenshots/VARIANT/name.png and audits the screen's accessibility. */
export const test = base.extend<{ capture: (name: string) => Promise<void> }>({
  capture: async ({ page, textScale }, runTest, { project }) => {
    await runTest(async (name) => {
      await scaleText(page, textScale);
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      const variant = project.name.replace('screenshots-', '');
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      expect.soft(await findSmallTargets(page), `small targets on ${name}`).toEqual([]);
      expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
