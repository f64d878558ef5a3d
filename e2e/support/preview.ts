import type { Page } from "@playwright/test";

import type { PreviewControls } from "../../dev/previewControls";
import { getButton } from "./locators";

export const DICTIONARY_URL_PATTERN = /\/dictionary\.\w+\.db/;

/** Opens the Scoreboard of a game from dev/edgeCaseGames.ts. */
export async function openEdgeCaseGame(page: Page, gameId: string) {
  await page.goto(`/game/${gameId}?edgeCaseGames`);
  await getButton(page, "Game menu").waitFor();
}

/** Opens an untitled game of Ana and Ben, with no entries and a 02:00 timer. */
export function openEmptyGame(page: Page) {
  return openEdgeCaseGame(page, "empty");
}

/** Opens "Sunday game" of Ana, Ben and Cy, with the focus on Ben's turn 7. */
export async function openSampleGame(page: Page) {
  await page.goto("/game/sample-1?sampleGames=1");
  await getButton(page, "Game menu").waitFor();
}

export async function setControls(page: Page, controls: Partial<PreviewControls>) {
  await page.evaluate((changes) => Object.assign(previewControls, changes), controls);
}

/** Applies `controls` from the start of each later page load. */
export async function setInitialControls(page: Page, controls: Partial<PreviewControls>) {
  await page.addInitScript((changes) => {
    globalThis.initialPreviewControls = changes;
  }, controls);
}

/** Returns the arguments of each call to the stub `serviceName`. */
export async function getServiceCalls(page: Page, serviceName: string) {
  const calls = await page.evaluate(() => previewControls.serviceCalls);
  return calls.filter(({ name }) => name === serviceName).map(({ args }) => args);
}

export async function waitForDatabase(page: Page) {
  await page.waitForFunction(() => previewControls.pendingOperationCount === 0);
}

/** Waits for pending writes first, because the screen shows an edit before it has committed. */
export async function reloadApp(page: Page) {
  await waitForDatabase(page);
  await page.reload();
}

/** Leaves each request for the dictionary unanswered. */
export async function blockDictionaryImport(page: Page) {
  await page.context().route(DICTIONARY_URL_PATTERN, () => undefined);
}

export async function failDictionaryImport(page: Page) {
  await page.context().route(DICTIONARY_URL_PATTERN, (route) => route.abort());
}
