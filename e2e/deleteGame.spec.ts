import type { Page } from "@playwright/test";

import { answerConfirmation } from "./support/confirmation";
import { expect, test } from "./support/fixtures";
import { dragByMouse, dragByTouch } from "./support/gestures";
import { getButton, getGameCards, getHeading } from "./support/locators";
import { reloadApp } from "./support/preview";

const LEFT_SWIPE = { x: -150, y: 0 };

async function swipeAndAnswer(page: Page, answer: "accept" | "dismiss") {
  await dragByTouch(getButton(page, /^Sunday game/), LEFT_SWIPE);
  await answerConfirmation(page, answer, () => getButton(page, "Delete").click());
}

test.beforeEach(async ({ page }) => {
  await page.goto("/?sampleGames=2");
});

test("a swipe and a confirmed Delete remove only that game", async ({ page }) => {
  await swipeAndAnswer(page, "accept");

  await expect(getGameCards(page)).toHaveText([/^Word game/]);
});

test("a deleted game is still gone after a reload", async ({ page }) => {
  await swipeAndAnswer(page, "accept");

  await reloadApp(page);

  await expect(getGameCards(page)).toHaveText([/^Word game/]);
});

test("a cancelled Delete keeps the game in the database", async ({ page }) => {
  await swipeAndAnswer(page, "dismiss");

  await reloadApp(page);

  await expect(getGameCards(page)).toHaveText([/^Sunday game/, /^Word game/]);
});

test("a game still opens after a cancelled Delete", async ({ page }) => {
  await swipeAndAnswer(page, "dismiss");
  await getButton(page, "Delete").waitFor({ state: "hidden" });

  await getButton(page, /^Sunday game/).click();

  await expect(getButton(page, "Enter Ben’s points")).toBeVisible();
});

test("a swipe does not open the game", async ({ page }) => {
  await dragByMouse(getButton(page, /^Sunday game/), LEFT_SWIPE);

  await expect(getButton(page, "Delete")).toBeVisible();
  await expect(getHeading(page, "Tallyword")).toBeVisible();
});

test("a long press asks whether to delete the game", async ({ page }) => {
  await getButton(page, /^Sunday game/).hover();

  const title = await answerConfirmation(page, "dismiss", () => page.mouse.down());

  expect(title).toBe("Delete “Sunday game”?");
});
