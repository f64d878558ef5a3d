import { parseWord, parseWordList } from "../words";

describe("parseWord", () => {
  it.each([
    [" QUIZ ", "quiz"],
    ["caf\u00E9", "cafe"],
    ["cafe\u0301", "cafe"],
    ["NAÏVE", "naive"],
    ["QUİZ", "quiz"],
    ["ｑｕｉｚ", "quiz"],
    ["ﬁsh", "fish"],
    ["don’t", "dont"],
    ["e-mail", "email"],
    ["q u i z.", "quiz"],
    ["quiz22 🎉", "quiz"],
    ["\u200Fquiz", "quiz"],
    ["Qi", "qi"],
    ["oxyphenbutazone!", "oxyphenbutazone"],
  ])("parses %j as %j", (text, word) => {
    expect(parseWord(text)).toEqual({ word, error: null });
  });

  it.each(["", "  ", "q", "é", "q1", "123", "🎉🎉"])("reports %j as too short", (text) => {
    expect(parseWord(text).error).toBe("tooShort");
  });

  it("reports 16 letters as too long without truncating them", () => {
    expect(parseWord("oxyphenbutazones")).toEqual({ word: "oxyphenbutazones", error: "tooLong" });
  });

  it.each(["straße", "smørrebrød", "שלום", "كلمة", "слово", "字"])(
    "reports an unsupported letter in %s",
    (text) => {
      expect(parseWord(text).error).toBe("unsupportedLetter");
    },
  );
});

describe("parseWordList", () => {
  it.each([
    " QI  za ",
    "qi,za",
    "Qi, za.",
    "qi\nza",
    "qi/za",
    "qi + za",
    "qi 22 za",
    "qi，za",
    "qi、za",
    "qi،za",
    "qi—za",
    "qi:za",
  ])("splits %j into two words", (text) => {
    expect(parseWordList(text)).toEqual({ words: ["qi", "za"], errorMessage: null });
  });

  it.each([
    ["don't", "dont"],
    ["don’t", "dont"],
    ["e-mail", "email"],
    ["nai\u0308ve", "naive"],
    ["QU(I)Z", "quiz"],
  ])("reads %j as one word", (text, word) => {
    expect(parseWordList(text)).toEqual({ words: [word], errorMessage: null });
  });

  it("accepts eight words", () => {
    expect(parseWordList("aa ab ad ae ag ah ai al").errorMessage).toBeNull();
  });

  it.each([
    ["", "Type at least one word."],
    [" , 12", "Type at least one word."],
    ["quiz a", "Each word needs at least 2 letters."],
    ["qi oxyphenbutazones", "A word has at most 15 letters."],
    ["qi straße", "Use only the letters A to Z."],
    ["aa ab ad ae ag ah ai al am", "A play forms at most 8 words."],
  ])("rejects %j with %j", (text, expected) => {
    expect(parseWordList(text).errorMessage).toBe(expected);
  });
});
