import type { Page } from "@playwright/test";

import { getButton, getRadio, getSheet, getTextbox } from "./locators";

/** Opens the entry sheet of the focused cell. */
export async function openEntrySheet(page: Page) {
  await getButton(page, /^Enter .+’s points$/).click();
  await getButton(page, "Done").waitFor();
}

export async function pressKeys(page: Page, keyNames: string[]) {
  for (const keyName of keyNames) {
    await getButton(getSheet(page), keyName).click();
  }
}

/** Enters non-negative `points` in the focused cell, and waits until the sheet has closed. */
export async function enterPoints(page: Page, points: number) {
  await openEntrySheet(page);
  await pressKeys(page, [...String(points).split(""), "Done"]);
  await getSheet(page).waitFor({ state: "hidden" });
}

export async function typeMainWord(page: Page, word: string) {
  await openEntrySheet(page);
  await getRadio(page, "Word").click();
  await getTextbox(page, "Main word").fill(word);
}

export async function selectMenuItem(page: Page, itemName: string) {
  await getButton(page, "Game menu").click();
  await getButton(getSheet(page), itemName).click();
}

export async function fillPlayerNames(page: Page, names: string[]) {
  await getRadio(page, `${names.length} players`).click();
  for (const [seat, name] of names.entries()) {
    await getTextbox(page, `Player ${seat + 1} name`).fill(name);
  }
}

/** `racks` is indexed by seat. */
export async function fillRacks(page: Page, racks: string[]) {
  const fields = page.getByRole("textbox", { name: /leftover tiles$/ });
  for (const [seat, rack] of racks.entries()) {
    await fields.nth(seat).fill(rack);
    await fields.nth(seat).blur();
  }
}

export async function typeLookupWord(page: Page, word: string) {
  await getTextbox(page, "Check a word").fill(word);
}

export async function challengePlay(page: Page, words: string) {
  await getRadio(page, "Challenge").click();
  await getTextbox(page, "Words in the play").fill(words);
  await getButton(page, "Check play").click();
}
