import { screen } from "@testing-library/react-native";
import { Polyline } from "react-native-svg";

import { buildEntry, buildFinishedGame, repeatTurn } from "../builders";
import { pressButton } from "../harness/actions";
import { launchApp } from "../harness/app";
import { fireLayout } from "../harness/device";
import {
  findHostElements,
  getButton,
  getByName,
  getByRole,
  getHeading,
  listNames,
  listTimerNames,
  listTotals,
} from "../harness/queries";

const GAME_WITH_RACKS = buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] });

function launchResults(game = GAME_WITH_RACKS) {
  return launchApp({ games: [game], url: "/game/game-1/results" });
}

describe("the results", () => {
  const TIED_GAME = buildFinishedGame({
    names: ["Cy", "Ana", "Ben"],
    turns: [[10, 30, 30]],
    timerSeconds: 60,
  });

  it("name every tied player", async () => {
    await launchResults(TIED_GAME);

    expect(getHeading("Ana and Ben tie")).toBeVisible();
  });

  it("list the standings with shared ranks", async () => {
    await launchResults(TIED_GAME);

    expect(listNames(/, rank /)).toEqual([
      "Ana, total 30, rank 1, Best turn 30 · Average 30.0",
      "Ben, total 30, rank 1, Best turn 30 · Average 30.0",
      "Cy, total 10, rank 3, Best turn 10 · Average 10.0",
    ]);
  });

  it("show the word of the best turn", async () => {
    await launchResults(
      buildFinishedGame({ entries: [buildEntry(1, 0, 86, "quake"), buildEntry(2, 0, 0)] }),
    );

    expect(screen.getByText("Best turn 86 (QUAKE) · Average 43.0")).toBeVisible();
  });

  it("summarize the chart with the final totals", async () => {
    await launchResults();

    expect(getByRole("img", /^Totals by turn/)).toHaveAccessibleName(
      "Totals by turn. After 1 turn: Ana 406, Ben 404. Ana won by 2.",
    );
  });

  it("draw each line of the chart with its own dash pattern", async () => {
    await launchResults(
      buildFinishedGame({ names: ["Ana", "Ben", "Cy", "Dee"], turns: [[1, 2, 3, 4]] }),
    );

    const dashPatterns = screen
      .UNSAFE_getAllByType(Polyline)
      .map(({ props }) => String(props.strokeDasharray));

    expect(new Set(dashPatterns).size).toBe(4);
  });

  it.each([
    ["one turn", [[5, 0]]],
    ["50 turns with negative totals", repeatTurn(50, [-999, 999])],
  ])("keep the lines of %s inside the chart", async (_, turns) => {
    await launchResults(buildFinishedGame({ turns }));
    const [plot] = findHostElements(
      ({ props }) => "onLayout" in props,
      getByRole("img", /^Totals by turn/),
    );

    await fireLayout(plot, { width: 300, height: 300 });

    const coordinates = plot
      .findAllByType(Polyline)
      .flatMap(({ props }) => props.points.split(/[ ,]/).map(Number));
    expect(coordinates).not.toHaveLength(0);
    expect(Math.min(...coordinates)).toBeGreaterThan(0);
    expect(Math.max(...coordinates)).toBeLessThan(300);
  });

  it("show a message instead of the chart for a game without turns", async () => {
    await launchResults(buildFinishedGame());

    expect(getByRole("img", /^Totals by turn/)).toHaveTextContent(/No scores yet/);
  });

  it("lead to the Scoreboard", async () => {
    await launchResults();

    await pressButton("Scoreboard");

    expect(getButton("Ana, turn 1, 404 points")).toBeVisible();
  });

  it("start a rematch in two taps, with the next player first", async () => {
    await launchResults(TIED_GAME);

    await pressButton("Rematch");
    await pressButton("Start");

    expect(listTotals()).toEqual(["Ana, total 0", "Ben, total 0", "Cy, total 0"]);
  });

  it("start a rematch with the same timer length", async () => {
    await launchResults(TIED_GAME);

    await pressButton("Rematch");
    await pressButton("Start");

    expect(listTimerNames()).toEqual(["Time remaining 01:00", "Start timer"]);
  });

  it("leave no name in New game after an abandoned rematch", async () => {
    await launchResults();
    await pressButton("Rematch");
    await pressButton("Back");

    await pressButton("New game");

    expect(getByName("Player 1 name")).toHaveDisplayValue("");
  });

  it("are not beneath a rematch, so that Back leads Home", async () => {
    await launchResults();
    await pressButton("Rematch");
    await pressButton("Start");

    await pressButton("Back");

    expect(getHeading("Tallyword")).toBeVisible();
  });
});
