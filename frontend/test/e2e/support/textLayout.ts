import type { Page } from '@playwright/test';

/** The padding of a screen and of a card on it, on both sides. */
const CARD_INSETS = 64;

/** Returns the words that are broken across lines although they would fit the width of a card. */
export function findBrokenWords(page: Page) {
  return page.evaluate((cardInsets) => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{Script=Latin}\d@.]{2,}/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        const wordWidth = boxes.reduce((sum, { width }) => sum + width, 0);
        const isBroken = boxes.some(({ top }) => top !== boxes[0].top);
        if (isBroken && wordWidth < innerWidth - cardInsets) brokenWords.push(word);
      }
    }
    return brokenWords;
  }, CARD_INSETS);
}

/** Returns the texts that are cut to a number of lines or reach past the side of the screen. */
export function findClippedTexts(page: Page) {
  return page
    .locator('body div[style*="line-height"]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const isCut = getComputedStyle(element).webkitLineClamp !== 'none';
          return isCut || left < 0 || right > innerWidth;
        })
        .map(({ textContent }) => textContent),
    );
}
