import { fillRacks, selectMenuItem } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { getButton, getHeading, getSheet, getText, getTextbox } from "../support/locators";
import { openEdgeCaseGame, openSampleGame, setControls } from "../support/preview";
import { captureState } from "./captureState";

test("menu", async ({ page }) => {
  await openSampleGame(page);
  await getButton(page, "Game menu").click();
  await expect(getButton(page, "Finish game")).toBeVisible();
  await captureState(page);
});

test("menu-finished", async ({ page }) => {
  await openEdgeCaseGame(page, "tie");
  await getButton(page, "Game menu").click();
  await expect(getButton(page, "Reopen game")).toBeVisible();
  await captureState(page);
});

test("rename-filled", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Rename players");
  await expect(getHeading(page, "Rename players")).toBeVisible();
  await captureState(page);
});

test("rename-extreme", async ({ page }) => {
  await openEdgeCaseGame(page, "almost-full");
  await selectMenuItem(page, "Rename players");
  await expect(getHeading(page, "Rename players")).toBeVisible();
  await captureState(page);
});

test("rename-invalid", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Rename players");
  await getTextbox(page, "Player 2 name").fill("ana");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page);
});

test("rename-failed", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Rename players");
  await getTextbox(page, "Player 2 name").fill("Benjamin");
  await setControls(page, { isWriteFailing: true });
  await captureState(page, async () => {
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toBeVisible();
  });
});

test("timer-length", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Timer length");
  await expect(getHeading(page, "Timer length")).toBeVisible();
  await captureState(page);
});

test("timer-length-off", async ({ page }) => {
  await openEdgeCaseGame(page, "timer-off");
  await selectMenuItem(page, "Timer length");
  await expect(getText(page, "Off")).toBeVisible();
  await captureState(page);
});

test("finish-empty", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Finish game");
  await expect(getHeading(page, "Finish game")).toBeVisible();
  await captureState(page);
});

test("finish-filled", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Finish game");
  await fillRacks(page, ["", "Q", "AE?"]);
  await expect(getHeading(page, "Finish game")).toBeVisible();
  await captureState(page);
});

test("finish-extreme", async ({ page }) => {
  await openEdgeCaseGame(page, "full");
  await selectMenuItem(page, "Finish game");
  await fillRacks(page, ["", "QZJXKWM", "AEIOU??", "999"]);
  await expect(getHeading(page, "Finish game")).toBeVisible();
  await captureState(page);
});

test("finish-invalid-rack", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Finish game");
  await fillRacks(page, ["", "ABCDEFGH", "A1"]);
  await expect(getText(page, "A rack holds at most 7 tiles")).toBeVisible();
  await captureState(page);
});

test("finish-two-empty-racks", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Finish game");
  await fillRacks(page, ["", "", "Q"]);
  await getButton(getSheet(page), "Finish game").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page);
});

test("finish-failed", async ({ page }) => {
  await openSampleGame(page);
  await selectMenuItem(page, "Finish game");
  await fillRacks(page, ["", "Q", "AE?"]);
  await setControls(page, { isWriteFailing: true });
  await captureState(page, async () => {
    await getButton(getSheet(page), "Finish game").click();
    await expect(page.getByRole("alert")).toBeVisible();
  });
});
