import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.ts';

const LOCALES = { en: 'en-GB', vi: 'vi-VN' };

export default defineConfig({
  ...baseConfig,
  testMatch: '*.capture.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 600_000,
  projects: Object.entries(LOCALES).map(([name, locale]) => ({
    name,
    use: { locale, seed: 'demo', contextOptions: { reducedMotion: 'reduce' } },
  })),
});
