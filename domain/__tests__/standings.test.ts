import {
  buildFinishedGame,
  buildFinishedSummary,
  buildSummary,
  repeatTurn,
  TIMESTAMP,
} from "../../test/builders";
import { finishGame, reopenGame } from "../game";
import { summarizeGame } from "../gameSummary";
import { getStandings, getTotals, sortByRank } from "../standings";

const names = ["Ana", "Ben", "Cy", "Dee"];

describe("getTotals", () => {
  it("starts every seat at 0", () => {
    expect(getTotals(buildSummary({ names: ["Ana", "Ben", "Cy"] }))).toEqual([0, 0, 0]);
  });

  it("sums each seat's entries and counts an empty cell as 0", () => {
    expect(
      getTotals(
        buildSummary({
          turns: [
            [24, null],
            [6, -5],
          ],
        }),
      ),
    ).toEqual([30, -5]);
  });

  it("is not limited to the range of one entry", () => {
    const summary = buildSummary({ turns: repeatTurn(50, [999, -999]) });

    expect(getTotals(summary)).toEqual([49_950, -49_950]);
  });

  it("applies the racks of four players under home rules", () => {
    const turns = [[100, 100, 100, 100]];
    const summary = buildFinishedSummary({ names, turns, racks: ["", "Q", "AE", "?"] });

    expect(getTotals(summary)).toEqual([112, 90, 98, 100]);
  });

  it.each([
    ["home", [406, 404]],
    ["club", [408, 406]],
  ])("turns 404 to 406 with AE left under %s rules into %j", (rackRule, expected) => {
    const summary = buildFinishedSummary({ turns: [[404, 406]], racks: ["", "AE"], rackRule });

    expect(getTotals(summary)).toEqual(expected);
  });

  it("excludes the racks after the game is reopened", () => {
    const game = buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] });

    expect(getTotals(summarizeGame(reopenGame(game, TIMESTAMP)))).toEqual([404, 406]);
  });

  it("applies the racks once after a second finish", () => {
    const racks = ["", "AE"];
    const reopenedGame = reopenGame(buildFinishedGame({ turns: [[404, 406]], racks }), TIMESTAMP);
    const game = finishGame(reopenedGame, { finalRacks: racks, rackRule: "home" }, TIMESTAMP);

    expect(getTotals(summarizeGame(game))).toEqual([406, 404]);
  });
});

describe("getStandings", () => {
  it("shares a rank between equal totals and skips the next rank", () => {
    const standings = getStandings(buildSummary({ names, turns: [[20, 30, 10, 20]] }));

    expect(standings.map(({ rank }) => rank)).toEqual([2, 1, 4, 2]);
  });

  it("measures pointsBehind from the highest total", () => {
    const standings = getStandings(buildSummary({ names, turns: [[20, 30, -10, 30]] }));

    expect(standings.map(({ pointsBehind }) => pointsBehind)).toEqual([10, 0, 40, 0]);
  });

  it.each([
    ["nobody before the first entry", [], [false, false]],
    ["the highest total", [[18, 24]], [false, true]],
    ["every equal highest total", [[24, 24]], [true, true]],
    ["both seats after a pass", [[0]], [true, true]],
    ["the highest of negative totals", [[-5, -10]], [true, false]],
    ["a seat without entries after the other's penalty", [[-5]], [false, true]],
  ])("marks as leader %s", (_, turns, expected) => {
    expect(getStandings(buildSummary({ turns })).map(({ isLeader }) => isLeader)).toEqual(expected);
  });
});

describe("sortByRank", () => {
  it("sorts by rank, then by seat", () => {
    const standings = getStandings(buildSummary({ names, turns: [[20, 30, 10, 20]] }));

    expect(sortByRank(standings).map(({ name }) => name)).toEqual(["Ben", "Ana", "Dee", "Cy"]);
  });
});
