import { readFileSync, statSync } from "node:fs";

import Database from "better-sqlite3";

import manifest from "../../assets/dictionary/manifest.json";
import { BUNDLED_DICTIONARY_PATH, openBundledDictionaryStore } from "../../test/dictionary";

const store = openBundledDictionaryStore();
const database = new Database(BUNDLED_DICTIONARY_PATH, { readonly: true });

afterAll(() => {
  database.close();
});

async function getDefinition(word: string) {
  const { senses } = await store.queryWord(word);
  return senses.map((sense) => sense.text).join("\n");
}

describe("verdicts", () => {
  it.each("quiz qi za ok ew ab hm bro emoji sudoku vlog cafe color colour geese".split(" "))(
    "accepts %s",
    async (word) => {
      expect((await store.queryWord(word)).isValid).toBe(true);
    },
  );

  it.each("qzx london nasa etc kcal kb bs bern sophia hences wop".split(" "))(
    "rejects %s",
    async (word) => {
      expect((await store.queryWord(word)).isValid).toBe(false);
    },
  );

  it.each([
    ["hampster", "a misspelling"],
    ["canteloupe", "a misspelling"],
    ["quizes", "a malformed inflection"],
    ["acquited", "a malformed inflection"],
    ["colourectal", "a false British spelling"],
    ["afterall", "a phrase"],
    ["wellknown", "a hyphenated compound"],
    ["bonjour", "a foreign word"],
    ["mohicans", "a name"],
  ])("rejects %s, which is %s", async (word) => {
    expect((await store.queryWord(word)).isValid).toBe(false);
  });

  it.each(["stoped", "dieing", "belive", "calender", "miniscule"])(
    "accepts %s, which resembles a misspelling",
    async (word) => {
      expect((await store.queryWord(word)).isValid).toBe(true);
    },
  );

  it.each(["quizzes", "acquitted", "podcasted", "laybys", "yappiest"])(
    "accepts the inflection %s",
    async (word) => {
      expect((await store.queryWord(word)).isValid).toBe(true);
    },
  );
});

describe("definitions", () => {
  it.each([
    ["geese", /^Plural of goose: .*web/],
    ["colour", /^Variant of color: /],
    ["as", /^To the same degree/],
    ["or", /^Used to link alternatives/],
    ["at", /^In the place/],
    ["his", /^Belonging to a man/],
    ["za", /^Pizza/],
    ["ew", /^Used to express disgust/],
    ["raccoon", /^.* mammal/],
    ["fished", /^Past tense of fish: to catch/],
    ["whale", /^A very large sea mammal/],
    ["skunks", /^Plural of skunk: a black-and-white mammal/],
    ["flavour", /^Variant of flavor: the distinctive taste/],
    ["gentoo", /^A penguin/],
    ["admiralship", /position of an admiral/],
  ])("defines %s as %s", async (word, expected) => {
    expect(await getDefinition(word)).toMatch(expected);
  });

  it.each([
    ["news", "of new:"],
    ["seed", "of see:"],
    ["species", "of specie:"],
    ["frog", "French"],
    ["savage", "uncivilized"],
    ["tetravalent", "haveing"],
  ])("does not define %s with %s", async (word, text) => {
    expect(await getDefinition(word)).not.toContain(text);
  });

  it.each([
    ["source markup", /["`*_<>[\]{}|]|\^\d|--|Defn|Etym|\bObs\b/],
    ["a cross-reference", /\b([Ss]ee|[Ss]ame as|[Cc]f\.) [A-Z]/],
    ["an incomplete ending", /([,;:.(]|[a-z]-| (an|the|and|or|especially|e\.g))$/],
    ["stray spaces", /^ | $| {2}/],
  ])("has no meaning with %s", (_, pattern) => {
    const meanings = database.prepare<[], string>("SELECT meaning FROM senses").pluck().all();
    expect(meanings.filter((meaning) => pattern.test(meaning))).toEqual([]);
  });

  it.each([
    [100, "two-letter words", "length(word) = 2"],
    [100, "Q-without-U words", "word GLOB '*q' OR word GLOB '*q[^u]*'"],
    [95, "three-letter words", "length(word) = 3"],
    [68, "all words", "TRUE"],
  ])("defines at least %d percent of %s", (minPercent, _, condition) => {
    const sql = `SELECT 100.0 * count(sense_id_1) / count(*) FROM words WHERE ${condition}`;
    expect(database.prepare(sql).pluck().get()).toBeGreaterThanOrEqual(minPercent);
  });
});

describe("database file", () => {
  it("has at least 245,000 words", () => {
    expect(database.prepare("SELECT count(*) FROM words").pluck().get()).toBeGreaterThanOrEqual(
      245_000,
    );
  });

  it("is at most 13 MB", () => {
    expect(statSync(BUNDLED_DICTIONARY_PATH).size).toBeLessThanOrEqual(13_000_000);
  });

  it("ends with the manifest's content hash", () => {
    expect(readFileSync(BUNDLED_DICTIONARY_PATH).subarray(-64).toString()).toBe(
      manifest.contentHash,
    );
  });
});
