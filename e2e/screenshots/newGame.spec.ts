import { fillPlayerNames } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { getButton, getRadio, getText, getTextbox } from "../support/locators";
import { setControls } from "../support/preview";
import { captureState } from "./captureState";

test("new-game-empty", async ({ page }) => {
  await page.goto("/new-game");
  await expect(getButton(page, "Start")).toBeVisible();
  await captureState(page);
});

test("new-game-filled", async ({ page }) => {
  await page.goto("/new-game?sampleGames=12");
  await fillPlayerNames(page, ["Ana", "Ben", ""]);
  await getTextbox(page, "Game title").fill("Sunday game");
  await expect(getText(page, "Recent")).toBeVisible();
  await captureState(page);
});

test("new-game-extreme", async ({ page }) => {
  await page.goto("/new-game?rematchGameId=full-finished&edgeCaseGames");
  await expect(getText(page, "10:00")).toBeVisible();
  await captureState(page);
});

test("new-game-unicode", async ({ page }) => {
  await page.goto("/new-game?rematchGameId=unicode-finished&edgeCaseGames");
  await expect(getRadio(page, "🦊 Fox")).toBeVisible();
  await captureState(page);
});

test("new-game-invalid", async ({ page }) => {
  await page.goto("/new-game");
  await fillPlayerNames(page, ["Ana", "ana", "A name of more than twenty characters"]);
  await expect(getText(page, "Use at most 20 characters")).toBeVisible();
  await captureState(page);
});

test("new-game-failed", async ({ page }) => {
  await page.goto("/new-game");
  await fillPlayerNames(page, ["Ana", "Ben"]);
  await setControls(page, { isWriteFailing: true });
  await captureState(page, async () => {
    await getButton(page, "Start").click();
    await expect(page.getByRole("alert")).toBeVisible();
  });
});
