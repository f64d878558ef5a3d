import { parseScowl } from "../sources/scowl";
import type { Supplement } from "../supplement";
import { buildWordList } from "../wordList";
import { buildSupplement } from "./builders";

function listWords(words: string[], abbreviations: string[], supplement?: Partial<Supplement>) {
  const scowl = parseScowl([
    { name: "english-words.35", content: words.join("\n") },
    { name: "english-abbreviations.35", content: abbreviations.join("\n") },
  ]);
  return [...buildWordList(scowl, buildSupplement(supplement)).keys()];
}

describe("buildWordList", () => {
  it("accepts an abbreviation only if its plural is a word", () => {
    expect(listWords(["apps"], ["app", "etc"])).toEqual(["app", "apps"]);
  });

  it("removes the plural of a consonant", () => {
    expect(listWords(["as", "bs"], [])).toEqual(["as"]);
  });

  it("sorts additions into the list", () => {
    expect(listWords(["cat"], [], { additions: new Set(["za", "ab"]) })).toEqual([
      "ab",
      "cat",
      "za",
    ]);
  });

  it("removes exclusions", () => {
    expect(listWords(["cat", "kcal"], [], { exclusions: new Set(["kcal"]) })).toEqual(["cat"]);
  });
});
