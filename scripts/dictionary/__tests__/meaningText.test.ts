import { convertSentenceToMeaning, dropTrailingClauses } from "../meaningText";

const LONG_CLAUSE = "very ".repeat(25) + "long";

describe("dropTrailingClauses", () => {
  it("drops a clause that exceeds the length limit", () => {
    expect(dropTrailingClauses(`first; second; ${LONG_CLAUSE}`)).toBe("first; second");
  });

  it("never shortens the first clause", () => {
    expect(dropTrailingClauses(`${LONG_CLAUSE}; second`)).toBe(LONG_CLAUSE);
  });

  it("does not split inside parentheses", () => {
    expect(dropTrailingClauses(`first (a; ${LONG_CLAUSE})`)).toBe(`first (a; ${LONG_CLAUSE})`);
  });
});

describe("convertSentenceToMeaning", () => {
  it.each([
    ["A small bird.", "a small bird"],
    ["French bread.", "French bread"],
    ["North American elk.", "North American elk"],
    ["DNA that repeats.", "DNA that repeats"],
  ])("converts %s to %s", (sentence, expected) => {
    expect(convertSentenceToMeaning(sentence, new Set(["French"]))).toBe(expected);
  });
});
