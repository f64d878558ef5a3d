import { findInflections } from "../inflections";

const IRREGULAR_FORMS = {
  noun: new Map([["geese", "goose"]]),
  verb: new Map([
    ["sang", "sing"],
    ["sung", "sing"],
    ["sold", "sell"],
    ["seed", "seed"],
  ]),
  adjective: new Map([["best", "good"]]),
};

function describeInflections(word: string, otherWords: string[]) {
  return findInflections(word, IRREGULAR_FORMS, (text) => otherWords.includes(text)).map(
    ({ relation, baseWord }) => `${relation} of ${baseWord}`,
  );
}

describe("findInflections", () => {
  it.each([
    ["geese", "Plural of goose", ["goose"]],
    ["larvae", "Plural of larva", ["larva"]],
    ["cats", "Plural of cat", ["cat"]],
    ["sang", "Past tense of sing", ["sing"]],
    ["sung", "Past participle of sing", ["sing"]],
    ["resold", "Past tense of resell", ["resell"]],
    ["taller", "Comparative of tall", ["tall", "tallest"]],
    ["best", "Superlative of good", ["good"]],
  ])("reads %s as %s", (word, expected, otherWords) => {
    expect(describeInflections(word, otherWords)).toEqual([expected]);
  });

  it("adds the verb reading of -s when the base word has a participle", () => {
    expect(describeInflections("walks", ["walk", "walking"])).toEqual([
      "Plural of walk",
      "Third-person singular of walk",
    ]);
  });

  it("rejects a comparative without a superlative", () => {
    expect(describeInflections("owner", ["own"])).toEqual([]);
  });

  it("rejects a word that WordNet maps to itself", () => {
    expect(describeInflections("seed", ["see"])).toEqual([]);
  });
});
