import { buildFinishedGame, buildGame, repeatTurn, TIMESTAMP } from "../../test/builders";
import { reopenGame } from "../game";
import { getScoreTable } from "../scoreTable";

describe("getScoreTable", () => {
  it("uses the default title for an untitled game", () => {
    expect(getScoreTable(buildGame()).title).toBe("Word game");
  });

  it("is dated by createdAt", () => {
    const game = buildFinishedGame({ updatedAt: "2027-02-20T12:00:00.000Z" });

    expect(getScoreTable(game).date).toBe("3 January 2027");
  });

  it("lists the players in seat order", () => {
    expect(getScoreTable(buildGame({ turns: [[9, 24]] })).headerRow.cells).toEqual(["Ana", "Ben"]);
  });

  it("has a row for each turn up to the last entry, with empty cells distinct from 0", () => {
    expect(getScoreTable(buildGame({ turns: [[0, null], [], [24, -5]] })).bodyRows).toEqual([
      { label: "1", cells: ["0", ""] },
      { label: "2", cells: ["", ""] },
      { label: "3", cells: ["24", "−5"] },
    ]);
  });

  it("lists the remaining turns of a game in progress", () => {
    expect(getScoreTable(buildGame({ turns: repeatTurn(48, [9, 9]) })).remainingRows).toEqual([
      { label: "49", cells: ["", ""] },
      { label: "50", cells: ["", ""] },
    ]);
  });

  it("lists no remaining turns for a finished game", () => {
    expect(getScoreTable(buildFinishedGame({ turns: [[9, 9]] })).remainingRows).toEqual([]);
  });

  it("adds the leftover tiles as a row after the 50 turns", () => {
    const game = buildFinishedGame({ turns: repeatTurn(50, [9, 9]), racks: ["", "AE"] });

    expect(getScoreTable(game).bodyRows.slice(50)).toEqual([
      { label: "Tiles left", cells: ["+2", "−2"] },
    ]);
  });

  it.each([
    ["a game finished with empty racks", buildFinishedGame()],
    ["a reopened game", reopenGame(buildFinishedGame({ racks: ["", "AE"] }), TIMESTAMP)],
  ])("has no row of leftover tiles for %s", (_, game) => {
    expect(getScoreTable(game).bodyRows).toEqual([]);
  });

  it("includes the leftover tiles in the totals and the outcome", () => {
    const game = buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"], rackRule: "club" });

    expect(getScoreTable(game)).toMatchObject({
      totalRow: { label: "Total", cells: ["408", "406"] },
      outcome: "Ana won by 2",
    });
  });
});
