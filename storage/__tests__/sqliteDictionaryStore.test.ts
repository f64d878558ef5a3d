import { BUNDLED_DICTIONARY_PATH, openBundledDictionaryStore } from "../../test/dictionary";
import { openNodeDatabase } from "../../test/nodeDatabase";
import type { DictionaryStore } from "../dictionaryStore";
import { createSqliteDictionaryStore } from "../sqliteDictionaryStore";

const store = openBundledDictionaryStore();

/** Returns the query plan of each statement that `action` runs. */
async function explainStatements(action: (explainedStore: DictionaryStore) => Promise<unknown>) {
  const database = openNodeDatabase(BUNDLED_DICTIONARY_PATH, { readonly: true });
  const spy = jest.spyOn(database, "getAllAsync");
  await action(createSqliteDictionaryStore(database));
  const plans = await Promise.all(
    spy.mock.calls.map(([sql, parameters]) =>
      database.getAllAsync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  await database.closeAsync();
  return plans.map((rows) => rows.map((row) => row.detail).join("\n"));
}

describe("queryWord", () => {
  it("returns each sense as a sentence with its part of speech", async () => {
    expect((await store.queryWord("ax")).senses).toEqual([
      { partOfSpeech: "noun", text: "A tool with a heavy blade for chopping wood." },
      { partOfSpeech: "verb", text: "To chop, cancel or dismiss." },
    ]);
  });

  it("names the base word of an inflection and gives its meaning", async () => {
    expect((await store.queryWord("zas")).senses).toEqual([
      { partOfSpeech: "noun", text: "Plural of za: pizza (slang)." },
    ]);
  });

  it("accepts a word that has no definition", async () => {
    expect(await store.queryWord("polyphloisbic")).toMatchObject({ isValid: true, senses: [] });
  });

  it("returns an empty result for an unknown word", async () => {
    expect(await store.queryWord("qzx")).toEqual({
      word: "qzx",
      isValid: false,
      senses: [],
      prefixMatches: [],
    });
  });

  it("returns the prefix matches of an unknown word in alphabetical order", async () => {
    expect((await store.queryWord("qaw")).prefixMatches).toEqual([
      "qawwal",
      "qawwali",
      "qawwalis",
      "qawwals",
    ]);
  });

  it("omits the word itself from its prefix matches", async () => {
    expect((await store.queryWord("qawwali")).prefixMatches).toEqual(["qawwalis"]);
  });

  it("includes a match that continues with z", async () => {
    expect((await store.queryWord("quiz")).prefixMatches).toContain("quizzed");
  });

  it("returns at most 20 prefix matches", async () => {
    expect((await store.queryWord("re")).prefixMatches).toHaveLength(20);
  });

  it("accepts a vulgar word", async () => {
    expect((await store.queryWord("shit")).isValid).toBe(true);
  });

  it("omits vulgar words from the prefix matches", async () => {
    expect((await store.queryWord("bullshi")).prefixMatches).toEqual([]);
  });
});

describe("findInvalidWords", () => {
  it("returns the unknown words in their given order", async () => {
    expect(await store.findInvalidWords(["zzq", "quiz", "qzx"])).toEqual(["zzq", "qzx"]);
  });

  it("returns nothing for an empty list", async () => {
    expect(await store.findInvalidWords([])).toEqual([]);
  });
});

describe("listTwoLetterWords", () => {
  it("lists each word once in alphabetical order", async () => {
    const entries = await store.listTwoLetterWords();
    expect(entries.slice(0, 7).map((entry) => entry.word)).toEqual([
      "aa",
      "ab",
      "ad",
      "ae",
      "ag",
      "ah",
      "ai",
    ]);
  });

  it("includes the senses of a word", async () => {
    expect(await store.listTwoLetterWords()).toContainEqual({
      word: "za",
      senses: [{ partOfSpeech: "noun", text: "Pizza (slang)." }],
    });
  });
});

describe("query plans", () => {
  it("looks up a word with one key search and one range search", async () => {
    expect(await explainStatements(({ queryWord }) => queryWord("quiz"))).toEqual([
      expect.stringContaining("SEARCH words USING PRIMARY KEY (word=?)"),
      expect.stringContaining("SEARCH words USING PRIMARY KEY (word>? AND word<?)"),
    ]);
  });

  it("checks several words with one key search", async () => {
    expect(
      await explainStatements(({ findInvalidWords }) => findInvalidWords(["qi", "za"])),
    ).toEqual(["SEARCH words USING PRIMARY KEY (word=?)"]);
  });

  it("lists the two-letter words from their index", async () => {
    expect(await explainStatements(({ listTwoLetterWords }) => listTwoLetterWords())).toEqual([
      expect.stringContaining("SEARCH words USING INDEX two_letter_words"),
    ]);
  });

  it("scans no table in a lookup", async () => {
    const plans = await explainStatements(({ queryWord }) => queryWord("quiz"));
    expect(plans.join("\n")).not.toContain("SCAN");
  });
});
