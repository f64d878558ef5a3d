import { expect, test } from "../support/fixtures";
import { getButton, getHeading, getText } from "../support/locators";
import { setControls } from "../support/preview";
import { captureState } from "./captureState";

test("records-empty", async ({ page }) => {
  await page.goto("/player-statistics");
  await expect(getHeading(page, "No records yet")).toBeVisible();
  await captureState(page);
});

test("records-loading", async ({ page }) => {
  await page.goto("/?sampleGames=12");
  await getButton(page, "Player records").waitFor();
  await setControls(page, { isReadBlocked: true });
  await getButton(page, "Player records").click();
  await expect(getText(page, "Loading…")).toBeVisible();
  await captureState(page);
});

test("records-filled", async ({ page }) => {
  await page.goto("/player-statistics?sampleGames=30");
  await expect(getText(page, "From 27 finished games")).toBeVisible();
  await captureState(page);
});

test("records-extreme", async ({ page }) => {
  await page.goto("/player-statistics?edgeCaseGames");
  await expect(getText(page, "From 5 finished games")).toBeVisible();
  await captureState(page);
});

test("records-failed", async ({ page }) => {
  await page.goto("/?sampleGames=12");
  await getButton(page, "Player records").waitFor();
  await setControls(page, { isReadFailing: true });
  await getButton(page, "Player records").click();
  await expect(getHeading(page, "Couldn’t load the records")).toBeVisible();
  await captureState(page);
});

test("player-empty", async ({ page }) => {
  await page.goto("/player-statistics/unknown");
  await expect(getHeading(page, "This player has no finished games")).toBeVisible();
  await captureState(page);
});

test("player-filled", async ({ page }) => {
  await page.goto("/player-statistics?sampleGames=30");
  await getButton(page, /^Ana, /).click();
  await expect(getHeading(page, "Ana")).toBeVisible();
  await captureState(page);
});

test("player-extreme", async ({ page }) => {
  await page.goto("/player-statistics?edgeCaseGames");
  await getButton(page, /^Maximiliana Woodward, /).click();
  await expect(getHeading(page, "Maximiliana Woodward")).toBeVisible();
  await captureState(page);
});
