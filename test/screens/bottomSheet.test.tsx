import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import {
  enterPoints,
  pressButton,
  pressElement,
  pressKeys,
  selectMenuItem,
  typeMainWord,
} from "../harness/actions";
import { launchGame } from "../harness/app";
import { waitForTransition } from "../harness/clock";
import { getByName, getName, listNames } from "../harness/queries";

async function pressBackdrop() {
  await pressElement(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]);
  await waitForTransition();
}

function listFocusedNames(services) {
  return services.moveScreenReaderFocus.mock.calls.map(([element]) => getName(element));
}

describe("a press on the backdrop", () => {
  it("closes the sheet", async () => {
    await launchGame();
    await typeMainWord("quake");

    await pressBackdrop();

    expect(listNames("Main word")).toEqual([]);
  });

  it("keeps the typed text while the keyboard is visible", async () => {
    await launchGame();
    await typeMainWord("quake");
    jest.spyOn(Keyboard, "isVisible").mockReturnValueOnce(true);

    await pressBackdrop();

    expect(getByName("Main word")).toHaveDisplayValue("quake");
  });
});

describe("the screen reader's focus", () => {
  it("moves into a sheet when it opens", async () => {
    const { services } = await launchGame();

    await pressButton("Game menu");

    expect(listFocusedNames(services)).toEqual(["Close"]);
  });

  it("moves to the next player's button after an entry", async () => {
    const { services } = await launchGame();

    await enterPoints("24");

    expect(listFocusedNames(services)).toEqual(["Close", "Enter Ben’s points"]);
  });

  it("moves to the Scoreboard's button after the table view has closed", async () => {
    const { services } = await launchGame();
    await selectMenuItem("Table view");
    await pressButton("Close");

    await enterPoints("24");

    expect(listFocusedNames(services).at(-1)).toBe("Enter Ben’s points");
  });
});

it("saves nothing when the second tap of a double press on a cell lands on Pass", async () => {
  await launchGame();

  await pressKeys("Ana, turn 1", "Pass");
  await pressButton("Close");

  expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, empty"]);
});
