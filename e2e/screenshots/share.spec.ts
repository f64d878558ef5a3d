import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/locators";
import { setControls } from "../support/preview";
import { captureState } from "./captureState";

test("share-empty", async ({ page }) => {
  await page.goto("/game/empty/share?edgeCaseGames");
  await expect(getButton(page, "Print")).toBeVisible();
  await captureState(page);
});

test("share-filled", async ({ page }) => {
  await page.goto("/game/sample-1/share?sampleGames=1");
  await expect(getButton(page, "Print")).toBeVisible();
  await captureState(page);
});

test("share-extreme", async ({ page }) => {
  await page.goto("/game/full-finished/share?edgeCaseGames");
  await expect(getButton(page, "Print")).toBeVisible();
  await captureState(page);
});

test("share-unicode", async ({ page }) => {
  await page.goto("/game/unicode-finished/share?edgeCaseGames");
  await expect(getButton(page, "Print")).toBeVisible();
  await captureState(page);
});

test("share-mail-unavailable", async ({ page }) => {
  await page.goto("/game/sample-1/share?sampleGames=1");
  await setControls(page, { isMailAvailable: false });
  await captureState(page, async () => {
    await getButton(page, "E-mail").click();
    await getButton(page, "Dismiss").press("Enter");
    await expect(getText(page, "Mail is not available")).toBeVisible();
  });
});

test("share-failed", async ({ page }) => {
  await page.goto("/game/sample-1/share?sampleGames=1");
  await setControls(page, { isShareFailing: true });
  await captureState(page, async () => {
    await getButton(page, "Print").click();
    await expect(getText(page, "Couldn’t print the score sheet")).toBeVisible();
  });
});
