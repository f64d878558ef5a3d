import path from "node:path";

import { type Page, test } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  // The short viewports are last, because the scrolling that they cause persists.
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];
const COLOR_SCHEMES = ["light", "dark"] as const;
const STABLE_FRAME_COUNT = 5;

/** Waits for the fonts, and then until the DOM is unchanged for `STABLE_FRAME_COUNT` frames. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/**
 * Writes screenshots/<test title>/<size>-<theme>.png for each viewport and color scheme.
 * `showToast` runs before each screenshot, because a toast expires sooner than the series ends.
 */
export async function captureState(page: Page, showToast?: () => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await showToast?.();
      await waitForStableLayout(page);
      const fileName = `${viewport.width}x${viewport.height}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, test.info().title, fileName) });
    }
  }
}
