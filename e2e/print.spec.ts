import type { Page } from "@playwright/test";

import { selectMenuItem } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getServiceCalls, openEdgeCaseGame } from "./support/preview";

/** Prints a game from dev/edgeCaseGames.ts, and returns a new page with the printed HTML. */
async function printGame(page: Page, gameId: string) {
  await openEdgeCaseGame(page, gameId);
  await selectMenuItem(page, "Print");
  await page.getByRole("dialog", { name: "Print dialog" }).waitFor();
  const [[html]] = await getServiceCalls(page, "printHtml");
  const printedPage = await page.context().newPage();
  await printedPage.setContent(String(html));
  return printedPage;
}

/** Chromium writes each page as an uncompressed object of the type /Page. */
function countPdfPages(pdf: Buffer) {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length;
}

for (const format of ["A4", "Letter"]) {
  test(`an empty game prints on one ${format} page`, async ({ page }) => {
    const printedPage = await printGame(page, "empty");

    expect(countPdfPages(await printedPage.pdf({ format }))).toBe(1);
  });

  test(`a full game with leftover tiles prints on one ${format} page`, async ({ page }) => {
    const printedPage = await printGame(page, "full-finished");

    expect(countPdfPages(await printedPage.pdf({ format }))).toBe(1);
  });
}

test("markup in a title and a name prints as text", async ({ page }) => {
  const printedPage = await printGame(page, "markup");

  await expect(printedPage.getByRole("heading")).toHaveText("<i>A&B</i>");
  await expect(printedPage.getByRole("columnheader")).toHaveText(["Turn", "<i>A&B</i>", "Ben"]);
});
