import { screen } from "@testing-library/react-native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import {
  enterPoints,
  fillField,
  pressButton,
  pressElement,
  pressKeys,
  toggleSwitch,
  typeMainWord,
} from "../harness/actions";
import { launchGame } from "../harness/app";
import { fireLayout, setWindow, showKeyboard, SMALL_PHONE } from "../harness/device";
import { getButton, getByName, getByRole, listAlerts, listNames } from "../harness/queries";

async function markTile(tileName: string, ...markNames: string[]) {
  await pressButton(tileName);
  for (const markName of markNames) {
    await pressElement(getByRole("checkbox", markName));
  }
}

describe("scoring a play", () => {
  it("saves the points and shows the main word in the cell", async () => {
    await launchGame();
    await typeMainWord("Quake");

    await pressButton("Done");

    expect(getButton("Ana, turn 1, 18 points")).toHaveTextContent(/QUAKE/);
  });

  it("applies the premiums of the marked tiles", async () => {
    await launchGame();
    await typeMainWord("quake");

    await markTile("Q, tile 1", "2× L");
    await markTile("E, tile 5", "3× W");

    expect(listNames("Value")).toEqual(["Value, 84 points"]);
  });

  it("marks one tile as both a blank and a premium", async () => {
    await launchGame();
    await typeMainWord("quake");

    await markTile("Q, tile 1", "Blank", "2× W");

    expect(listNames(/^Value|^Q,/)).toEqual(["Value, 16 points", "Q, tile 1, double word, blank"]);
  });

  it("adds a cross word with its own marks", async () => {
    await launchGame();
    await typeMainWord("quake");

    await pressButton("Add word");
    await fillField("Cross word 1", "he");
    await markTile("H, tile 1", "3× L");

    expect(listNames("Value")).toEqual(["Value, 31 points"]);
  });

  it("explains shared premium squares under a cross word", async () => {
    await launchGame();
    await typeMainWord("quake");
    await pressButton("Add word");

    await fillField("Cross word 1", "he");

    expect(screen.getByText(/shared premium square counts in both words/)).toBeVisible();
  });

  it("subtracts a removed cross word", async () => {
    await launchGame();
    await typeMainWord("quake");
    await pressButton("Add word");
    await fillField("Cross word 1", "he");

    await pressButton("Remove cross word 1");

    expect(listNames("Value")).toEqual(["Value, 18 points"]);
  });

  it("does not pass the selection of a removed cross word to the next one", async () => {
    await launchGame();
    await typeMainWord("quake");
    await pressKeys("Add word", "Add word");
    await fillField("Cross word 1", "he");
    await fillField("Cross word 2", "ox");
    await pressButton("H, tile 1");

    await pressButton("Remove cross word 1");

    expect(getButton("O, tile 1")).toBeCollapsed();
  });

  it("adds 50 once for a seven-letter word with All seven tiles", async () => {
    await launchGame();
    await typeMainWord("retains");

    await toggleSwitch("All seven tiles");

    expect(listNames("Value")).toEqual(["Value, 57 points"]);
  });

  it("rejects a word of 16 letters inline and keeps its text", async () => {
    await launchGame();
    await typeMainWord("responsibilities");

    await pressButton("Done");

    expect(listAlerts()).toContain("A word has at most 15 letters.");
    expect(getByName("Main word")).toHaveDisplayValue("responsibilities");
  });

  it("keeps the sheet above the keyboard", async () => {
    await setWindow(SMALL_PHONE);
    await launchGame();
    await typeMainWord("oxyphenbutazone");
    const sheet = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType(View);
    await fireLayout(sheet, SMALL_PHONE);

    await showKeyboard(260);

    expect(StyleSheet.flatten(sheet.props.style).paddingBottom).toBe(260);
  });

  it("marks the last of 15 tiles in a window that is 320 wide", async () => {
    await setWindow(SMALL_PHONE);
    await launchGame();
    await typeMainWord("oxyphenbutazone");

    await markTile("E, tile 15", "3× W");

    expect(listNames("Value")).toEqual(["Value, 123 points"]);
  });
});

describe("Check words", () => {
  it("is the only action that opens the dictionary", async () => {
    const { services } = await launchGame();

    await typeMainWord("qzx");
    await pressButton("Done");

    expect(services.openDictionaryStore).not.toHaveBeenCalled();
  });

  it("shows the verdict", async () => {
    await launchGame();
    await typeMainWord("qzx");

    await pressButton("Check words");

    expect(screen.getByText("Not found")).toBeVisible();
  });

  it("removes the verdict when a word changes", async () => {
    await launchGame();
    await typeMainWord("quake");
    await pressButton("Check words");

    await fillField("Main word", "quakex");

    expect(screen.queryByText(/^(Valid|Not found)$/)).toBeNull();
  });

  it("does not block saving an invalid word", async () => {
    await launchGame();
    await typeMainWord("qzx");
    await pressButton("Check words");

    await pressButton("Done");

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 28 points, qzx"]);
  });
});

describe("after a word was entered", () => {
  beforeEach(async () => {
    await launchGame();
    await typeMainWord("quake");
    await pressButton("Done");
  });

  it("opens an empty cell on the Word tab", async () => {
    await pressButton("Ben, turn 1");

    expect(getByRole("radio", "Word")).toBeChecked();
  });

  it("opens a filled cell on the Points tab", async () => {
    await pressButton("Ana, turn 1");

    expect(getByRole("radio", "Points")).toBeChecked();
  });

  it("removes the word when a new number is entered", async () => {
    await enterPoints("9", "Ana, turn 1");

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 9 points"]);
  });
});
