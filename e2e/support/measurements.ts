import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ["button", "checkbox", "radio", "switch", "textbox"] as const;

/** Returns the name and size of each control that is narrower or shorter than `MIN_TARGET_SIZE`. */
export async function findSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  );
  const targets = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

/** Returns the name or text of each element that extends past the window's left or right edge. */
export function findHorizontalOverflow(page: Page) {
  return page.locator("#root *").evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > window.innerWidth;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
