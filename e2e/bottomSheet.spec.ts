import { openEntrySheet, pressKeys } from "./support/actions";
import { finishAnimations } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { dragByTouch } from "./support/gestures";
import { getButton, getSheet, getText } from "./support/locators";
import { openEmptyGame } from "./support/preview";

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openEmptyGame(page);
  await openEntrySheet(page);
  await pressKeys(page, ["2", "4"]);
  await finishAnimations(page);
});

test("a long drag of the handle dismisses the sheet without saving", async ({ page }) => {
  await dragByTouch(getButton(page, "Close"), { x: 0, y: 200 });

  await expect(getSheet(page)).toBeHidden();
  await expect(getButton(page, "Ana, turn 1, empty")).toBeVisible();
});

test("after a short drag of the handle, the sheet returns to its position", async ({ page }) => {
  await dragByTouch(getButton(page, "Close"), { x: 0, y: 60 });
  await finishAnimations(page);

  await expect(getButton(page, "Done")).toBeInViewport({ ratio: 1 });
});

test("a sheet that was dragged closed opens fully the next time", async ({ page }) => {
  await dragByTouch(getButton(page, "Close"), { x: 0, y: 200 });
  await getSheet(page).waitFor({ state: "hidden" });

  await openEntrySheet(page);

  await expect(getButton(page, "Done")).toBeInViewport({ ratio: 1 });
});

test("a tap on the backdrop dismisses the sheet without saving", async ({ page }) => {
  await page.touchscreen.tap(195, 100);

  await expect(getSheet(page)).toBeHidden();
  await expect(getButton(page, "Ana, turn 1, empty")).toBeVisible();
});

test("the backdrop covers the whole window after a resize", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await getText(page, "Totals by turn").waitFor();

  await page.touchscreen.tap(1100, 500);

  await expect(getSheet(page)).toBeHidden();
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test("a tap beside the sheet dismisses it", async ({ page }) => {
    await page.touchscreen.tap(100, 750);

    await expect(getSheet(page)).toBeHidden();
  });
});
