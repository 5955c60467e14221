import { expect, type Page } from '@playwright/test';

import type { Language } from '@/domain/settings/settings';
import type { PreviewOptions } from '@dev/preview/createPreview';

import { API_URL } from './addresses';

const SKIP_STEP_MS = 1000;
const MAX_SKIP_MS = 30 * 60_000;

/** The preview in a browser. Controls are found by role and by their translated name. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly language: Language,
    readonly fontScale = 1,
  ) {}

  /** Opens the app past onboarding, with a walker who stands until `setWalker` says otherwise. */
  async open({ settings, walker, ...options }: PreviewOptions = {}) {
    await this.page.addInitScript((previewOptions) => Object.assign(window, { previewOptions }), {
      apiUrl: API_URL,
      fontScale: this.fontScale,
      settings: { isOnboarded: true, language: this.language, ...settings },
      walker: { isWalking: false, ...walker },
      ...options,
    });
    await this.page.goto('/');
    await this.page.getByRole('heading').first().waitFor();
  }

  translate(key: string, values = {}): Promise<string> {
    return this.page.evaluate(
      ([key, values]) => window.preview.services.getFormatter().t(key, values),
      [key, values],
    );
  }

  /** Presses the visible control whose name, up to its first comma, is the translation of `key`. */
  async press(key: string, role = 'button') {
    const name = await this.translate(key);
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    await this.page
      .getByRole(role, { name: new RegExp(`^${escapedName}($|,)`) })
      .last()
      .click();
  }

  async expectText(key: string, values = {}) {
    const text = await this.translate(key, values);
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async search(query: string) {
    await this.press('home.searchLabel');
    await this.page.getByRole('textbox').fill(query);
  }

  async previewRoute(placeName: string) {
    await this.search(placeName);
    await this.page.getByRole('button', { name: placeName }).first().click();
    await this.page.getByRole('slider').waitFor();
  }

  async startWalk(placeName: string) {
    await this.previewRoute(placeName);
    await this.press('plan.preview.start');
    await this.expectText('walk.end.label');
  }

  setWalker(settings: PreviewOptions['walker']) {
    return this.page.evaluate((next) => window.preview.walker.settings.setState(next), settings);
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate((next) => window.preview.standIns.isOnline.setState(next), isOnline);
  }

  skipTime(durationMs: number) {
    return this.page.evaluate((duration) => window.preview.skipTime(duration), durationMs);
  }

  /** Fast-forwards until `predicate`, which runs in the page, is true. */
  async skipUntil(predicate: () => unknown) {
    for (let elapsedMs = 0; !(await this.page.evaluate(predicate)); elapsedMs += SKIP_STEP_MS) {
      if (elapsedMs > MAX_SKIP_MS) throw new Error(`${predicate} is false after ${elapsedMs} ms`);
      await this.skipTime(SKIP_STEP_MS);
    }
  }

  async walkToArrival() {
    await this.setWalker({ isWalking: true });
    await this.skipUntil(() => {
      const { walk, banner } = window.preview.services.navigationSession.store.getState();
      return walk.status === 'arrived' || banner?.canFinish;
    });
  }

  /** Returns everything spoken so far, one utterance a line. */
  getTranscript(): Promise<string> {
    return this.page.evaluate(() =>
      window.preview.standIns.transcript
        .getState()
        .map(({ text }) => text)
        .join('\n'),
    );
  }
}
