import { deriveSense } from "../derivations";

const STEM_PARTS_OF_SPEECH: Record<string, string> = {
  groovy: "adjective",
  adept: "adjective",
  round: "adjective",
  ave: "verb",
  hire: "verb",
  oven: "noun",
};

function deriveMeaning(word: string, otherWords: string[] = []) {
  return deriveSense(
    word,
    (text) => otherWords.includes(text),
    (stem, { partOfSpeech }) => STEM_PARTS_OF_SPEECH[stem] === partOfSpeech,
  )?.meaning;
}

describe("deriveSense", () => {
  it.each([
    ["grooviness", "the state of being groovy"],
    ["adeptly", "in an adept way"],
    ["unadept", "not adept"],
    ["unhired", "not hired"],
    ["ovenlike", "resembling an oven"],
  ])("defines %s as %s", (word, expected) => {
    expect(deriveMeaning(word)).toBe(expected);
  });

  it("applies a verb prefix to a word that has verb forms", () => {
    expect(deriveMeaning("rehire", ["rehires", "rehiring"])).toBe("to hire again");
  });

  it("applies no adjective prefix to a word that has verb forms", () => {
    expect(deriveMeaning("unround", ["unrounds", "unrounding"])).toBeUndefined();
  });

  it("rejects a stem of three letters", () => {
    expect(deriveMeaning("reave", ["reaves", "reaving"])).toBeUndefined();
  });
});
