import type { Page } from "@playwright/test";

import { getButton } from "./locators";

/** `pauseAt` rejects a time in the past, so the offset exceeds any delay in reaching the page. */
const PAUSE_OFFSET_MS = 60_000;
const MAX_ANIMATION_MS = 1000;

/**
 * Stops the page's clock, so that the speed of the machine cannot change a measured duration.
 * Requires `page.clock.install()` before the page loads, and a turn timer that is not running.
 */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
}

/** Starts the turn timer and lets exactly `seconds` elapse. The page's clock stays paused. */
export async function runTimer(page: Page, seconds: number) {
  await pauseClock(page);
  await getButton(page, "Start timer").click();
  await getButton(page, "Pause timer").waitFor();
  await page.clock.fastForward(seconds * 1000);
}

/** Advances the page's clock past the end of every running animation and input guard. */
export async function finishAnimations(page: Page) {
  await page.clock.runFor(MAX_ANIMATION_MS);
}
