import { buildEntry, buildGame, repeatTurn } from "../../test/builders";
import {
  clearEntry,
  getChangedCells,
  getEntry,
  getFocusedCell,
  isLastTurnFilled,
  setEntry,
} from "../entries";

describe("setEntry", () => {
  it("stores 0 as an entry", () => {
    const game = setEntry(buildGame(), buildEntry(1, 0, 0));

    expect(getEntry(game, { turn: 1, seat: 0 })).toMatchObject({ points: 0 });
  });

  it("replaces the entry of a filled cell", () => {
    const game = setEntry(buildGame({ turns: [[24]] }), buildEntry(1, 0, 18));

    expect(game.entries).toMatchObject([{ turn: 1, seat: 0, points: 18 }]);
  });

  it("keeps the entries in play order when an earlier cell is filled", () => {
    const game = setEntry(buildGame({ turns: [[1, null], [3]] }), buildEntry(1, 1, 2));

    expect(game.entries.map((entry) => entry.points)).toEqual([1, 2, 3]);
  });

  it.each([
    ["turn 0", buildEntry(0, 0, 24)],
    ["turn 51", buildEntry(51, 0, 24)],
    ["a fractional turn", buildEntry(1.5, 0, 24)],
    ["a negative seat", buildEntry(1, -1, 24)],
    ["a seat without a player", buildEntry(1, 2, 24)],
    ["1000 points", buildEntry(1, 0, 1000)],
    ["fractional points", buildEntry(1, 0, 2.5)],
  ])("throws a RangeError for %s", (_, entry) => {
    expect(() => setEntry(buildGame(), entry)).toThrow(RangeError);
  });
});

describe("the focus after setEntry", () => {
  it("moves to the next seat", () => {
    const game = setEntry(buildGame(), buildEntry(1, 0, 24));

    expect(getFocusedCell(game)).toEqual({ turn: 1, seat: 1 });
  });

  it("moves to the next turn after the last seat", () => {
    const game = buildGame({ names: ["Ana", "Ben", "Cy"], turns: [[24, 18]] });

    expect(getFocusedCell(setEntry(game, buildEntry(1, 2, 9)))).toEqual({ turn: 2, seat: 0 });
  });

  it("skips filled cells", () => {
    const game = buildGame({ turns: [[null, 18], [30]] });

    expect(getFocusedCell(setEntry(game, buildEntry(1, 0, 24)))).toEqual({ turn: 2, seat: 1 });
  });

  it("does not return to an empty cell before the filled one", () => {
    const game = setEntry(buildGame(), buildEntry(3, 0, 24));

    expect(getFocusedCell(game)).toEqual({ turn: 3, seat: 1 });
  });

  it("stays at turn 9 when turn 3 is corrected", () => {
    const game = buildGame({ turns: repeatTurn(8, [10, 10]) });

    expect(getFocusedCell(setEntry(game, buildEntry(3, 1, 12)))).toEqual({ turn: 9, seat: 0 });
  });

  it("stays on the last cell of turn 50", () => {
    const game = buildGame({ turns: [...repeatTurn(49, [10, 10]), [10]] });

    expect(getFocusedCell(setEntry(game, buildEntry(50, 1, 10)))).toEqual({ turn: 50, seat: 1 });
  });

  it("is on the filled cell when no empty cell follows it", () => {
    const game = buildGame({ turns: [[10, null], ...repeatTurn(49, [10, 10])] });

    expect(getFocusedCell(setEntry(game, buildEntry(1, 1, 10)))).toEqual({ turn: 1, seat: 1 });
  });
});

describe("clearEntry", () => {
  it("deletes only the entry of the cell", () => {
    const game = clearEntry(buildGame({ turns: [[24, 18]] }), { turn: 1, seat: 0 });

    expect(game.entries).toMatchObject([{ turn: 1, seat: 1, points: 18 }]);
  });

  it("moves the focus to the cleared cell", () => {
    const game = clearEntry(buildGame({ turns: repeatTurn(8, [10, 10]) }), { turn: 3, seat: 1 });

    expect(getFocusedCell(game)).toEqual({ turn: 3, seat: 1 });
  });
});

describe("isLastTurnFilled", () => {
  it.each([
    [true, "every turn is filled", repeatTurn(50, [10, 0])],
    [true, "only turn 50 is filled", [...repeatTurn(49, []), [10, 10]]],
    [false, "turn 50 lacks one seat", [...repeatTurn(49, [10, 10]), [null, 10]]],
    [false, "49 turns are filled", repeatTurn(49, [10, 10])],
  ])("returns %s when %s", (expected, _, turns) => {
    expect(isLastTurnFilled(buildGame({ turns }))).toBe(expected);
  });
});

describe("getChangedCells", () => {
  const savedGame = buildGame({ turns: [[24]] });

  it.each([
    ["changed points", setEntry(savedGame, buildEntry(1, 0, 18))],
    ["a changed word", setEntry(savedGame, buildEntry(1, 0, 24, "quiz"))],
    ["a deleted entry", clearEntry(savedGame, { turn: 1, seat: 0 })],
  ])("returns a cell with %s", (_, game) => {
    expect(getChangedCells(game, savedGame)).toEqual([{ turn: 1, seat: 0 }]);
  });

  it("returns a cell that changed from empty to 0", () => {
    const game = setEntry(savedGame, buildEntry(1, 1, 0));

    expect(getChangedCells(game, savedGame)).toEqual([{ turn: 1, seat: 1 }]);
  });

  it("omits a cell that was entered again with its saved value", () => {
    const game = setEntry(savedGame, { ...buildEntry(1, 0, 24), id: "other-id" });

    expect(getChangedCells(game, savedGame)).toEqual([]);
  });
});
