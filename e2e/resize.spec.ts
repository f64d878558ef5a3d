import type { Page } from "@playwright/test";

import { openEntrySheet, pressKeys, typeMainWord } from "./support/actions";
import { runTimer } from "./support/clock";
import { expect, test } from "./support/fixtures";
import { getButton, getText, getTextbox } from "./support/locators";
import { openEdgeCaseGame, openEmptyGame } from "./support/preview";

const LANDSCAPE_PHONE = { width: 844, height: 390 };
const LANDSCAPE_TABLET = { width: 1180, height: 820 };

/** Waits for the chart, which only the wide layout of a game without a timer has at this size. */
async function rotatePhone(page: Page) {
  await page.setViewportSize(LANDSCAPE_PHONE);
  await getText(page, "Totals by turn").waitFor();
}

test("a timer keeps running when the window changes to the tablet layout", async ({ page }) => {
  await page.clock.install();
  await openEmptyGame(page);
  await runTimer(page, 10);

  await page.setViewportSize(LANDSCAPE_TABLET);
  await getText(page, "Totals by turn").waitFor();
  await page.clock.runFor(5000);

  await expect(page.getByRole("timer")).toHaveAccessibleName("Time remaining 01:45");
});

test("a rotation keeps a half-typed value", async ({ page }) => {
  await openEdgeCaseGame(page, "timer-off");
  await openEntrySheet(page);
  await pressKeys(page, ["2"]);

  await rotatePhone(page);
  await pressKeys(page, ["4", "Done"]);

  await expect(getButton(page, "Ben, turn 3, 24 points")).toBeVisible();
});

test("a rotation keeps the text and the focus of a half-typed word", async ({ page }) => {
  await openEdgeCaseGame(page, "timer-off");
  await typeMainWord(page, "QUA");

  await rotatePhone(page);
  await page.keyboard.type("KE");

  await expect(getTextbox(page, "Main word")).toHaveValue("QUAKE");
});
