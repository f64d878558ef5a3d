import { fireEventAsync, screen } from "@testing-library/react-native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, TextInput, View } from "react-native";

import { buildGame } from "../builders";
import {
  doublePressButton,
  fillField,
  pressButton,
  pressKeys,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { launchApp, launchGame, relaunchApp } from "../harness/app";
import { fireLayout, getFocusedFieldName, PHONE, showKeyboard } from "../harness/device";
import { suspendCalls } from "../harness/faults";
import {
  getButton,
  getByName,
  getName,
  listAlerts,
  listNames,
  listTimerNames,
  listTotals,
} from "../harness/queries";

function launchForm(games = []) {
  return launchApp({ games, url: "/new-game" });
}

async function fillNames(...names: string[]) {
  for (const [seat, name] of names.entries()) {
    await fillField(`Player ${seat + 1} name`, name);
  }
}

describe("starting a game", () => {
  it("defaults to two players with fallback names", async () => {
    await launchForm();

    await pressButton("Start");

    expect(listTotals()).toEqual(["Player 1, total 0", "Player 2, total 0"]);
  });

  it("defaults to a two-minute timer", async () => {
    await launchForm();

    await pressButton("Start");

    expect(listTimerNames()).toEqual(["Time remaining 02:00", "Start timer"]);
  });

  it("opens a Scoreboard with three totals of 0 for three players", async () => {
    await launchForm();
    await selectRadio("3 players");
    await fillNames("Ana", "Ben", "Cy");

    await pressButton("Start");

    expect(listTotals()).toEqual(["Ana, total 0", "Ben, total 0", "Cy, total 0"]);
  });

  it("replaces the form, so that Back leads to Home with the new game", async () => {
    await launchForm();
    await fillField("Game title", " Sunday game ");
    await pressButton("Start");

    await pressButton("Back");

    expect(getButton("Sunday game")).toHaveAccessibleName(/No scores yet · Turn 1, Just now$/);
  });

  it("creates one game after a double press during a slow write", async () => {
    const { gameStore } = await launchForm();
    const resumeWrites = suspendCalls(gameStore, "saveGame");

    await doublePressButton("Start");
    await resumeWrites();

    expect(await gameStore.listGames(20)).toHaveLength(1);
  });

  it("ignores the second tap of a double press on New game, which lands on Start", async () => {
    const { gameStore } = await launchApp();

    await pressKeys("New game", "Start");

    expect(await gameStore.listGames(20)).toEqual([]);
  });

  it("keeps a typed name when the number of players is lowered and raised", async () => {
    await launchForm();
    await selectRadio("4 players");
    await fillField("Player 4 name", "Dee");

    await selectRadio("2 players");
    await selectRadio("4 players");

    expect(getByName("Player 4 name")).toHaveDisplayValue("Dee");
  });

  it("rotates the seats to the player who goes first", async () => {
    await launchForm();
    await selectRadio("3 players");
    await fillNames("Ana", "", "Cy");

    await selectRadio("Cy");
    await pressButton("Start");

    expect(listTotals()).toEqual(["Cy, total 0", "Ana, total 0", "Player 2, total 0"]);
  });
});

describe("the timer length", () => {
  it("steps from the default length down to off", async () => {
    await launchApp({ settings: { defaultTimerSeconds: 30 }, url: "/new-game" });

    await pressButton("Shorter timer");

    expect(screen.getByText("Off")).toBeVisible();
    expect(getButton("Shorter timer")).toBeDisabled();
  });

  it("stops at ten minutes", async () => {
    await launchApp({ settings: { defaultTimerSeconds: 570 }, url: "/new-game" });

    await pressKeys("Longer timer", "Longer timer");
    await pressButton("Start");

    expect(listTimerNames()).toEqual(["Time remaining 10:00", "Start timer"]);
  });
});

describe("validation", () => {
  it.each([
    ["Ana", " ANA ", "Each player needs a different name"],
    ["Player 2", "", "Each player needs a different name"],
    ["Ana", "Bartholomew Wolfgangs", "Use at most 20 characters"],
  ])("rejects the names %p and %p inline", async (firstName, secondName, expectedMessage) => {
    const { gameStore } = await launchForm();
    await fillNames(firstName, secondName);

    await pressButton("Start");

    expect(listAlerts()).toEqual([expectedMessage]);
    expect(await gameStore.listGames(20)).toEqual([]);
  });

  it("rejects a title of 41 characters without truncating it", async () => {
    await launchForm();
    await fillField("Game title", "x".repeat(41));

    await pressButton("Start");

    expect(listAlerts()).toEqual(["Use at most 40 characters"]);
    expect(getByName("Game title")).toHaveDisplayValue(/^x{41}$/);
  });

  it("focuses the first invalid field", async () => {
    await launchForm();
    await fillNames("Ana", "ana");

    await pressButton("Start");

    expect(getFocusedFieldName()).toBe("Player 2 name");
  });
});

describe("the keyboard", () => {
  it.each([
    ["Player 1 name", "Player 2 name"],
    ["Player 2 name", "Game title"],
  ])("moves from %s to %s on Return", async (fieldName, expectedFieldName) => {
    await launchForm();

    await fireEventAsync(getByName(fieldName), "submitEditing");

    expect(getFocusedFieldName()).toBe(expectedFieldName);
  });

  it("pads the form by the height of the keyboard", async () => {
    await launchForm();
    const form = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType(View);
    await fireLayout(form, PHONE);

    await showKeyboard(336);

    expect(StyleSheet.flatten(form.props.style).paddingBottom).toBe(336);
  });

  it("scrolls the focused field into the viewport that remains above it", async () => {
    jest
      .mocked(TextInput.prototype.measureLayout)
      .mockImplementation((_, onMeasured) => onMeasured(0, 500, 300, 54));
    await launchForm();
    const field = getByName("Game title");
    await fireEventAsync(field, "contentSizeChange", 358, 800);
    await fireLayout(field, { width: 358, height: 700 });
    await fireEventAsync(field, "focus");

    await fireLayout(field, { width: 358, height: 300 });

    // The field ends at offset 554, and the 36 points for its error message stay visible.
    expect(jest.mocked(ScrollView.prototype.scrollTo).mock.calls).toEqual([
      [{ y: 290, animated: false }],
    ]);
  });
});

describe("recent players", () => {
  const RECENT_GAME = buildGame({ names: ["Ana", "Player 2", "Cy"] });

  it("exclude fallback names", async () => {
    await launchForm([RECENT_GAME]);

    expect(screen.getAllByRole("button", { name: /^(Ana|Player 2|Cy)$/ }).map(getName)).toEqual([
      "Ana",
      "Cy",
    ]);
  });

  it("fill the next empty seat", async () => {
    await launchForm([RECENT_GAME]);
    await fillNames("Dee");

    await pressButton("Cy");

    expect(getByName("Player 2 name")).toHaveDisplayValue("Cy");
  });
});

describe("Rename players", () => {
  it("saves the names and the title", async () => {
    const app = await launchGame(buildGame({ turns: [[24, 18]] }));
    await selectMenuItem("Rename players");
    await fillNames("小明 🎲", "");
    await fillField("Game title", "Final");

    await pressButton("Save");
    await relaunchApp(app);

    expect(getButton("Final, In progress, 小明 🎲 24, Player 2 18")).toBeVisible();
  });

  it("shows a new name in the grid", async () => {
    await launchGame();
    await selectMenuItem("Rename players");
    await fillNames("Dee");

    await pressButton("Save");

    expect(listNames(/, turn 50,/)).toEqual(["Dee, turn 50, empty", "Ben, turn 50, empty"]);
  });

  it("rejects a duplicate name inline", async () => {
    await launchGame();
    await selectMenuItem("Rename players");
    await fillNames("ben");

    await pressButton("Save");

    expect(listAlerts()).toEqual(["Each player needs a different name"]);
  });
});
