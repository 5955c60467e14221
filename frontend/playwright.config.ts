import { defineConfig } from '@playwright/test';
import which from 'which';

import { INBOX_URL } from './dev/inbox';
import { API_URL, PREVIEW_URL } from './test/e2e/support/addresses';
import type { PreviewFixtureOptions } from './test/e2e/support/fixtures';

const SCREENSHOT_VARIANTS = {
  narrow: { viewport: { width: 320, height: 640 } },
  'large-text': { textScale: 2 },
  german: { language: 'de' },
  'large-german': { textScale: 2, language: 'de' },
  arabic: { language: 'ar' },
} as const;

export default defineConfig<PreviewFixtureOptions>({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'benchmarks/screens' },
    { name: 'screenshots-light', testDir: 'test/screenshots', use: { colorScheme: 'light' } },
    { name: 'screenshots-dark', testDir: 'test/screenshots', use: { colorScheme: 'dark' } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'test/screenshots',
      grep: /@main/,
      use,
    })),
  ],
  webServer: [
    { command: 'npm run dev:prepare && npm run dev:api', cwd: '..', url: `${API_URL}/health` },
    {
      // The worker has no port to wait for. A mail that is requested before it starts is queued.
      command: 'npx concurrently --kill-others --raw npm:dev:worker npm:dev:mail',
      cwd: '..',
      url: INBOX_URL,
    },
    {
      command: 'npm run preview:build && npm run preview:serve',
      url: PREVIEW_URL,
    },
  ].map((server) => ({ ...server, timeout: 300_000, reuseExistingServer: !process.env.CI })),
});
