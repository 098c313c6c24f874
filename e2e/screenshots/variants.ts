import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const WIDE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
/** Each variant differs from the previous one in one setting, and the last restores the defaults. */
const VARIANTS = [
  { colorScheme: 'dark', viewport: WIDE_VIEWPORT },
  { colorScheme: 'dark', viewport: NARROW_VIEWPORT },
  { colorScheme: 'light', viewport: NARROW_VIEWPORT },
  { colorScheme: 'light', viewport: WIDE_VIEWPORT },
];
const MAX_HEIGHT = 1800;
const STABLE_FRAME_COUNT = 4;
/** A busy button's spinner changes the DOM in every frame. */
const MAX_FRAME_COUNT = 60;

/** Resolves once the DOM has not changed for STABLE_FRAME_COUNT frames. */
export function waitForStableDom(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let frameIndex = 0;
      let lastChangeIndex = 0;
      const observer = new MutationObserver(() => (lastChangeIndex = frameIndex));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (frameIndex < Math.min(lastChangeIndex + stableFrameCount, maxFrameCount)) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

async function fitViewportToContent(page, { width, height }) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0) return;
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_HEIGHT) });
  await waitForStableDom(page);
}

/** Saves the page as screenshots/<colour scheme>-<language>-<width>/<name>.png for each variant. */
export async function saveVariants(page, { name, language, isFullHeight = false }) {
  await page.mouse.move(0, 0);
  for (const { colorScheme, viewport } of VARIANTS) {
    await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
    await waitForStableDom(page);
    if (isFullHeight) await fitViewportToContent(page, viewport);
    const variantName = `${colorScheme}-${language}-${viewport.width}`;
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
      animations: 'disabled',
    });
  }
  await page.setViewportSize(WIDE_VIEWPORT);
}
