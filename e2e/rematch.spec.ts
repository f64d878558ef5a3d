import { selectMenuItem } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getButton, getGameCards, getHeading, getText } from "./support/locators";

test.beforeEach(async ({ page }) => {
  await page.goto("/?sampleGames=1");
  await getGameCards(page).click();
  await selectMenuItem(page, "Finish game");
  await getHeading(page, "Finish game").waitFor();
  await getButton(page, "Finish game").click();
  await getButton(page, "Rematch").click();
  await getButton(page, "Start").click();
  await getButton(page, "Game menu").waitFor();
});

test("a rematch starts with the next player", async ({ page }) => {
  await expect(getText(page, "Turn 1 · Ben to play")).toBeVisible();
});

test("Back from a rematch leads Home", async ({ page }) => {
  await getButton(page, "Back").click();

  await expect(getHeading(page, "Tallyword")).toBeVisible();
});
