import type { Locator } from "@playwright/test";

import { finishAnimations, pauseClock } from "./clock";
import { waitForDatabase } from "./preview";

const DRAG_STEP_COUNT = 10;
const DRAG_STEP_SECONDS = 0.03;
const DOUBLE_PRESS_INTERVAL_MS = 120;

type Offset = { x: number; y: number };

/** Waits until `target` is stationary and receives pointer events, and returns its center. */
export async function getCenter(target: Locator) {
  await target.hover();
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Drags one finger. Each event has an explicit timestamp, which makes the velocity constant. */
export async function dragByTouch(target: Locator, offset: Offset) {
  const start = await getCenter(target);
  const session = await target.page().context().newCDPSession(target.page());
  const startSeconds = Date.now() / 1000;

  function dispatchTouch(type: "touchStart" | "touchMove" | "touchEnd", stepIndex: number) {
    const progress = stepIndex / DRAG_STEP_COUNT;
    return session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: start.x + offset.x * progress, y: start.y + offset.y * progress }],
      timestamp: startSeconds + stepIndex * DRAG_STEP_SECONDS,
    });
  }

  await dispatchTouch("touchStart", 0);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    await dispatchTouch("touchMove", stepIndex);
  }
  await dispatchTouch("touchEnd", DRAG_STEP_COUNT);
}

/** Unlike a touch drag, a mouse drag ends with a click event on `target`. */
export async function dragByMouse(target: Locator, offset: Offset) {
  const { mouse } = target.page();
  const start = await getCenter(target);
  await mouse.down();
  await mouse.move(start.x + offset.x, start.y + offset.y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

/**
 * Clicks twice at one position, so the second click hits whatever the first one put there.
 * `Locator.dblclick` leaves the app no time to react in between. Requires `page.clock.install()`.
 */
export async function doubleClick(target: Locator) {
  const page = target.page();
  await target.hover();
  await pauseClock(page);
  await page.mouse.down();
  await page.mouse.up();
  await waitForDatabase(page);
  await page.clock.runFor(DOUBLE_PRESS_INTERVAL_MS);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await waitForDatabase(page);
  await finishAnimations(page);
  await page.clock.resume();
}

/** Requires a paused clock, which keeps the interval constant on a slow machine. */
export async function doubleTap(target: Locator) {
  await target.tap();
  await target.page().clock.runFor(DOUBLE_PRESS_INTERVAL_MS);
  await target.tap();
}
