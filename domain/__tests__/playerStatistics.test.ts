import { buildFinishedSummary } from "../../test/builders";
import { getAverageEntryPoints } from "../gameSummary";
import { getPlayerStatistics } from "../playerStatistics";

/** Builds a finished game of one turn from the points of each player name. */
function buildResult(pointsByName, options = {}) {
  const turns = [Object.values(pointsByName)];
  return buildFinishedSummary({ names: Object.keys(pointsByName), turns, ...options });
}

function findPlayer(games, name) {
  return getPlayerStatistics(games).find((player) => player.name === name);
}

describe("getPlayerStatistics", () => {
  it("returns no player without finished games", () => {
    expect(getPlayerStatistics([])).toEqual([]);
  });

  it("counts games and wins", () => {
    const games = [buildResult({ Ana: 30, Ben: 20 }), buildResult({ Ben: 30, Ana: 20 })];

    expect(findPlayer(games, "Ana")).toMatchObject({ gameCount: 2, winCount: 1, tieCount: 0 });
  });

  it("does not count a tie as a win", () => {
    const games = [buildResult({ Ana: 30, Ben: 30 })];

    expect(findPlayer(games, "Ana")).toMatchObject({ winCount: 0, tieCount: 1 });
  });

  it("does not count a shared second rank as a tie", () => {
    expect(findPlayer([buildResult({ Ana: 20, Ben: 20, Cy: 30 })], "Ana").tieCount).toBe(0);
  });

  it("decides the winner after leftover tiles", () => {
    const games = [buildResult({ Ana: 404, Ben: 406 }, { racks: ["", "AE"] })];

    expect(findPlayer(games, "Ana").winCount).toBe(1);
  });

  it("includes leftover tiles in the best game", () => {
    const games = [
      buildResult({ Ana: 305, Ben: 0 }),
      buildResult({ Ana: 300, Ben: 0 }, { racks: ["", "Q"] }),
    ];

    expect(findPlayer(games, "Ana").bestTotal).toBe(310);
  });

  it("finds the best entry across games", () => {
    const games = [
      buildFinishedSummary({ turns: [[24], [86]] }),
      buildFinishedSummary({ turns: [[70], [70]] }),
    ];

    expect(findPlayer(games, "Ana").bestEntryPoints).toBe(86);
  });

  it("has negative best values for a player with only penalties", () => {
    const games = [buildResult({ Ana: -5, Ben: 9 })];

    expect(findPlayer(games, "Ana")).toMatchObject({ bestTotal: -5, bestEntryPoints: -5 });
  });

  it("has no best entry for a player without entries", () => {
    expect(findPlayer([buildResult({ Ana: 9, Ben: null })], "Ben").bestEntryPoints).toBeNull();
  });

  it("averages over all entries, with passes and without leftover tiles", () => {
    const games = [
      buildFinishedSummary({ turns: [[30], [0]], racks: ["", "Q"] }),
      buildFinishedSummary({ turns: [[60]] }),
    ];

    expect(getAverageEntryPoints(findPlayer(games, "Ana"))).toBe(30);
  });

  it("merges the spellings of a name under the most recent one", () => {
    const games = [buildResult({ "Zo\u00EB": 9, Ben: 0 }), buildResult({ "ZOE\u0308": 9, ben: 0 })];

    expect(getPlayerStatistics(games)).toMatchObject([
      { name: "Zo\u00EB", gameCount: 2 },
      { name: "Ben", gameCount: 2 },
    ]);
  });

  it("omits fallback names", () => {
    const games = [buildResult({ Ana: 20, "Player 2": 30 })];

    expect(getPlayerStatistics(games).map(({ name }) => name)).toEqual(["Ana"]);
  });

  it("counts a loss against a fallback name", () => {
    const games = [buildResult({ Ana: 20, "Player 2": 30 })];

    expect(findPlayer(games, "Ana")).toMatchObject({ gameCount: 1, winCount: 0 });
  });

  it("compares the two totals for the record against each opponent", () => {
    const { opponentsById } = findPlayer(
      [buildResult({ Ana: 20, Ben: 30, Cy: 20, Dee: 9 })],
      "Ana",
    );

    expect([...opponentsById.values()]).toEqual([
      { name: "Ben", gameCount: 1, winCount: 0, tieCount: 0 },
      { name: "Cy", gameCount: 1, winCount: 0, tieCount: 1 },
      { name: "Dee", gameCount: 1, winCount: 1, tieCount: 0 },
    ]);
  });

  it("accumulates the record against an opponent across seats and spellings", () => {
    const games = [buildResult({ Ana: 30, Ben: 20 }), buildResult({ BEN: 20, Ana: 30 })];

    expect([...findPlayer(games, "Ana").opponentsById.values()]).toEqual([
      { name: "Ben", gameCount: 2, winCount: 2, tieCount: 0 },
    ]);
  });

  it("omits fallback names from the opponents", () => {
    expect(findPlayer([buildResult({ Ana: 20, "Player 2": 30 })], "Ana").opponentsById.size).toBe(
      0,
    );
  });

  it("keeps a player's five most recent games", () => {
    const games = ["a", "b", "c", "d", "e", "f"].map((id) => buildFinishedSummary({ id }));

    const { recentGames } = findPlayer(games, "Ana");

    expect(recentGames.map(({ id }) => id)).toEqual(["a", "b", "c", "d", "e"]);
  });

  it("sorts the players by wins, then by games", () => {
    const games = [buildResult({ Ana: 1, Ben: 2, Cy: 3 }), buildResult({ Ben: 1, "Player 2": 2 })];

    expect(getPlayerStatistics(games).map(({ name }) => name)).toEqual(["Cy", "Ben", "Ana"]);
  });

  it.each(["A/B?", "..", "100%", "🦊", "ليلى"])(
    "gives %s an id that needs no URL encoding",
    (name) => {
      expect(findPlayer([buildResult({ [name]: 9, Ben: 0 })], name).id).toMatch(/^[\w-]+$/);
    },
  );
});
