import { createKeypadState, formatKeypadExpression, getKeypadValue, reduceKeypad } from "../keypad";

function pressKeys(keys, entryValue = null) {
  return keys.reduce(reduceKeypad, createKeypadState(entryValue));
}

describe("the keypad on an empty cell", () => {
  it.each([
    ["appends digits", [2, 4], 24],
    ["registers a repeated digit", [1, 1, 1], 111],
    ["treats 0 as a value", [0], 0],
    ["ignores leading zeros", [0, 0, 0, 0, 7], 7],
    ["takes a fourth digit", [1, 2, 0, 0], 1200],
    ["ignores a fifth digit", [1, 2, 0, 0, 5], 1200],
    ["takes the sign before the digits", ["sign", 1, 2], -12],
    ["takes the sign between the digits", [1, "sign", 2], -12],
    ["takes the sign after the digits", [1, 2, "sign"], -12],
    ["cancels the sign on a second press", [5, "sign", "sign"], 5],
    ["treats minus zero as 0", ["sign", 0], 0],
    ["deletes the last digit", [2, 4, "delete"], 2],
    ["keeps the sign when a digit is deleted", ["sign", 2, "delete", 3], -3],
    ["adds two terms", [2, 1, "plus", 8], 29],
    ["adds three terms", [2, 1, "plus", 8, "plus", 4], 33],
    ["ignores a leading plus", ["plus", 8], 8],
    ["ignores a trailing plus", [2, 1, "plus"], 21],
    ["ignores a repeated plus", [2, 1, "plus", "plus", 8], 29],
    ["applies the sign to the current term only", [2, 1, "plus", 8, "sign"], 13],
    ["returns a sum above the range", [9, 9, 9, "plus", 1], 1000],
    ["allows a term above the range", [1, 2, 0, 0, "plus", "sign", 3, 0, 0], 900],
    ["returns to the previous term when plus is deleted", [2, "plus", "delete", 1], 21],
    ["adds the bonus after a term", [2, 4, "bonus"], 74],
    ["adds the bonus after plus", [2, 4, "plus", "bonus"], 74],
    ["starts a new term after the bonus", ["bonus", 2, 4], 74],
    ["never negates the bonus", ["bonus", "sign", 5], 45],
    ["deletes the bonus as a whole", [2, 4, "bonus", "delete"], 24],
  ])("%s", (_, keys, points) => {
    expect(getKeypadValue(pressKeys(keys))).toEqual({ points, word: null });
  });

  it.each([[[]], [["sign"]], [["plus"]], [["delete"]], [[7, "delete"]], [["bonus", "delete"]]])(
    "has no value after the keys %j",
    (keys) => {
      expect(getKeypadValue(pressKeys(keys))).toBeNull();
    },
  );
});

describe("the keypad on a filled cell", () => {
  it.each([24, 0, -5])("opens with the value %d", (points) => {
    expect(getKeypadValue(pressKeys([], { points, word: null }))).toEqual({ points, word: null });
  });

  it.each([
    ["replaces the value on the first digit", 24, [1, 8], 18],
    ["replaces the sign on the first digit", -5, [7], 7],
    ["negates the value", 24, ["sign"], -24],
    ["takes the sign before the replacing digits", 24, ["sign", 5], -5],
    ["deletes the last digit of the value", 24, ["delete", 7], 27],
    ["adds a challenge bonus", 24, ["plus", 5], 29],
    ["subtracts a penalty", 24, ["plus", "sign", 1, 0], 14],
    ["adds to a negative value", -5, ["plus", 8], 3],
    ["adds the all-tiles bonus", 24, ["bonus"], 74],
  ])("%s", (_, points, keys, expected) => {
    expect(getKeypadValue(pressKeys(keys, { points, word: null })).points).toBe(expected);
  });

  it("has no value after every digit is deleted", () => {
    expect(getKeypadValue(pressKeys(["delete", "delete"], { points: 24, word: null }))).toBeNull();
  });
});

describe("the keypad on a cell with a word", () => {
  const entryValue = { points: 22, word: "quiz" };

  it.each([[[]], [["plus", 5]], [["bonus"]], [["plus", "delete"]], [["bonus", "delete"]]])(
    "keeps the word after the keys %j",
    (keys) => {
      expect(getKeypadValue(pressKeys(keys, entryValue)).word).toBe("quiz");
    },
  );

  it.each([[[1, 8]], [["delete"]], [["sign"]], [[9, "plus", 5]], [["plus", "delete", 5]]])(
    "removes the word after the keys %j",
    (keys) => {
      expect(getKeypadValue(pressKeys(keys, entryValue)).word).toBeNull();
    },
  );
});

describe("formatKeypadExpression", () => {
  it.each([
    [[2, 4], ""],
    [["sign"], "−"],
    [[2, 1, "plus"], "21 + … ="],
    [[2, 1, "plus", 8], "21 + 8 ="],
    [[2, 1, "plus", 8, "sign"], "21 − 8 ="],
    [["sign", 5, "bonus"], "−5 + 50 ="],
  ])("formats the keys %j as %j", (keys, expected) => {
    expect(formatKeypadExpression(pressKeys(keys))).toBe(expected);
  });
});
