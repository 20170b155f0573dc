import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { en: 'en-US', fr: 'fr-FR', ar: 'ar-EG' };

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../support/globalSetup.ts',
  metadata: { shouldSeedDemo: true },
  timeout: 10 * 60_000,
  projects: [
    // First, while the positions of the demo's drivers are recent.
    { name: 'overview', testMatch: 'overview.capture.ts', use: { locale: LOCALES.en } },
    ...Object.entries(LOCALES).map(([name, locale]) => ({
      name,
      testIgnore: ['overview.capture.ts', 'motion.capture.ts'],
      use: { locale },
    })),
    { name: 'motion', testMatch: 'motion.capture.ts', use: { locale: LOCALES.en } },
  ],
});
