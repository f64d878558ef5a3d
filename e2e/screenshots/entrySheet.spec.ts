import { openEntrySheet, pressKeys, typeMainWord } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { getButton, getLabeled, getRadio, getText, getTextbox } from "../support/locators";
import {
  blockDictionaryImport,
  failDictionaryImport,
  openEdgeCaseGame,
  openSampleGame,
} from "../support/preview";
import { captureState } from "./captureState";

test("keypad-empty", async ({ page }) => {
  await openSampleGame(page);
  await openEntrySheet(page);
  await expect(getLabeled(page, "Value, empty")).toBeVisible();
  await captureState(page);
});

test("keypad-sum", async ({ page }) => {
  await openSampleGame(page);
  await openEntrySheet(page);
  await pressKeys(page, ["2", "1", "Plus", "8"]);
  await expect(getLabeled(page, "Value, 29 points")).toBeVisible();
  await captureState(page);
});

test("keypad-extreme", async ({ page }) => {
  await openEdgeCaseGame(page, "almost-full");
  await openEntrySheet(page);
  await getRadio(page, "Points").click();
  await pressKeys(page, [
    "9",
    "9",
    "9",
    "Change sign",
    "Plus",
    "1",
    "2",
    "3",
    "Plus 50",
    "Plus 50",
    "Plus 50",
  ]);
  await expect(getLabeled(page, "Value, −726 points")).toBeVisible();
  await captureState(page);
});

test("keypad-unicode", async ({ page }) => {
  await openEdgeCaseGame(page, "unicode");
  await openEntrySheet(page);
  await pressKeys(page, ["2", "4"]);
  await expect(getLabeled(page, "Value, 24 points")).toBeVisible();
  await captureState(page);
});

test("keypad-invalid", async ({ page }) => {
  await openSampleGame(page);
  await openEntrySheet(page);
  await pressKeys(page, ["1", "2", "0", "0"]);
  await expect(getText(page, "Enter −999 to 999")).toBeVisible();
  await captureState(page);
});

test("calculator-empty", async ({ page }) => {
  await openSampleGame(page);
  await typeMainWord(page, "");
  await expect(getLabeled(page, "Value, empty")).toBeVisible();
  await captureState(page);
});

test("calculator-filled", async ({ page }) => {
  await openSampleGame(page);
  await typeMainWord(page, "QUAKE");
  await getButton(page, "Q, tile 1").click();
  await page.getByRole("checkbox", { name: "double letter" }).click();
  await getButton(page, "E, tile 5").click();
  await page.getByRole("checkbox", { name: "double word" }).click();
  await expect(getLabeled(page, "Value, 56 points")).toBeVisible();
  await captureState(page);
});

test("calculator-cross-word", async ({ page }) => {
  await openSampleGame(page);
  await typeMainWord(page, "QUAKE");
  await getButton(page, "Add word").click();
  await getTextbox(page, "Cross word 1").fill("QZX");
  await getButton(page, "Check words").click();
  await expect(getText(page, "Not found")).toBeVisible();
  await captureState(page);
});

test("calculator-extreme", async ({ page }) => {
  await openEdgeCaseGame(page, "almost-full");
  await typeMainWord(page, "OXYPHENBUTAZONE");
  await getButton(page, "E, tile 15").click();
  await page.getByRole("checkbox", { name: "triple word" }).click();
  await page.getByRole("checkbox", { name: "Blank" }).click();
  await expect(getButton(page, "E, tile 15, triple word, blank")).toBeVisible();
  await captureState(page);
});

test("calculator-invalid", async ({ page }) => {
  await openSampleGame(page);
  await typeMainWord(page, "QU?KE");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page);
});

test("calculator-loading", async ({ page }) => {
  await blockDictionaryImport(page);
  await openSampleGame(page);
  await typeMainWord(page, "QUAKE");
  await getButton(page, "Check words").click();
  await expect(getText(page, "Getting the dictionary ready…")).toBeVisible();
  await captureState(page);
});

test("calculator-failed", async ({ page }) => {
  await failDictionaryImport(page);
  await openSampleGame(page);
  await typeMainWord(page, "QUAKE");
  await getButton(page, "Check words").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page);
});
