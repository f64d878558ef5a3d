import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

export type Element = typeof screen.root;

/** A string matches a whole accessible name, or its part before a comma. */
export type Name = string | RegExp;

export function getName({ props }: Element): string {
  return props["aria-label"] ?? props.accessibilityLabel ?? "";
}

export function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function hasName(element: Element, name: Name) {
  return typeof name === "string"
    ? `${getName(element)},`.startsWith(`${name},`)
    : name.test(getName(element));
}

/** Returns the host elements under `root` that satisfy `predicate`, including hidden ones. */
export function findHostElements(
  predicate: (element: Element) => boolean,
  root: Element = screen.root,
) {
  return root.findAll((element) => typeof element.type === "string" && predicate(element));
}

/**
 * Returns the elements with `name` that a screen reader can reach. `screen.getByRole` with a name
 * searches the subtree of every element that has the role, which is slow on a grid of 200 buttons.
 */
function queryAllByName(name: Name) {
  return findHostElements((element) => hasName(element, name)).filter(
    (element) => !isHiddenFromAccessibility(element),
  );
}

function getOnlyElement(elements: Element[], description: string) {
  if (elements.length !== 1) {
    throw new Error(
      `Expected 1 ${description}, found ${elements.length}. Names: ${listNames(/./).join(" | ")}`,
    );
  }
  return elements[0];
}

/** Returns the whole accessible name of each match, in reading order. */
export function listNames(name: Name) {
  return queryAllByName(name).map(getName);
}

/** For elements without a role, such as totals and text fields. */
export function getByName(name: Name) {
  return getOnlyElement(queryAllByName(name), `element named ${name}`);
}

export function getByRole(role: string, name: Name) {
  const elements = queryAllByName(name).filter((element) => getRole(element) === role);
  return getOnlyElement(elements, `${role} named ${name}`);
}

export function getButton(name: Name) {
  return getByRole("button", name);
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

/** Returns ["Ana, total 24", "Ben, total 0"], without the text that follows each total. */
export function listTotals() {
  return listNames(/, total /).map((name) => name.split(", ", 2).join(", "));
}

/** Returns ["Time remaining 01:24", "Start timer"], or [] when no timer is shown. */
export function listTimerNames() {
  return listNames(/^Time remaining|^(Start|Pause|Reset) timer$/);
}

/** Returns the text of each inline error and notice. */
export function listAlerts() {
  return screen.queryAllByRole("alert").map(({ props }) => props.children);
}
