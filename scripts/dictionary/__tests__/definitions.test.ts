import { defineWords } from "../definitions";
import type { PartOfSpeech } from "../sense";
import { parseScowl } from "../sources/scowl";
import type { WebsterEntry } from "../sources/webster";
import type { WordNetSense } from "../sources/wordNet";
import { parseDefinitionFiles } from "../supplement";
import { buildSupplement } from "./builders";

type Fixture = {
  /** Space-separated words at level 35, at level 80, and in British spelling. */
  words: string;
  rareWords?: string;
  britishWords?: string;
  wordNet?: Record<string, WordNetSense[]>;
  webster?: Record<string, WebsterEntry[]>;
  supplement?: string;
};

function buildWordNetSense(partOfSpeech: PartOfSpeech, meaning: string, frequency = 0) {
  return { partOfSpeech, meaning, frequency };
}

function defineWord(
  word: string,
  {
    words,
    rareWords = "",
    britishWords = "",
    wordNet = {},
    webster = {},
    supplement = "",
  }: Fixture,
) {
  const scowl = parseScowl([
    { name: "english-words.35", content: words.replaceAll(" ", "\n") },
    { name: "english-words.80", content: rareWords.replaceAll(" ", "\n") },
    { name: "british-words.35", content: britishWords.replaceAll(" ", "\n") },
  ]);
  const sources = {
    scowl,
    wordNet: new Map(Object.entries(wordNet)),
    webster: new Map(Object.entries(webster)),
    irregularForms: { noun: new Map(), verb: new Map(), adjective: new Map() },
  };
  const definitions = parseDefinitionFiles([{ name: "test.tsv", content: supplement }]);
  return defineWords(scowl.wordLevels, sources, buildSupplement({ definitions }))
    .get(word)
    ?.map(({ link, meaning }) =>
      link ? `${link.relation} of ${link.baseWord}: ${meaning}` : meaning,
    );
}

describe("source precedence", () => {
  it("replaces WordNet's senses with the supplement's", () => {
    const wordNet = { at: [buildWordNetSense("noun", "a coin")] };
    const supplement = "at\tpreposition\tIn the place of.";
    expect(defineWord("at", { words: "at", wordNet, supplement })).toEqual(["in the place of"]);
  });

  it("prefers WordNet to Webster", () => {
    expect(
      defineWord("car", {
        words: "car cart",
        wordNet: { car: [buildWordNetSense("noun", "a motor vehicle")] },
        webster: { car: [{ partOfSpeech: "noun", sentences: ["A cart."] }] },
      }),
    ).toEqual(["a motor vehicle"]);
  });

  it("takes Webster's first sentence that has no typing error", () => {
    expect(
      defineWord("birk", {
        words: "birk birch",
        webster: { birk: [{ partOfSpeech: "noun", sentences: ["A bireh.", "A birch."] }] },
      }),
    ).toEqual(["a birch"]);
  });

  it("adds Webster's preposition to a WordNet adverb", () => {
    expect(
      defineWord("aboard", {
        words: "aboard on board of",
        wordNet: { aboard: [buildWordNetSense("adverb", "on a ship")] },
        webster: { aboard: [{ partOfSpeech: "preposition", sentences: ["On board of."] }] },
      }),
    ).toEqual(["on a ship", "on board of"]);
  });

  it("keeps a sense of each part of speech among the three", () => {
    const nouns = ["an animal", "a food", "a sign"].map((text) => buildWordNetSense("noun", text));
    const wordNet = { fish: [...nouns, buildWordNetSense("verb", "to angle")] };
    expect(defineWord("fish", { words: "fish", wordNet })).toEqual([
      "an animal",
      "a food",
      "to angle",
    ]);
  });

  it("gives no sense to a word that no source defines", () => {
    expect(defineWord("ygo", { words: "ygo" })).toEqual([]);
  });
});

describe("inflections", () => {
  it("links a regular inflection to a supplement word", () => {
    expect(defineWord("zas", { words: "za zas", supplement: "za\tnoun\tPizza." })).toEqual([
      "Plural of za: pizza",
    ]);
  });

  it("appends the base word's meaning to a supplement link", () => {
    const supplement = "ee\tnoun\tAn eye.\neen\tnoun\tPlural of ee.";
    expect(defineWord("een", { words: "ee een", supplement })).toEqual(["Plural of ee: an eye"]);
  });

  it("does not read a word as the plural of an adjective", () => {
    const wordNet = {
      new: [buildWordNetSense("adjective", "recent")],
      news: [buildWordNetSense("noun", "reports")],
    };
    expect(defineWord("news", { words: "new news", wordNet })).toEqual(["reports"]);
  });

  it("does not read a defined word as the plural of a rarer word", () => {
    const wordNet = {
      specie: [buildWordNetSense("noun", "coins")],
      species: [buildWordNetSense("noun", "a kind")],
    };
    expect(defineWord("species", { words: "species", rareWords: "specie", wordNet })).toEqual([
      "a kind",
    ]);
  });

  it("does not inflect the modal sense of a verb", () => {
    const supplement = "can\tverb\tUsed to express ability.\ncan\tverb\tTo preserve.";
    expect(defineWord("canned", { words: "can canned", supplement })).toEqual([
      "Past tense of can: to preserve",
    ]);
  });

  it("chooses the more frequent of two base words", () => {
    const wordNet = {
      sing: [buildWordNetSense("verb", "to make music", 80)],
      singe: [buildWordNetSense("verb", "to scorch", 1)],
    };
    expect(defineWord("singing", { words: "sing singe singing", wordNet })).toEqual([
      "Present participle of sing: to make music",
    ]);
  });

  it("puts a word's own sense first when it is more frequent than the base word", () => {
    const wordNet = {
      stair: [buildWordNetSense("noun", "a step", 2)],
      stairs: [buildWordNetSense("noun", "a staircase", 20)],
    };
    expect(defineWord("stairs", { words: "stair stairs", wordNet })).toEqual([
      "a staircase",
      "Plural of stair: a step",
    ]);
  });
});

describe("variants", () => {
  const wordNet = { colorize: [buildWordNetSense("verb", "to tint")] };

  it("gives a British spelling the meaning of the US spelling", () => {
    expect(
      defineWord("colourise", { words: "colorize", britishWords: "colourise", wordNet }),
    ).toEqual(["Variant of colorize: to tint"]);
  });

  it("gives a British spelling in WordNet the supplement's meaning of the US spelling", () => {
    const senses = [buildWordNetSense("noun", "an atmosphere")];
    expect(
      defineWord("flavour", {
        words: "flavor",
        britishWords: "flavour",
        wordNet: { flavor: senses, flavour: senses },
        supplement: "flavor\tnoun\tA taste.",
      }),
    ).toEqual(["Variant of flavor: a taste"]);
  });

  it("links a British inflection to the British base word", () => {
    expect(
      defineWord("colourised", {
        words: "colorize",
        britishWords: "colourise colourised",
        wordNet,
      }),
    ).toEqual(["Past tense of colourise: to tint"]);
  });

  it("follows Webster's cross-reference to a similar spelling", () => {
    expect(
      defineWord("fantom", {
        words: "fantom phantom",
        wordNet: { phantom: [buildWordNetSense("noun", "a ghost")] },
        webster: { fantom: [{ partOfSpeech: "noun", sentences: [], crossReference: "phantom" }] },
      }),
    ).toEqual(["Variant of phantom: a ghost"]);
  });

  it("gives no sense to words that only refer to each other", () => {
    expect(
      defineWord("alma", {
        words: "alma alme",
        webster: {
          alma: [{ partOfSpeech: "noun", sentences: [], crossReference: "alme" }],
          alme: [{ partOfSpeech: "noun", sentences: [], crossReference: "alma" }],
        },
      }),
    ).toEqual([]);
  });
});
