import { fireEvent, fireEventAsync } from "@testing-library/react-native";

import { advanceTime, waitForTransition } from "./clock";
import { type Element, getButton, getByName, getByRole, type Name } from "./queries";

const DOUBLE_PRESS_INTERVAL_MS = 80;

/** `fireEventAsync` would wait for the handler's promise, which a suspended write keeps pending. */
export async function pressElement(element: Element) {
  fireEvent.press(element);
  await advanceTime(0);
}

/** Presses a button and waits for the transition that it may start. */
export async function pressButton(name: Name) {
  await pressElement(getButton(name));
  await waitForTransition();
}

export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await pressElement(button);
  await advanceTime(DOUBLE_PRESS_INTERVAL_MS);
  await pressElement(button);
  await waitForTransition();
}

/** Presses each key in order. No time passes between the presses. */
export async function pressKeys(...names: string[]) {
  for (const name of names) {
    await pressElement(getButton(name));
  }
}

export async function selectRadio(name: Name) {
  await pressElement(getByRole("radio", name));
}

export async function toggleSwitch(name: Name) {
  await pressElement(getByRole("switch", name));
}

export async function fillField(name: Name, text: string) {
  await fireEventAsync.changeText(getByName(name), text);
}

/** Performs the screen-reader action that `element` offers under `label`. */
export async function performAccessibilityAction(element: Element, label: string) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  await fireEventAsync(element, "accessibilityAction", { nativeEvent: { actionName: name } });
}

/** Opens a cell, the focused one by default, types `digits` and presses Done. */
export async function enterPoints(digits: string, cellName: Name = /^Enter .+ points$/) {
  await pressButton(cellName);
  await pressKeys(...digits.split(""));
  await pressButton("Done");
}

/** Opens the game menu and waits for the item's action, which runs after the menu has closed. */
export async function selectMenuItem(name: string) {
  await pressButton("Game menu");
  await pressButton(name);
  await waitForTransition();
}

/** Opens the word calculator for the focused cell and types its main word. */
export async function typeMainWord(word: string) {
  await pressButton(/^Enter .+ points$/);
  await selectRadio("Word");
  await fillField("Main word", word);
}

export async function runTimer(durationMs: number) {
  await pressKeys("Start timer");
  await advanceTime(durationMs);
}
