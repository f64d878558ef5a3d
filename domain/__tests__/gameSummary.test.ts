import { buildFinishedSummary, buildGame, buildSummary, repeatTurn } from "../../test/builders";
import { getAverageEntryPoints, getTurnCount, summarizeGame } from "../gameSummary";

describe("summarizeGame", () => {
  it("aggregates the entries of a seat", () => {
    const game = buildGame({ turns: [[24, 99], [null], [30], [0]] });

    expect(summarizeGame(game).players[0]).toMatchObject({
      entryCount: 3,
      entryPointsSum: 54,
      bestEntryPoints: 30,
      lastEntryTurn: 4,
    });
  });

  it("has no best entry for a seat without entries", () => {
    expect(summarizeGame(buildGame({ turns: [[24]] })).players[1].bestEntryPoints).toBeNull();
  });

  it("has a negative best entry for a seat with only penalties", () => {
    expect(summarizeGame(buildGame({ turns: [[-10], [-5]] })).players[0].bestEntryPoints).toBe(-5);
  });
});

describe("getTurnCount", () => {
  const sixTurns = repeatTurn(6, [10, 10]);

  it("returns the current turn of a game in progress", () => {
    expect(getTurnCount(buildSummary({ turns: sixTurns }))).toBe(7);
  });

  it.each([
    [6, "six whole turns", sixTurns],
    [7, "a partly filled seventh turn", [...sixTurns, [null, 0]]],
    [0, "no entries", []],
  ])("returns %d for a finished game with %s", (expected, _, turns) => {
    expect(getTurnCount(buildFinishedSummary({ turns }))).toBe(expected);
  });
});

describe("getAverageEntryPoints", () => {
  it("includes passes", () => {
    expect(getAverageEntryPoints(buildSummary({ turns: [[25], [0]] }).players[0])).toBe(12.5);
  });

  it("excludes empty cells", () => {
    expect(getAverageEntryPoints(buildSummary({ turns: [[null, 9], [25]] }).players[0])).toBe(25);
  });

  it("excludes leftover tiles", () => {
    const summary = buildFinishedSummary({ turns: [[25, 9]], racks: ["", "Q"] });

    expect(getAverageEntryPoints(summary.players[0])).toBe(25);
  });

  it("returns null without entries", () => {
    expect(getAverageEntryPoints(buildSummary().players[0])).toBeNull();
  });
});
