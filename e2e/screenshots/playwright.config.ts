import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../support/globalSetup.ts',
  metadata: { shouldSeedDemo: true },
  timeout: 10 * 60_000,
  projects: [
    // First, while the positions of the demo's drivers are recent.
    { name: 'overview', testMatch: 'overview.capture.ts', use: { locale: 'en' } },
    ...['en', 'fr', 'ar'].map((locale) => ({ name: locale, testIgnore: 'overview.capture.ts', use: { locale } })),
  ],
});
