import { expect, test } from "../support/fixtures";
import { getButton, getHeading } from "../support/locators";
import { setControls } from "../support/preview";
import { captureState } from "./captureState";

test("settings", async ({ page }) => {
  await page.goto("/settings");
  await expect(getHeading(page, "Settings")).toBeVisible();
  await captureState(page);
});

test("settings-failed", async ({ page }) => {
  await page.goto("/settings");
  await getHeading(page, "Settings").waitFor();
  await setControls(page, { isWriteFailing: true });
  await captureState(page, async () => {
    await page.getByRole("switch", { name: "Reset for each player" }).click();
    await expect(page.getByRole("alert")).toBeVisible();
  });
});

test("licenses", async ({ page }) => {
  await page.goto("/settings/licenses");
  await expect(getHeading(page, "Word list and licenses")).toBeVisible();
  await captureState(page);
});

test("licenses-expanded", async ({ page }) => {
  await page.goto("/settings/licenses");
  await getButton(page, /^SCOWL/).click();
  await expect(page.getByRole("button", { expanded: true })).toBeVisible();
  await captureState(page);
});
