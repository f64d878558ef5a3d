import { parseWordNet } from "../sources/wordNet";
import { cleanGloss } from "../sources/wordNetGloss";

/** Parses noun synsets, each given without its offset, as the senses of `word` in that order. */
function parseMeanings(word: string, synsets: string[]) {
  const senses = parseWordNet({
    noun: synsets.map((synset, index) => `0000000${index} ${synset}`).join("\n"),
    senseIndex: synsets
      .map((_, index) => `${word}%1:05:00:: 0000000${index} ${index + 1} 0`)
      .join("\n"),
    verb: "",
    adjective: "",
    adverb: "",
  }).get(word);
  return senses?.map((sense) => sense.meaning);
}

describe("parseWordNet", () => {
  it.each([
    ["a capitalized lemma", "or", "15 n 02 Oregon 0 OR 0 000 | a state"],
    ["an instance", "sun", "17 n 01 sun 0 001 @i 09467004 n 0000 | the star"],
    ["a unit symbol", "mi", "23 n 02 mile 0 mi 0 000 | a unit of length"],
    ["a sense in a slur domain", "spade", "18 n 01 spade 0 001 ;u 06731706 n 0000 | a person"],
    ["a gloss that defines a slur", "frog", "18 n 01 frog 0 000 | a person of French descent"],
  ])("drops %s", (_, word, synset) => {
    expect(parseMeanings(word, [synset])).toBeUndefined();
  });

  it("ranks an animal before its fur", () => {
    expect(
      parseMeanings("raccoon", [
        "27 n 01 raccoon 0 000 | the fur of a raccoon",
        "05 n 01 raccoon 0 000 | a mammal",
      ]),
    ).toEqual(["a mammal", "the fur of a raccoon"]);
  });

  it("drops the obscene sense of a word that has another", () => {
    expect(
      parseMeanings("bull", [
        "10 n 01 bull 0 001 ;u 07139048 n 0000 | nonsense",
        "05 n 01 bull 0 000 | male cattle",
      ]),
    ).toEqual(["male cattle"]);
  });

  it("keeps an obscene sense that is the only one", () => {
    expect(parseMeanings("crap", ["10 n 01 crap 0 001 ;u 07139048 n 0000 | nonsense"])).toEqual([
      "nonsense",
    ]);
  });

  it("completes a fragment with its hypernym", () => {
    expect(
      parseMeanings("asp", [
        "05 n 01 asp 0 001 @ 00000001 n 0000 | of southern Europe",
        "05 n 01 viper 0 000 | a snake",
      ]),
    ).toEqual(["a kind of viper of southern Europe"]);
  });
});

describe("cleanGloss", () => {
  it.each([
    ["removes examples", 'a small drink; "he took a sip"; "a sip of tea"  ', "a small drink"],
    ["converts quotation marks", "short for `pudding'", "short for “pudding”"],
    ["moves a leading label to the end", "(golf) a hole in one", "a hole in one (golf)"],
    ["spells out an exponent", "10^9 bytes", "10 to the power 9 bytes"],
    ["removes a dangling lead-in", 'a summary list; as in e.g. "a news roundup"', "a summary list"],
    ["rejects unbalanced parentheses", "a tool (for cutting", undefined],
  ])("%s", (_, gloss, expected) => {
    expect(cleanGloss(gloss, "noun")).toBe(expected);
  });

  it("writes a verb as an infinitive", () => {
    expect(cleanGloss("drink in sips", "verb")).toBe("to drink in sips");
  });
});
