import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true });
}

export function getHeading(scope: Scope, name: string | RegExp) {
  return scope.getByRole("heading", { name, exact: true });
}

export function getRadio(scope: Scope, name: string) {
  return scope.getByRole("radio", { name, exact: true });
}

export function getTextbox(scope: Scope, name: string) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Skips the hidden screens that stay mounted beneath the current route. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Finds an element that has an accessible name but no role, such as a total. */
export function getLabeled(scope: Scope, name: string | RegExp) {
  return scope.getByLabel(name, { exact: true }).filter({ visible: true });
}

export function getSheet(page: Page) {
  return page.getByRole("dialog").filter({ has: getButton(page, "Close") });
}

export function getGameCards(page: Page) {
  return getButton(page, /, (In progress|Finished), /);
}
