import type { Page } from "@playwright/test";

/** Runs `openConfirmation`, answers the dialog that it opens, and returns the dialog's title. */
export async function answerConfirmation(
  page: Page,
  answer: "accept" | "dismiss",
  openConfirmation: () => Promise<void>,
) {
  async function answerDialog() {
    const dialog = await page.waitForEvent("dialog");
    await dialog[answer]();
    return dialog.message().split("\n")[0];
  }
  const [title] = await Promise.all([answerDialog(), openConfirmation()]);
  return title;
}
