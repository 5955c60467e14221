import { DESTINATION } from './support/destination';
import { expect, test } from './support/fixtures';

/** Helsinki's street and place names are capitalised, so a lower-case Latin word is English. */
const ENGLISH_WORD = /(?<![\p{L}])[a-z]{3,}/gu;

function readScreenText(page) {
  return page.evaluate(() => {
    const labels = [...document.querySelectorAll('body [aria-label]')]
      .filter((element) => element.checkVisibility())
      .map((element) => element.ariaLabel);
    return [document.body.innerText, ...labels].join('\n');
  });
}

for (const language of ['ru', 'ar'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a whole walk has no untranslated text', async ({ app, page }) => {
      await app.open();
      await app.previewRoute(DESTINATION);
      const previewText = await readScreenText(page);
      await app.press('plan.preview.start');
      await app.skipTime(30_000);
      const navigateText = await readScreenText(page);

      await app.walkToArrival();
      await app.skipTime(15_000);

      const transcript = await app.getTranscript();
      expect(transcript).toContain(
        await app.translate('guidance.arrival.at', { name: DESTINATION }),
      );
      const allText = [previewText, navigateText, await readScreenText(page), transcript].join(
        '\n',
      );
      expect(allText.match(ENGLISH_WORD)).toBeNull();
    });
  });
}
