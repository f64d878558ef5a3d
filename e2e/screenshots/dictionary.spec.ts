import { challengePlay, typeLookupWord } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { getButton, getLabeled, getRadio, getText } from "../support/locators";
import { blockDictionaryImport, failDictionaryImport, openSampleGame } from "../support/preview";
import { captureState } from "./captureState";

test("dictionary-empty", async ({ page }) => {
  await page.goto("/dictionary");
  await typeLookupWord(page, "quiz");
  await getText(page, "Valid").waitFor();
  await getButton(page, "Clear text").click();
  await expect(getText(page, "Type at least 2 letters.")).toBeVisible();
  await captureState(page);
});

test("dictionary-loading", async ({ page }) => {
  await blockDictionaryImport(page);
  await page.goto("/dictionary");
  await typeLookupWord(page, "quiz");
  await expect(getText(page, "Getting the dictionary ready…")).toBeVisible();
  await captureState(page);
});

test("dictionary-valid", async ({ page }) => {
  await page.goto("/dictionary");
  await typeLookupWord(page, "quiz");
  await expect(getText(page, "Valid")).toBeVisible();
  await captureState(page);
});

test("dictionary-not-found", async ({ page }) => {
  await page.goto("/dictionary");
  await typeLookupWord(page, "qzx");
  await expect(getText(page, "Not found")).toBeVisible();
  await captureState(page);
});

test("dictionary-extreme", async ({ page }) => {
  await page.goto("/dictionary");
  await typeLookupWord(page, "acknowledgments");
  await expect(getText(page, "Valid")).toBeVisible();
  await captureState(page);
});

test("dictionary-too-long", async ({ page }) => {
  await page.goto("/dictionary");
  await typeLookupWord(page, "misunderstandings");
  await expect(getText(page, "A word has at most 15 letters.")).toBeVisible();
  await captureState(page);
});

test("dictionary-failed", async ({ page }) => {
  await failDictionaryImport(page);
  await page.goto("/dictionary");
  await typeLookupWord(page, "quiz");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page);
});

test("dictionary-sheet", async ({ page }) => {
  await openSampleGame(page);
  await getButton(page, "Dictionary").click();
  await typeLookupWord(page, "geese");
  await expect(getText(page, "Valid")).toBeVisible();
  await captureState(page);
});

test("challenge-empty", async ({ page }) => {
  await page.goto("/dictionary");
  await getRadio(page, "Challenge").click();
  await expect(getButton(page, "Check play")).toBeVisible();
  await captureState(page);
});

test("challenge-valid", async ({ page }) => {
  await page.goto("/dictionary");
  await challengePlay(page, "quake he");
  await expect(getText(page, "Play is valid")).toBeVisible();
  await captureState(page);
});

test("challenge-extreme", async ({ page }) => {
  await page.goto("/dictionary");
  await challengePlay(page, "acknowledgments wwwwwwwwwwwwwww qzx he");
  await getButton(page, "Show which word").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page);
});

test("challenge-failed", async ({ page }) => {
  await failDictionaryImport(page);
  await page.goto("/dictionary");
  await challengePlay(page, "quake he");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page);
});

test("challenge-sheet", async ({ page }) => {
  await openSampleGame(page);
  await getButton(page, "Dictionary").click();
  await challengePlay(page, "quake qzx");
  await expect(getText(page, "Play is not valid")).toBeVisible();
  await captureState(page);
});

test("two-letter-words", async ({ page }) => {
  await page.goto("/dictionary/two-letter-words");
  await expect(getLabeled(page, /^AA, /)).toBeVisible();
  await captureState(page);
});

test("two-letter-words-loading", async ({ page }) => {
  await blockDictionaryImport(page);
  await page.goto("/dictionary/two-letter-words");
  await expect(getText(page, "Getting the dictionary ready…")).toBeVisible();
  await captureState(page);
});

test("two-letter-words-failed", async ({ page }) => {
  await failDictionaryImport(page);
  await page.goto("/dictionary/two-letter-words");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureState(page);
});

test("two-letter-words-sheet", async ({ page }) => {
  await openSampleGame(page);
  await getButton(page, "Dictionary").click();
  await getButton(page, "Two-letter words").click();
  await expect(getLabeled(page, /^AA, /)).toBeVisible();
  await captureState(page);
});
