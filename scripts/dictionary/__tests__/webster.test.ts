import { parseWebster } from "../sources/webster";
import { extractCrossReference, extractSentence } from "../sources/websterParagraph";

describe("parseWebster", () => {
  it("reads the part of speech and a wrapped definition", () => {
    const content = 'PALLOR\r\nPal"lor, n. Etym: [L.]\r\n\r\nDefn: Want of\r\ncolor. Taylor.\r\n';
    expect(parseWebster(content).get("pallor")).toEqual([
      { partOfSpeech: "noun", sentences: ["Want of color."] },
    ]);
  });

  it("gives an entry to each of its headwords", () => {
    const content =
      "ADZ; ADZE\nAdz, Adze, n.\n\nDefn: A cutting tool.\n\nAFT\nAft, adv.\n\nDefn: Near the stern.";
    expect([...parseWebster(content).keys()]).toEqual(["adz", "adze", "aft"]);
  });

  it("skips an obsolete sense", () => {
    const content =
      "CRIMP\nCrimp, n.\n\n1. A game at cards. [Obs.]\n\n2. (Com.)\n\nDefn: A coal broker.";
    expect(parseWebster(content).get("crimp")?.[0].sentences).toEqual(["A coal broker."]);
  });

  it("skips an entry whose header is marked obsolete", () => {
    expect(parseWebster("EW\nEw, n. [Obs.]\n\nDefn: A yew tree.").size).toBe(0);
  });
});

describe("extractSentence", () => {
  it.each([
    ["a subject label", "(Bot.) A birch tree.", "A birch tree."],
    ["an example", "Frizzly and curled; as, crimpy wool.", "Frizzly and curled."],
    ["a usage note", "Crimped hair; -- usually in pl.", "Crimped hair."],
    ["a scientific name", "A gibbon (Hylobates lar) of Asia.", "A gibbon of Asia."],
    ["a list of subsenses", "One who bolts; esp.: (a) A horse.", "One who bolts."],
  ])("removes %s", (_, paragraph, expected) => {
    expect(extractSentence(paragraph)).toBe(expected);
  });

  it("does not end the sentence at an abbreviation", () => {
    expect(extractSentence("A list, esp. of candidates.")).toBe(
      "A list, especially of candidates.",
    );
  });

  it.each([
    ["a cross-reference", "See Mantle."],
    ["a sense that continues the previous one", "Hence, any token of victory."],
    ["a sentence with an omitted symbol", "A mark shaped like a ."],
    ["dated wording", "A hut built by savages."],
  ])("rejects %s", (_, paragraph) => {
    expect(extractSentence(paragraph)).toBeUndefined();
  });
});

describe("extractCrossReference", () => {
  it.each(["See Grackle.", "(Zoöl.) Same as Grackle.", "A grackle."])("reads %s", (paragraph) => {
    expect(extractCrossReference(paragraph)).toBe("grackle");
  });

  it("returns undefined for a definition", () => {
    expect(extractCrossReference("A large blackbird.")).toBeUndefined();
  });
});
