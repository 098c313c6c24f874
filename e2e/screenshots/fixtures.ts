import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import testLogins from '../../dev/test-logins.json' with { type: 'json' };
import { expect, test as baseTest } from '../support/fixtures.ts';

// Playwright loads the app's modules as CommonJS.
const require = createRequire(import.meta.url);
const { en } = require('../../core/i18n/locales/en');
const { vi } = require('../../core/i18n/locales/vi');

export const { accounts } = testLogins;

async function takeStableScreenshot(page) {
  let image = Buffer.alloc(0);
  const isUnchanged = async () => {
    const previousImage = image;
    image = await page.screenshot();
    return image.equals(previousImage);
  };
  await expect.poll(isUnchanged, { intervals: [150] }).toBe(true);
  return image;
}

export const test = baseTest.extend({
  /** The translations of the project's language, for finding controls. */
  text: ({ locale }, provideFixture) => provideFixture(locale === 'vi-VN' ? vi : en),

  /** Saves screenshots/<project>/<name>.png. `height` makes the screen taller, to show all of it. */
  captureScreen: async ({ viewport }, provideFixture, testInfo) => {
    const outputDirectory = new URL(`../../screenshots/${testInfo.project.name}/`, import.meta.url);
    await mkdir(outputDirectory, { recursive: true });
    await provideFixture(async (page, name, { height = viewport.height } = {}) => {
      await page.setViewportSize({ ...viewport, height });
      await page.mouse.move(0, 0);
      await writeFile(new URL(`${name}.png`, outputDirectory), await takeStableScreenshot(page));
      await page.setViewportSize(viewport);
    });
  },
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
