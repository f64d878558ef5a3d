import { expect, test } from "../support/fixtures";
import { dragByTouch } from "../support/gestures";
import { getButton, getHeading, getText } from "../support/locators";
import { setControls, setInitialControls } from "../support/preview";
import { captureState } from "./captureState";

test("home-empty", async ({ page }) => {
  await page.goto("/");
  await expect(getHeading(page, "No games yet. Start a new one.")).toBeVisible();
  await captureState(page);
});

test("home-loading", async ({ page }) => {
  await page.goto("/settings");
  await getHeading(page, "Settings").waitFor();
  await setControls(page, { isReadBlocked: true });
  await getButton(page, "Back").click();
  await expect(getText(page, "Loading…")).toBeVisible();
  await captureState(page);
});

test("home-filled", async ({ page }) => {
  await page.goto("/?sampleGames=12");
  await expect(getButton(page, "Player records")).toBeVisible();
  await captureState(page);
});

test("home-extreme", async ({ page }) => {
  await page.goto("/?edgeCaseGames");
  await expect(getButton(page, "Player records")).toBeVisible();
  await captureState(page);
});

test("home-swiped", async ({ page }) => {
  await page.goto("/?sampleGames=3");
  await dragByTouch(getButton(page, /^Sunday game/), { x: -150, y: 0 });
  await expect(getButton(page, "Delete")).toBeVisible();
  await captureState(page);
});

test("home-failed", async ({ page }) => {
  await page.goto("/settings");
  await getHeading(page, "Settings").waitFor();
  await setControls(page, { isReadFailing: true });
  await getButton(page, "Back").click();
  await expect(getHeading(page, "Couldn’t load your games")).toBeVisible();
  await captureState(page);
});

test("startup-failed", async ({ page }) => {
  await setInitialControls(page, { isReadFailing: true });
  await page.goto("/");
  await expect(getHeading(page, "Couldn’t open your games")).toBeVisible();
  await captureState(page);
});

test("startup-newer-schema", async ({ page }) => {
  await setInitialControls(page, { hasNewerSchema: true });
  await page.goto("/");
  await expect(getHeading(page, "Update Tallyword")).toBeVisible();
  await captureState(page);
});

test("page-not-found", async ({ page }) => {
  await page.goto("/unknown");
  await expect(getHeading(page, "Page not found")).toBeVisible();
  await captureState(page);
});

test("render-error", async ({ page }) => {
  await page.goto("/");
  // The New game form generates an id while it renders.
  await page.evaluate(() => Object.assign(crypto, { randomUUID: null, getRandomValues: null }));
  await getButton(page, "New game").click();
  await expect(getHeading(page, "Something went wrong")).toBeVisible();
  await captureState(page);
});
