import {
  getInitial,
  isFallbackName,
  joinNames,
  resolveGameNames,
  validateGameNames,
} from "../names";

const DUPLICATE_MESSAGE = "Each player needs a different name";

function resolvePlayerNames(playerNames) {
  return resolveGameNames({ title: "", playerNames }).playerNames;
}

function validatePlayerNames(playerNames) {
  return validateGameNames({ title: "", playerNames }).playerNames;
}

describe("resolveGameNames", () => {
  it.each([
    ["trims spaces", "  Ana ", "Ana"],
    ["trims no-break spaces", "\u00A0Ana\u00A0", "Ana"],
    ["collapses inner whitespace", "Mary \t\nAnn", "Mary Ann"],
    ["removes a trailing null character", "Ana\u0000", "Ana"],
    ["composes accents", "Zoe\u0308", "Zo\u00EB"],
    ["removes the direction marks around a pasted name", "\u202AAna\u202C", "Ana"],
    ["removes a right-to-left mark", "\u200Fדנה", "דנה"],
    ["removes an unpaired surrogate", "Ana\uD83D", "Ana"],
  ])("%s", (_, typedName, expected) => {
    expect(resolvePlayerNames([typedName])).toEqual([expected]);
  });

  it.each(["mcKAY", "O’Neil", "李明", "ليلى", "علی\u200Cرضا", "👩‍👩‍👧", "❤️", "<i>A&B</i>"])(
    "keeps %s as typed",
    (name) => {
      expect(resolvePlayerNames([name])).toEqual([name]);
    },
  );

  it("gives each blank seat its fallback name", () => {
    expect(resolvePlayerNames(["", "Ben", "  ", ""])).toEqual([
      "Player 1",
      "Ben",
      "Player 3",
      "Player 4",
    ]);
  });

  it.each([
    ["a zero-width space", "\u200B"],
    ["a right-to-left mark", "\u200F"],
  ])("treats %s as a blank name", (_, typedName) => {
    expect(resolvePlayerNames([typedName])).toEqual(["Player 1"]);
  });

  it("never truncates a long name", () => {
    expect(resolvePlayerNames(["a".repeat(21)])[0]).toHaveLength(21);
  });

  it.each([
    [" Sunday game ", "Sunday game"],
    ["   ", ""],
  ])("resolves the title %j to %j", (title, expected) => {
    expect(resolveGameNames({ title, playerNames: [] }).title).toBe(expected);
  });
});

describe("validateGameNames", () => {
  it.each([
    ["Ana", "Ben"],
    ["", ""],
    ["Rene", "René"],
    ["🦊", "🐻"],
    ["Player 2", "Player 1"],
  ])("accepts %j with %j", (firstName, secondName) => {
    expect(validatePlayerNames([firstName, secondName])).toEqual([null, null]);
  });

  it.each([
    ["case", "Ana", "ANA"],
    ["surrounding spaces", "Ana", " Ana "],
    ["Unicode composition", "Zo\u00EB", "Zoe\u0308"],
    ["the case of accented letters", "Émile", "émile"],
    ["the case of Greek letters", "ΝΙΚΟΣ", "νικος"],
    ["character width", "Ana", "Ａｎａ"],
    ["a direction mark", "דנה", "דנה\u200F"],
  ])("reports the later of two names that differ only in %s", (_, firstName, secondName) => {
    expect(validatePlayerNames([firstName, secondName])).toEqual([null, DUPLICATE_MESSAGE]);
  });

  it("reports a typed name that equals the fallback of a later seat", () => {
    expect(validatePlayerNames(["Player 2", ""])).toEqual([DUPLICATE_MESSAGE, null]);
  });

  it("reports a typed name that equals the fallback of an earlier seat", () => {
    expect(validatePlayerNames(["", "player 1"])).toEqual([null, DUPLICATE_MESSAGE]);
  });

  it.each([
    ["20 letters between spaces", ` ${"a".repeat(20)} `, null],
    ["20 emoji", "🦊".repeat(20), null],
    ["20 decomposed accented letters", "e\u0301".repeat(20), null],
    ["21 letters", "a".repeat(21), "Use at most 20 characters"],
    ["21 emoji", "🦊".repeat(21), "Use at most 20 characters"],
  ])("validates the length of a name of %s", (_, name, expected) => {
    expect(validatePlayerNames([name])).toEqual([expected]);
  });

  it.each([
    ["no characters", "", null],
    ["40 emoji", "🎲".repeat(40), null],
    ["41 letters", "a".repeat(41), "Use at most 40 characters"],
  ])("validates the length of a title of %s", (_, title, expected) => {
    expect(validateGameNames({ title, playerNames: [] }).title).toBe(expected);
  });
});

describe("isFallbackName", () => {
  it.each([
    ["Player 2", true],
    ["player 4", true],
    ["Player", false],
    ["Player 22", false],
    ["Best Player 1", false],
  ])("classifies %j as %s", (name, expected) => {
    expect(isFallbackName(name)).toBe(expected);
  });
});

describe("getInitial", () => {
  it.each([
    ["ana", "A"],
    ["émile", "É"],
    ["🦊 Fox", "🦊"],
    ["דנה", "ד"],
    ["Player 2", "2"],
  ])("abbreviates %s as %s", (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});

describe("joinNames", () => {
  it.each([
    [["Ana"], "Ana"],
    [["Ana", "Ben"], "Ana and Ben"],
    [["Ana", "Ben", "Cy", "Dee"], "Ana, Ben, Cy and Dee"],
  ])("joins %j as %j", (names, expected) => {
    expect(joinNames(names)).toBe(expected);
  });
});
