import {
  EMPTY_PLAY,
  EMPTY_PLAY_WORD,
  getPlayedWords,
  getPlayValue,
  scorePlay,
  scoreWord,
  setWordText,
  validatePlay,
} from "../play";

const DOUBLE_LETTER = { premium: "doubleLetter" };
const TRIPLE_LETTER = { premium: "tripleLetter" };
const DOUBLE_WORD = { premium: "doubleWord" };
const TRIPLE_WORD = { premium: "tripleWord" };
const BLANK = { isBlank: true };

function buildWord(text, marksByIndex = {}) {
  const { tiles } = setWordText(EMPTY_PLAY_WORD, text);
  return { text, tiles: tiles.map((tile, index) => ({ ...tile, ...marksByIndex[index] })) };
}

function buildPlay(texts, { usesAllTiles = false } = {}) {
  return { words: texts.map((text) => buildWord(text)), usesAllTiles };
}

describe("scoreWord", () => {
  it.each([
    ["no premium", 22, {}],
    ["a double letter", 32, { 0: DOUBLE_LETTER }],
    ["a triple letter", 42, { 3: TRIPLE_LETTER }],
    ["a double word", 44, { 1: DOUBLE_WORD }],
    ["a triple word", 66, { 1: TRIPLE_WORD }],
    ["a letter premium after a word premium", 84, { 0: DOUBLE_WORD, 3: TRIPLE_LETTER }],
    ["two triple words", 198, { 0: TRIPLE_WORD, 3: TRIPLE_WORD }],
    ["a blank", 12, { 0: BLANK }],
    ["a blank on a triple letter", 12, { 0: { ...BLANK, ...TRIPLE_LETTER } }],
    ["a blank on a double word", 24, { 0: { ...BLANK, ...DOUBLE_WORD } }],
  ])("scores QUIZ with %s as %d", (_, expected, marksByIndex) => {
    expect(scoreWord(buildWord("QUIZ", marksByIndex).tiles)).toBe(expected);
  });
});

describe("scorePlay", () => {
  it("adds the cross words", () => {
    expect(scorePlay(buildPlay(["quiz", "za", "it"]))).toBe(35);
  });

  it("counts a shared premium square in both words", () => {
    const words = [buildWord("quiz", { 3: DOUBLE_WORD }), buildWord("za", { 0: DOUBLE_WORD })];

    expect(scorePlay({ words, usesAllTiles: false })).toBe(66);
  });

  it("applies a word premium only to its own word", () => {
    const words = [buildWord("quiz", { 0: DOUBLE_WORD }), buildWord("za")];

    expect(scorePlay({ words, usesAllTiles: false })).toBe(55);
  });

  it("adds 50 for all seven tiles after the word premiums", () => {
    const words = [buildWord("retains", { 0: TRIPLE_WORD })];

    expect(scorePlay({ words, usesAllTiles: true })).toBe(71);
  });

  it("does not infer the bonus from a seven-letter word", () => {
    expect(scorePlay(buildPlay(["retains"]))).toBe(7);
  });
});

describe("setWordText", () => {
  it("creates unmarked lowercase tiles and keeps the text as typed", () => {
    expect(setWordText(EMPTY_PLAY_WORD, " Qí ")).toEqual({
      text: " Qí ",
      tiles: [
        { letter: "q", premium: null, isBlank: false },
        { letter: "i", premium: null, isBlank: false },
      ],
    });
  });

  it.each([
    ["a letter is appended", "axes", [null, "tripleLetter", null, null]],
    ["a letter is prepended", "taxe", [null, null, "tripleLetter", null]],
    ["another letter is replaced", "exe", [null, "tripleLetter", null]],
    ["another letter is deleted", "xe", ["tripleLetter", null]],
    ["the case changes", "AXE", [null, "tripleLetter", null]],
    ["the marked letter is repeated", "axxe", [null, "tripleLetter", null, null]],
  ])("keeps a mark on its tile when %s", (_, text, expected) => {
    const { tiles } = setWordText(buildWord("axe", { 1: TRIPLE_LETTER }), text);

    expect(tiles.map((tile) => tile.premium)).toEqual(expected);
  });

  it("removes the mark of a replaced letter", () => {
    const { tiles } = setWordText(buildWord("axe", { 1: { ...BLANK, ...TRIPLE_LETTER } }), "ace");

    expect(tiles[1]).toEqual({ letter: "c", premium: null, isBlank: false });
  });

  it("keeps the tiles while the text is invalid", () => {
    const word = buildWord("axe", { 1: TRIPLE_LETTER });

    expect(setWordText(word, "axe?")).toEqual({ text: "axe?", tiles: word.tiles });
  });
});

describe("getPlayedWords", () => {
  it("returns the lowercase words and omits empty fields", () => {
    expect(getPlayedWords(buildPlay(["CAFÉ", "", "Za "]))).toEqual(["cafe", "za"]);
  });
});

describe("validatePlay", () => {
  it.each([[["quiz", "za"]], [["quiz", " "]], [["qzx"]], [["oxyphenbutazone"]], [[""]]])(
    "accepts %j",
    (texts) => {
      expect(validatePlay(buildPlay(texts))).toBeNull();
    },
  );

  it.each([
    [["q"], "Type at least 2 letters."],
    [["quiz", "z"], "Type at least 2 letters."],
    [["24"], "Type at least 2 letters."],
    [["oxyphenbutazones"], "A word has at most 15 letters."],
    [["quiz", "straße"], "Use only the letters A to Z."],
    [["qu?z"], "Type the blank’s letter, then tap its tile and choose Blank."],
    [["qu？z"], "Type the blank’s letter, then tap its tile and choose Blank."],
  ])("rejects %j with %j", (texts, expected) => {
    expect(validatePlay(buildPlay(texts))).toBe(expected);
  });

  it("rejects the bonus without a word", () => {
    expect(validatePlay(buildPlay([""], { usesAllTiles: true }))).toBe("Type at least 2 letters.");
  });
});

describe("getPlayValue", () => {
  it("returns the points of the whole play with the main word", () => {
    expect(getPlayValue(buildPlay(["QUIZ", "za"]))).toEqual({ points: 33, word: "quiz" });
  });

  it("returns 0 points for a word of two blanks", () => {
    const words = [buildWord("qi", { 0: BLANK, 1: BLANK })];

    expect(getPlayValue({ words, usesAllTiles: false })).toEqual({ points: 0, word: "qi" });
  });

  it("returns null without a word", () => {
    expect(getPlayValue(EMPTY_PLAY)).toBeNull();
  });
});
