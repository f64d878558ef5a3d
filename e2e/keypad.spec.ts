import { openEntrySheet } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getCenter } from "./support/gestures";
import { getButton, getLabeled } from "./support/locators";
import { openEmptyGame } from "./support/preview";

test.beforeEach(async ({ page }) => {
  await openEmptyGame(page);
  await openEntrySheet(page);
});

test("a triple click on a digit types it three times", async ({ page }) => {
  await getButton(page, "1").click({ clickCount: 3 });

  await expect(getLabeled(page, "Value, 111 points")).toBeVisible();
});

test("fast taps on different digits all register in order", async ({ page }) => {
  const positions = [
    await getCenter(getButton(page, "3")),
    await getCenter(getButton(page, "0")),
    await getCenter(getButton(page, "7")),
  ];

  for (const { x, y } of positions) {
    await page.touchscreen.tap(x, y);
  }

  await expect(getLabeled(page, "Value, 307 points")).toBeVisible();
});
