import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.ts';

const LOCALES = { en: 'en-GB', vi: 'vi-VN' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testMatch: '*.capture.ts',
  globalSetup: '../support/global-setup.ts',
  timeout: 300_000,
  projects: ['light', 'dark'].flatMap((colorScheme) =>
    Object.entries(LOCALES).flatMap(([language, locale]) =>
      VIEWPORTS.map((viewport) => ({
        name: `${colorScheme}-${language}-${viewport.width}`,
        use: {
          colorScheme,
          locale,
          viewport,
          seed: 'demo',
          contextOptions: { reducedMotion: 'reduce' },
        },
      })),
    ),
  ),
});
