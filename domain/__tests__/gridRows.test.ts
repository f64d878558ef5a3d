import { buildEntry, buildFinishedGame, buildGame } from "../../test/builders";
import { describeGridCell, getGridRows } from "../gridRows";

function findCells(rows, flagName) {
  return rows
    .flat()
    .filter((cell) => cell[flagName])
    .map(({ turn, seat }) => ({ turn, seat }));
}

describe("getGridRows", () => {
  it("has 50 rows", () => {
    expect(getGridRows(buildGame(), [])).toHaveLength(50);
  });

  it("keeps 0 distinct from an empty cell, each in its seat's column", () => {
    const game = buildGame({ names: ["Ana", "Ben", "Cy"], turns: [[0, null, 24]] });

    expect(getGridRows(game, [])[0].map((cell) => cell.points)).toEqual([0, null, 24]);
  });

  it("marks one cell as focused", () => {
    const rows = getGridRows(buildGame({ turns: [[24]] }), []);

    expect(findCells(rows, "isFocused")).toEqual([{ turn: 1, seat: 1 }]);
  });

  it("marks only the empty cells before the focus as skipped", () => {
    const rows = getGridRows(buildGame({ turns: [[0, null], [24]] }), []);

    expect(findCells(rows, "isSkipped")).toEqual([{ turn: 1, seat: 1 }]);
  });

  it("marks the given cells as unsaved", () => {
    const rows = getGridRows(buildGame({ turns: [[24, 18]] }), [{ turn: 1, seat: 1 }]);

    expect(findCells(rows, "isUnsaved")).toEqual([{ turn: 1, seat: 1 }]);
  });

  it.each(["isFocused", "isSkipped"])("sets %s on no cell of a finished game", (flagName) => {
    const rows = getGridRows(buildFinishedGame({ turns: [[null, 18]] }), []);

    expect(findCells(rows, flagName)).toEqual([]);
  });
});

describe("describeGridCell", () => {
  it.each([
    ["Ana, turn 1, empty", []],
    ["Ana, turn 1, 24 points", [buildEntry(1, 0, 24)]],
    ["Ana, turn 1, 0 points", [buildEntry(1, 0, 0)]],
    ["Ana, turn 1, 1 point", [buildEntry(1, 0, 1)]],
    ["Ana, turn 1, −5 points", [buildEntry(1, 0, -5)]],
    ["Ana, turn 1, 22 points, quiz", [buildEntry(1, 0, 22, "quiz")]],
  ])("returns %j", (expected, entries) => {
    const [[cell]] = getGridRows(buildGame({ entries }), []);

    expect(describeGridCell(cell)).toBe(expected);
  });

  it("says that a cell is unsaved", () => {
    const [[cell]] = getGridRows(buildGame({ turns: [[24]] }), [{ turn: 1, seat: 0 }]);

    expect(describeGridCell(cell)).toBe("Ana, turn 1, 24 points, unsaved");
  });
});
