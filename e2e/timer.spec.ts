import { runTimer } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { doubleTap } from "./support/gestures";
import { getButton, getLabeled } from "./support/locators";
import { openEmptyGame } from "./support/preview";

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openEmptyGame(page);
});

test("a double tap resets a paused timer", async ({ page }) => {
  await runTimer(page, 10);
  await getButton(page, "Pause timer").click();

  await doubleTap(getLabeled(page, "Time remaining 01:50"));

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 02:00");
});

test("a double tap makes a running timer idle", async ({ page }) => {
  await runTimer(page, 10);

  await doubleTap(getLabeled(page, "Time remaining 01:50"));

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 02:00");
  await expect(getButton(page, "Start timer")).toBeVisible();
});

test("a double tap resets an expired timer while it pulses", async ({ page }) => {
  await runTimer(page, 120);
  await getButton(page, "Reset timer").waitFor();

  await doubleTap(getLabeled(page, "Time remaining 00:00"));

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 02:00");
});

test("a single tap neither resets nor pauses the timer", async ({ page }) => {
  await runTimer(page, 10);

  await page.getByRole("timer").tap();
  await page.clock.runFor(2000);

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 01:48");
});

test("two taps a second apart do not reset the timer", async ({ page }) => {
  await runTimer(page, 10);

  await page.getByRole("timer").tap();
  await page.clock.runFor(1000);
  await page.getByRole("timer").tap();
  await page.clock.runFor(1000);

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 01:48");
});
