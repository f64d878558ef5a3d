import { getOutSeat, getRackAdjustments, isValidRackSet, parseRack } from "../racks";

describe("parseRack", () => {
  it.each([
    ["", ""],
    ["  ", ""],
    ["ae", "AE"],
    [" q, u ? ", "QU?"],
    ["é", "E"],
    ["ｑ？", "Q?"],
    ["a b c d e f ?", "ABCDEF?"],
    [" 12 ", "12"],
    ["007", "7"],
    ["0", "0"],
    ["999", "999"],
  ])("parses %j as %j", (text, rack) => {
    expect(parseRack(text)).toEqual({ rack, errorMessage: null });
  });

  it.each(["A1", "-5", "2.5", "1 2", "ß", "שם", "🦊"])("rejects the characters of %j", (text) => {
    expect(parseRack(text).errorMessage).toBe("Use A to Z with ? for a blank, or one number");
  });

  it("rejects eight tiles", () => {
    expect(parseRack("ABCDEFG?").errorMessage).toBe("A rack holds at most 7 tiles");
  });

  it("rejects a number above 999", () => {
    expect(parseRack("1000").errorMessage).toBe("Enter at most 999 points");
  });
});

describe("isValidRackSet", () => {
  it.each([
    [["", "", ""], true],
    [["", "Q", "AE"], true],
    [["Z", "Q", "AE"], true],
    [["", "", "AE"], false],
    [["", "", "", "?"], false],
  ])("classifies %j as %s", (racks, expected) => {
    expect(isValidRackSet(racks)).toBe(expected);
  });
});

describe("getOutSeat", () => {
  it("returns the seat of the only empty rack", () => {
    expect(getOutSeat(["Q", "", "AE"])).toBe(1);
  });

  it.each([[["", ""]], [["Q", "?"]], [["Q", "0"]]])("returns null for %j", (racks) => {
    expect(getOutSeat(racks)).toBeNull();
  });
});

describe("getRackAdjustments", () => {
  it("moves each rack's points to the seat that went out under home rules", () => {
    const ending = { finalRacks: ["", "Q", "AE", "?"], rackRule: "home" };

    expect(getRackAdjustments(ending)).toEqual([12, -10, -2, 0]);
  });

  it("gives twice the sum to the seat that went out under club rules", () => {
    const ending = { finalRacks: ["Q", "AE", "", "?"], rackRule: "club" };

    expect(getRackAdjustments(ending)).toEqual([0, 0, 24, 0]);
  });

  it("reads a numeric rack as its points", () => {
    const ending = { finalRacks: ["13", "", "Q"], rackRule: "home" };

    expect(getRackAdjustments(ending)).toEqual([-13, 23, -10]);
  });

  describe.each(["home", "club"])("under %s rules", (rackRule) => {
    it("subtracts each seat's own rack when nobody went out", () => {
      expect(getRackAdjustments({ finalRacks: ["Q", "AE"], rackRule })).toEqual([-10, -2]);
    });

    it("returns null when every rack is empty", () => {
      expect(getRackAdjustments({ finalRacks: ["", ""], rackRule })).toBeNull();
    });
  });
});
