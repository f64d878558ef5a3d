import { SUPPLEMENT_DIRECTORY } from "../paths";
import {
  parseCorrectionFile,
  parseDefinitionFiles,
  parseWordFiles,
  readSupplement,
} from "../supplement";

describe("parseWordFiles", () => {
  it("merges the words of every file", () => {
    const words = parseWordFiles([
      { name: "a.txt", content: "ok\nza\n" },
      { name: "b.txt", content: "ew\n" },
    ]);
    expect([...words]).toEqual(["ok", "za", "ew"]);
  });

  it.each([
    ["a capital", "ok\nZa\n", 'a.txt:2: word must be 2 to 15 lowercase letters, received "Za"'],
    ["a blank line", "ok\n\nza\n", 'a.txt:2: word must be 2 to 15 lowercase letters, received ""'],
    ["a second field", "ok\tnoun\n", "a.txt:1: expected 1 field, received 2"],
    ["an unsorted line", "za\nok\n", 'a.txt:2: "ok" must be sorted before "za"'],
    ["a duplicate", "ok\nok\n", 'a.txt:2: "ok" duplicates a.txt:1'],
  ])("reports the location of %s", (_, content, expected) => {
    expect(() => parseWordFiles([{ name: "a.txt", content }])).toThrow(expected);
  });
});

describe("parseDefinitionFiles", () => {
  it("keeps the senses of a word in file order", () => {
    const content = "ax\tverb\tTo chop.\nax\tnoun\tA tool.\n";
    expect(parseDefinitionFiles([{ name: "a.tsv", content }]).get("ax")).toEqual([
      { partOfSpeech: "verb", sentence: "To chop." },
      { partOfSpeech: "noun", sentence: "A tool." },
    ]);
  });

  it.each([
    ["a missing field", "ax\tA tool.", "a.tsv:1: expected 3 fields, received 2"],
    ["an unknown part of speech", "ax\tn\tA tool.", "a.tsv:1: part of speech must be one of"],
    ["a missing period", "ax\tnoun\tA tool", "a.tsv:1: text must be a capitalized sentence"],
    ["a duplicate", "ax\tnoun\tA tool.\nax\tnoun\tA tool.", 'a.tsv:2: "ax" duplicates a.tsv:1'],
    [
      "a fourth sense",
      "ax\tnoun\tA.\nax\tnoun\tB.\nax\tnoun\tC.\nax\tnoun\tD.",
      'a.tsv:4: "ax" has more than 3 senses',
    ],
  ])("reports the location of %s", (_, content, expected) => {
    expect(() => parseDefinitionFiles([{ name: "a.tsv", content }])).toThrow(expected);
  });

  it("rejects a word that two files define", () => {
    const files = [
      { name: "a.tsv", content: "ax\tnoun\tA tool." },
      { name: "b.tsv", content: "ax\tverb\tTo chop." },
    ];
    expect(() => parseDefinitionFiles(files)).toThrow('b.tsv:1: "ax" duplicates a.tsv:1');
  });
});

describe("parseCorrectionFile", () => {
  it("maps each phrase to its replacement", () => {
    const corrections = parseCorrectionFile({ name: "a.tsv", content: "an bill\ta bill\n" });
    expect([...corrections]).toEqual([["an bill", "a bill"]]);
  });

  it.each([
    ["a missing replacement", "by by", "a.tsv:1: expected 2 fields, received 1"],
    ["an unsorted line", "to to\tto\nby by\tby", 'a.tsv:2: "by by" must be sorted before "to to"'],
    ["a duplicate", "by by\tby\nby by\tby", 'a.tsv:2: "by by" duplicates an earlier line'],
  ])("reports the location of %s", (_, content, expected) => {
    expect(() => parseCorrectionFile({ name: "a.tsv", content })).toThrow(expected);
  });
});

describe("readSupplement", () => {
  it("reads the committed supplement", () => {
    expect(readSupplement(SUPPLEMENT_DIRECTORY).additions).toContain("ok");
  });
});
