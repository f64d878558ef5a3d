import { isSimilarSpelling, listUsSpellings } from "../spellingVariants";

describe("listUsSpellings", () => {
  it.each([
    ["centre", "center"],
    ["anaemia", "anemia"],
    ["traveller", "traveler"],
    ["colourise", "colorize"],
  ])("respells %s as %s", (word, expected) => {
    expect(listUsSpellings(word)).toContain(expected);
  });

  it("returns nothing when no rule applies", () => {
    expect(listUsSpellings("cat")).toEqual([]);
  });
});

describe("isSimilarSpelling", () => {
  it.each([
    ["fantom", "phantom", true],
    ["grakle", "grackle", true],
    ["pall", "mantle", false],
    ["ait", "oat", false],
  ])("compares %s with %s as %s", (word, otherWord, expected) => {
    expect(isSimilarSpelling(word, otherWord)).toBe(expected);
  });
});
