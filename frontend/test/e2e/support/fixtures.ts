import { test as base, expect } from '@playwright/test';

import type { Language } from '@/domain/settings/settings';

import { PreviewPage } from './PreviewPage';

export type PreviewFixtureOptions = { language: Language; textScale: number };

export const test = base.extend<PreviewFixtureOptions & { app: PreviewPage }>({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  app: async ({ page, language, textScale }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(new PreviewPage(page, language, textScale));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
