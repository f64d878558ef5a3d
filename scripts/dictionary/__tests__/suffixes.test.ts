import { removeSuffix } from "../suffixes";

describe("removeSuffix", () => {
  it.each([
    ["cats", "s", "cat"],
    ["boxes", "s", "box"],
    ["ponies", "s", "pony"],
    ["quizzes", "s", "quiz"],
    ["hoped", "ed", "hope"],
    ["hopped", "ed", "hop"],
    ["travelled", "ed", "travel"],
    ["panicking", "ing", "panic"],
    ["dying", "ing", "die"],
    ["happiest", "est", "happy"],
  ] as const)("reduces %s without -%s to %s", (word, suffix, expected) => {
    expect(removeSuffix(word, suffix)).toContain(expected);
  });

  it.each([
    ["hoped", "ed", "hop"],
    ["boss", "s", "bos"],
    ["cares", "s", "car"],
  ] as const)("does not reduce %s without -%s to %s", (word, suffix, stem) => {
    expect(removeSuffix(word, suffix)).not.toContain(stem);
  });
});
