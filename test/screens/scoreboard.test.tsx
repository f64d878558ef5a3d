import { screen, within } from "@testing-library/react-native";
import { ScrollView, StyleSheet } from "react-native";

import { buildGame, repeatTurn } from "../builders";
import { doublePressButton, enterPoints, pressButton, pressKeys } from "../harness/actions";
import { launchGame, relaunchApp } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { fireLayout, setAppState } from "../harness/device";
import { suspendCalls } from "../harness/faults";
import {
  findHostElements,
  getButton,
  getHeading,
  getName,
  listNames,
  listTotals,
} from "../harness/queries";

function listBorderStyles(cellName: string) {
  return findHostElements(() => true, getButton(cellName)).flatMap(
    (element) => StyleSheet.flatten(element.props.style)?.borderStyle ?? [],
  );
}

function isHighlighted({ props }) {
  return StyleSheet.flatten(props.style)?.backgroundColor === "#F3E6C8";
}

describe("entering points", () => {
  it("updates the total before the write has finished", async () => {
    const { gameStore } = await launchGame();
    suspendCalls(gameStore, "saveGame");

    await enterPoints("24", "Ana, turn 1, empty");

    expect(listTotals()).toEqual(["Ana, total 24", "Ben, total 0"]);
  });

  it("moves the focus to the next player", async () => {
    await launchGame();

    await enterPoints("24", "Ana, turn 1, empty");

    expect(screen.getByText("Turn 1 · Ben to play")).toBeVisible();
  });

  it("opens the focused cell from the button under the grid", async () => {
    await launchGame(buildGame({ turns: [[24, 18], [30]] }));

    await pressButton("Enter Ben’s points");

    expect(getHeading("Ben · Turn 2")).toBeVisible();
  });

  it("shows a 0 in its own row after a relaunch", async () => {
    const app = await launchGame(buildGame({ turns: [[null, 18], [30]] }));
    await enterPoints("0", "Ana, turn 1, empty");

    await relaunchApp(app, "/game/game-1");

    expect(getButton("Ana, turn 1")).toHaveTextContent("0");
    expect(listNames(/, turn [12],/)).toEqual([
      "Ana, turn 1, 0 points",
      "Ben, turn 1, 18 points",
      "Ana, turn 2, 30 points",
      "Ben, turn 2, empty",
    ]);
  });

  it("writes once after a double press on Done", async () => {
    const { gameStore } = await launchGame();
    const saveGame = jest.spyOn(gameStore, "saveGame");
    await pressButton("Enter Ana’s points");
    await pressKeys("2", "4");

    await doublePressButton("Done");

    expect(saveGame).toHaveBeenCalledTimes(1);
  });
});

describe("correcting points", () => {
  it("replaces the value with the typed digits", async () => {
    await launchGame(buildGame({ turns: [[24]] }));

    await enterPoints("18", "Ana, turn 1, 24 points");

    expect(listTotals()).toEqual(["Ana, total 18", "Ben, total 0"]);
  });

  it("keeps the focus at turn 9 after a correction in turn 3", async () => {
    await launchGame(buildGame({ turns: repeatTurn(8, [10, 10]) }));

    await enterPoints("7", "Ben, turn 3");

    expect(screen.getByText("Turn 9 · Ana to play")).toBeVisible();
  });

  it("leaves a cleared cell blank and out of the total", async () => {
    await launchGame(buildGame({ turns: [[18, 5]] }));
    await pressButton("Ana, turn 1, 18 points");

    await pressKeys("Clear");
    await pressButton("Done");

    expect(getButton("Ana, turn 1, empty")).not.toHaveTextContent(/\d/);
    expect(listTotals()).toEqual(["Ana, total 0", "Ben, total 5"]);
  });

  it("moves the focus to a cleared cell", async () => {
    await launchGame(buildGame({ turns: repeatTurn(3, [10, 10]) }));
    await pressButton("Ben, turn 2");

    await pressKeys("Clear");
    await pressButton("Done");

    expect(screen.getByText("Turn 2 · Ben to play")).toBeVisible();
  });
});

describe("the grid", () => {
  it("has no turn 51 after turn 50 is filled", async () => {
    await launchGame(buildGame({ turns: [...repeatTurn(49, [10, 10]), [10]] }));

    await enterPoints("7");

    expect(listNames(/^Ben, turn 5\d/)).toEqual(["Ben, turn 50, 7 points"]);
  });

  it("offers Finish game when every turn is filled", async () => {
    await launchGame(buildGame({ turns: [...repeatTurn(49, [10, 10]), [10]] }));

    await enterPoints("7");

    expect(listNames(/^Enter|^Finish/)).toEqual(["Finish game"]);
  });

  it("highlights only the row of the current turn", async () => {
    await launchGame(buildGame({ turns: [[24, 18], [30]] }));

    const highlightedCells = findHostElements(isHighlighted).flatMap((element) =>
      within(element).queryAllByRole("button"),
    );

    expect(highlightedCells.map(getName)).toEqual(["Ana, turn 2, 30 points", "Ben, turn 2, empty"]);
  });

  it("outlines only a skipped cell with dashes", async () => {
    await launchGame();

    await enterPoints("7", "Ben, turn 1");

    expect(listBorderStyles("Ana, turn 1, empty")).toEqual(["dashed"]);
    expect(listBorderStyles("Ben, turn 2, empty")).toEqual([]);
  });

  it("scrolls the focused row into view", async () => {
    await launchGame(buildGame({ turns: repeatTurn(29, [10, 10]) }));

    await fireLayout(getButton("Ana, turn 30"), { width: 358, height: 460 });

    // Row 30 spans the offsets 1334 to 1380, and half of the next row stays visible.
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 943, animated: false });
  });
});

describe("undo", () => {
  it("is disabled until the first edit after opening the game", async () => {
    await launchGame(buildGame({ turns: [[24]] }));

    expect(getButton("Undo")).toBeDisabled();
  });

  it("restores the value and the focus", async () => {
    await launchGame();
    await enterPoints("24");

    await pressButton("Undo");

    expect(getButton("Ana, turn 1, empty")).toBeVisible();
    expect(getButton("Enter Ana’s points")).toBeVisible();
  });

  it("says what it undid", async () => {
    await launchGame();
    await enterPoints("24");

    await pressButton("Undo");

    expect(screen.getByRole("alert")).toHaveTextContent("Undid Ana’s 24 in turn 1");
  });

  it("steps back through several edits", async () => {
    await launchGame(buildGame({ turns: [[24]] }));
    await enterPoints("9", "Ana, turn 1");
    await enterPoints("7", "Ben, turn 1");

    await pressButton("Undo");
    await pressButton("Undo");

    expect(listTotals()).toEqual(["Ana, total 24", "Ben, total 0"]);
  });

  it("is saved like any edit", async () => {
    const app = await launchGame(buildGame({ turns: [[24]] }));
    await enterPoints("9", "Ana, turn 1");
    await pressButton("Undo");

    await relaunchApp(app, "/game/game-1");

    expect(getButton("Ana, turn 1, 24 points")).toBeVisible();
  });
});

describe("resuming", () => {
  it("restores the scores, the turn and a paused timer after a force-quit", async () => {
    const app = await launchGame(buildGame({ turns: repeatTurn(6, [10, 20]) }));
    await pressButton("Start timer");
    await advanceTime(36_000);
    await enterPoints("24");

    await relaunchApp(app);
    await pressButton("Word game, In progress");
    await advanceTime(5000);

    expect(listTotals()).toEqual(["Ana, total 84", "Ben, total 120"]);
    expect(screen.getByText("Turn 7 · Ben to play")).toBeVisible();
    expect(listNames(/^Time remaining| timer$/)).toEqual(["Time remaining 01:24", "Start timer"]);
  });

  it("keeps the scores after 30 minutes in the background", async () => {
    await launchGame(buildGame({ turns: [[24]] }));
    await pressButton("Start timer");
    await enterPoints("18");

    await setAppState("background");
    await advanceTime(30 * 60_000);
    await setAppState("active");

    expect(listTotals()).toEqual(["Ana, total 24", "Ben, total 18"]);
  });
});
