import { expect, test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { captureState } from "./captureState";

test("results-empty", async ({ page }) => {
  await page.goto("/game/empty-finished/results?edgeCaseGames");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});

test("results-filled", async ({ page }) => {
  await page.goto("/game/sample-5/results?sampleGames=5");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});

test("results-extreme", async ({ page }) => {
  await page.goto("/game/full-finished/results?edgeCaseGames");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});

test("results-tie", async ({ page }) => {
  await page.goto("/game/tie/results?edgeCaseGames");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});

test("results-four-way-tie", async ({ page }) => {
  await page.goto("/game/four-way-tie/results?edgeCaseGames");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});

test("results-unicode", async ({ page }) => {
  await page.goto("/game/unicode-finished/results?edgeCaseGames");
  await expect(getButton(page, "Rematch")).toBeVisible();
  await captureState(page);
});
