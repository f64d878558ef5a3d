import { removeAccents } from "./letters";

const MIN_WORD_LENGTH = 2;
const MAX_WORD_LENGTH = 15;
/** Seven tiles form at most one main word and seven cross words. */
export const MAX_PLAY_WORD_COUNT = 8;

/** Includes the commas, semicolons and periods of Arabic, Chinese and Japanese keyboards. */
const WORD_SEPARATOR_PATTERN = /[\s,;:./+&—\u060C\u061B\u3001\u3002\uFF0C\uFF1B]+/;

export const WORD_ERROR_MESSAGES = {
  tooShort: `Type at least ${MIN_WORD_LENGTH} letters.`,
  tooLong: `A word has at most ${MAX_WORD_LENGTH} letters.`,
  unsupportedLetter: "Use only the letters A to Z.",
};

type WordError = keyof typeof WORD_ERROR_MESSAGES;

function validateWord(word: string): WordError | null {
  // Stripping a letter such as "ß" or "ø" would produce a verdict on a different word.
  if (/[^a-z]/.test(word)) {
    return "unsupportedLetter";
  }
  if (word.length < MIN_WORD_LENGTH) {
    return "tooShort";
  }
  return word.length > MAX_WORD_LENGTH ? "tooLong" : null;
}

/** Lowercases `text`, removes its accents and strips every character that is not a letter. */
export function parseWord(text: string): { word: string; error: WordError | null } {
  const word = removeAccents(text.replace(/[\P{L}\p{Lm}]/gu, "")).toLowerCase();
  return { word, error: validateWord(word) };
}

/** Splits `text` into the words of one play. Apostrophes and hyphens do not separate words. */
export function parseWordList(text: string): { words: string[]; errorMessage: string | null } {
  const parsedWords = text
    .split(WORD_SEPARATOR_PATTERN)
    .map(parseWord)
    .filter(({ word }) => word !== "");
  const words = parsedWords.map(({ word }) => word);
  const error = parsedWords.find((parsedWord) => parsedWord.error !== null)?.error;

  if (words.length === 0) {
    return { words, errorMessage: "Type at least one word." };
  }
  if (words.length > MAX_PLAY_WORD_COUNT) {
    return { words, errorMessage: `A play forms at most ${MAX_PLAY_WORD_COUNT} words.` };
  }
  if (error === "tooShort") {
    return { words, errorMessage: `Each word needs at least ${MIN_WORD_LENGTH} letters.` };
  }
  return { words, errorMessage: error ? WORD_ERROR_MESSAGES[error] : null };
}

/** Returns the distinct `words` in uppercase: "QUAKE, HE". */
export function formatWords(words: string[]): string {
  return [...new Set(words)].join(", ").toUpperCase();
}
