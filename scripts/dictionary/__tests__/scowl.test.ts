import { parseScowl } from "../sources/scowl";

describe("parseScowl", () => {
  it("removes accents", () => {
    const scowl = parseScowl([{ name: "english-words.35", content: "café\n" }]);
    expect([...scowl.wordLevels]).toEqual([["cafe", 35]]);
  });

  it.each(["London", "cat's", "a", "incomprehensibly"])("skips %s", (line) => {
    expect(parseScowl([{ name: "english-words.35", content: line }]).wordLevels.size).toBe(0);
  });

  it("skips a file above level 80", () => {
    expect(parseScowl([{ name: "english-words.95", content: "london" }]).wordLevels.size).toBe(0);
  });

  it("keeps the lowest level of a word in several files", () => {
    const scowl = parseScowl([
      { name: "british-words.10", content: "colour" },
      { name: "variant_2-words.60", content: "colour" },
    ]);
    expect(scowl.wordLevels.get("colour")).toBe(10);
  });

  it("marks only the US spelling as standard", () => {
    const scowl = parseScowl([
      { name: "american-words.10", content: "color" },
      { name: "british-words.10", content: "colour" },
    ]);
    expect([...scowl.standardSpellings]).toEqual(["color"]);
  });
});
