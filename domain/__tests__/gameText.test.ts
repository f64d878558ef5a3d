import { buildFinishedSummary, buildGame, buildSummary, repeatTurn } from "../../test/builders";
import {
  describeActivePlayer,
  describeOutcome,
  describeStanding,
  describeTotal,
  describeTurnCount,
  describeWinners,
  getDisplayTitle,
} from "../gameText";
import { getStandings } from "../standings";

const names = ["Ana", "Ben", "Cy"];

describe("getDisplayTitle", () => {
  it.each([
    ["Sunday game", "Sunday game"],
    ["", "Word game"],
  ])("shows %j as %j", (title, expected) => {
    expect(getDisplayTitle({ title })).toBe(expected);
  });
});

describe("describeOutcome", () => {
  it.each([
    ["No scores yet", buildSummary()],
    ["Ana leads by 49", buildSummary({ turns: [[73, 24]] })],
    ["Ana and Cy lead", buildSummary({ names, turns: [[24, 9, 24]] })],
    ["Ben won by 17", buildFinishedSummary({ turns: [[7, 24]] })],
    ["Ben and Cy tied", buildFinishedSummary({ names, turns: [[9, 24, 24]] })],
  ])("returns %j", (expected, summary) => {
    expect(describeOutcome(summary)).toBe(expected);
  });
});

describe("describeWinners", () => {
  it("measures the margin from the second highest total", () => {
    const summary = buildFinishedSummary({ names, turns: [[331, 200, 300]] });

    expect(describeWinners(summary)).toBe("Ana wins by 31");
  });

  it.each([
    [[300, 300, 200], "Ana and Ben tie"],
    [[300, 300, 300], "Ana, Ben and Cy tie"],
  ])("names every tied player for %j", (totals, expected) => {
    expect(describeWinners(buildFinishedSummary({ names, turns: [totals] }))).toBe(expected);
  });

  it("names the winner after leftover tiles", () => {
    const summary = buildFinishedSummary({ turns: [[404, 406]], racks: ["", "AE"] });

    expect(describeWinners(summary)).toBe("Ana wins by 2");
  });
});

describe("describeTurnCount", () => {
  it.each([
    ["Turn 7", buildSummary({ turns: repeatTurn(6, [9, 9]) })],
    ["1 turn", buildFinishedSummary({ turns: [[9, 9]] })],
    ["14 turns", buildFinishedSummary({ turns: repeatTurn(14, [9, 9]) })],
  ])("returns %j", (expected, summary) => {
    expect(describeTurnCount(summary)).toBe(expected);
  });
});

describe("describeActivePlayer", () => {
  it("names the player of the focused cell", () => {
    expect(describeActivePlayer(buildGame({ turns: [[24]] }), false)).toBe("Ben to play");
  });

  it("says whose time is up", () => {
    expect(describeActivePlayer(buildGame({ turns: [[24]] }), true)).toBe("Time’s up for Ben");
  });

  it("names nobody once turn 50 is filled", () => {
    const game = buildGame({ turns: repeatTurn(50, [9, 9]) });

    expect(describeActivePlayer(game, false)).toBe("All 50 turns played");
  });
});

describe("describeTotal", () => {
  it("returns the accessible name of each total", () => {
    const standings = getStandings(buildSummary({ turns: [[24, -5]] }));

    expect(standings.map(describeTotal)).toEqual(["Ana, total 24", "Ben, total −5"]);
  });
});

describe("describeStanding", () => {
  it.each([
    ["", buildSummary()],
    ["Leads", buildSummary({ turns: [[24, 18]] })],
    ["49 behind", buildSummary({ turns: [[24, 73]] })],
    ["Tied", buildSummary({ turns: [[24, 24]] })],
    ["Winner", buildFinishedSummary({ turns: [[24, 18]] })],
  ])("returns %j for the first seat", (expected, summary) => {
    expect(describeStanding(summary, 0)).toBe(expected);
  });
});
