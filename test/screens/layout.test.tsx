import { screen } from "@testing-library/react-native";

import { buildGame } from "../builders";
import { enterPoints, pressButton, pressKeys, runTimer, typeMainWord } from "../harness/actions";
import { launchApp, launchGame } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { LANDSCAPE_PHONE, setWindow, TABLET } from "../harness/device";
import {
  findHostElements,
  getByName,
  getName,
  listNames,
  listTimerNames,
} from "../harness/queries";

const CELL_NAME_PATTERN = /^Ana, turn \d+,/;

/** Returns the first cell of each row that `action` renders: a render replaces the props object. */
async function listRenderedCells(action: () => Promise<void>) {
  const cells = findHostElements((element) => CELL_NAME_PATTERN.test(getName(element)));
  const previousProps = cells.map((cell) => cell.props);
  await action();
  return cells.filter((cell, index) => cell.props !== previousProps[index]).map(getName);
}

describe("rendering the grid", () => {
  it("renders no row for a timer tick", async () => {
    await launchGame();
    await runTimer(0);

    expect(await listRenderedCells(() => advanceTime(1000))).toEqual([]);
  });

  it("renders no row for a keypad digit", async () => {
    await launchGame();
    await pressButton("Enter Ana’s points");

    expect(await listRenderedCells(() => pressKeys("2"))).toEqual([]);
  });

  it("renders only the changed row for an entry", async () => {
    await launchGame();

    expect(await listRenderedCells(() => enterPoints("24"))).toEqual(["Ana, turn 1, 24 points"]);
  });
});

describe("the chart beside the grid", () => {
  it.each([
    [699, 0],
    [700, 1],
  ])("at a window width of %i appears %i times", async (width, expectedCount) => {
    await setWindow({ width, height: 1000 });

    await launchGame();

    expect(listNames(/^Totals by turn/)).toHaveLength(expectedCount);
  });

  it("follows each entry", async () => {
    await setWindow(TABLET);
    await launchGame();

    await enterPoints("24");

    expect(listNames(/^Totals by turn/)).toEqual([
      "Totals by turn. After 1 turn: Ana 24, Ben 0. Ana leads by 24.",
    ]);
  });
});

describe("a rotation", () => {
  it.each(["/game/game-1", "/game/game-1/fullscreen"])(
    "keeps a running timer at %s",
    async (url) => {
      await launchApp({ games: [buildGame()], url });
      await runTimer(10_000);

      await setWindow(LANDSCAPE_PHONE);
      await advanceTime(5000);

      expect(listTimerNames()).toEqual(["Time remaining 01:45", "Pause timer"]);
    },
  );

  it("does not repeat the alert of an expired timer", async () => {
    const { services } = await launchGame();
    await runTimer(130_000);

    await setWindow(LANDSCAPE_PHONE);

    expect(services.playChime).toHaveBeenCalledTimes(1);
    expect(screen.queryAllByTestId("timer-pulse")).toHaveLength(0);
  });

  it("keeps a half-typed value", async () => {
    await launchGame();
    await pressButton("Enter Ana’s points");
    await pressKeys("2");

    await setWindow(LANDSCAPE_PHONE);
    await pressKeys("4");

    expect(listNames("Value")).toEqual(["Value, 24 points"]);
  });

  it("keeps a half-typed word in the same field", async () => {
    await launchGame();
    await typeMainWord("qua");
    const field = getByName("Main word");

    await setWindow(LANDSCAPE_PHONE);

    expect(field).toBeOnTheScreen();
    expect(field).toHaveDisplayValue("qua");
  });
});
