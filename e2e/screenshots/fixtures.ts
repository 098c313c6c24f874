import { createRequire } from 'node:module';

import testLogins from '../../dev/test-logins.json' with { type: 'json' };
import { test as baseTest } from '../support/fixtures.ts';
import { saveVariants } from './variants.ts';

// Playwright loads the app's modules as CommonJS.
const require = createRequire(import.meta.url);
const { en } = require('../../core/i18n/locales/en');
const { vi } = require('../../core/i18n/locales/vi');

export const { accounts } = testLogins;

export const test = baseTest.extend({
  /** The translations of the project's language, for finding controls. */
  text: ({ locale }, provideFixture) => provideFixture(locale === 'vi-VN' ? vi : en),

  /** Saves the page in both colour schemes and widths. `isFullHeight` includes what scrolls. */
  captureScreen: ({ locale }, provideFixture) =>
    provideFixture((page, name, options) =>
      saveVariants(page, { name, language: new Intl.Locale(locale).language, ...options }),
    ),
});

/** Holds the API calls that match `urlPattern`. Resolves with a function that fails them. */
export async function holdRequests(context, urlPattern) {
  let failRequests;
  const failurePromise = new Promise((resolve) => (failRequests = resolve));
  await context.route(urlPattern, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    await failurePromise;
    await route.abort();
  });
  return failRequests;
}
