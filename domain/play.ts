import type { EntryValue } from "./game";
import { getTilePoints } from "./letters";
import { getSum } from "./numbers";
import { parseWord, WORD_ERROR_MESSAGES } from "./words";

export const ALL_TILES_BONUS = 50;

const PREMIUM_MULTIPLIERS = {
  doubleLetter: { letter: 2, word: 1 },
  tripleLetter: { letter: 3, word: 1 },
  doubleWord: { letter: 1, word: 2 },
  tripleWord: { letter: 1, word: 3 },
};

export type Premium = keyof typeof PREMIUM_MULTIPLIERS;
export type PlayTile = { letter: string; premium: Premium | null; isBlank: boolean };

/** `text` is the field's content as typed. `tiles` holds its last valid letters and their marks. */
export type PlayWord = { text: string; tiles: PlayTile[] };

/** The first word that has tiles is the main word. The others are cross words. */
export type Play = { words: PlayWord[]; usesAllTiles: boolean };

export const EMPTY_PLAY_WORD: PlayWord = { text: "", tiles: [] };
export const EMPTY_PLAY: Play = { words: [EMPTY_PLAY_WORD], usesAllTiles: false };

/** Letter premiums apply first. Word premiums multiply, including one under a blank. */
export function scoreWord(tiles: PlayTile[]): number {
  let letterPoints = 0;
  let wordMultiplier = 1;
  for (const { letter, premium, isBlank } of tiles) {
    const multipliers = premium ? PREMIUM_MULTIPLIERS[premium] : { letter: 1, word: 1 };
    letterPoints += isBlank ? 0 : getTilePoints(letter) * multipliers.letter;
    wordMultiplier *= multipliers.word;
  }
  return letterPoints * wordMultiplier;
}

export function scorePlay({ words, usesAllTiles }: Play): number {
  return getSum(words.map(({ tiles }) => scoreWord(tiles))) + (usesAllTiles ? ALL_TILES_BONUS : 0);
}

/** Returns the message for a `text` that cannot be shown as tiles. One letter is not an error. */
export function validateWordText(text: string): string | null {
  if (/[?？]/.test(text)) {
    return "Type the blank’s letter, then tap its tile and choose Blank.";
  }
  const { error } = parseWord(text);
  return error === null || error === "tooShort" ? null : WORD_ERROR_MESSAGES[error];
}

function countCommonPrefix(first: PlayTile[], second: PlayTile[]): number {
  const mismatchIndex = first.findIndex((tile, index) => tile.letter !== second[index]?.letter);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Replaces the text of `word`. Tiles before and after the edited range keep their marks. */
export function setWordText(word: PlayWord, text: string): PlayWord {
  if (validateWordText(text) !== null) {
    return { ...word, text };
  }
  const letters = parseWord(text).word.split("");
  const newTiles = letters.map((letter) => ({ letter, premium: null, isBlank: false }));
  const prefixLength = countCommonPrefix(word.tiles, newTiles);
  const suffixLength = countCommonPrefix(
    word.tiles.slice(prefixLength).reverse(),
    newTiles.slice(prefixLength).reverse(),
  );
  const tiles = [
    ...word.tiles.slice(0, prefixLength),
    ...newTiles.slice(prefixLength, newTiles.length - suffixLength),
    ...word.tiles.slice(word.tiles.length - suffixLength),
  ];
  return { text, tiles };
}

/** Returns the lowercase spelling of each word that has tiles. */
export function getPlayedWords(play: Play): string[] {
  return play.words
    .map(({ tiles }) => tiles.map((tile) => tile.letter).join(""))
    .filter((word) => word !== "");
}

/** Returns the reason why `play` cannot be saved or checked, or null. */
export function validatePlay(play: Play): string | null {
  const textError = play.words.map(({ text }) => validateWordText(text)).find(Boolean);
  if (textError) {
    return textError;
  }
  const hasShortWord = play.words.some(({ text, tiles }) => text.trim() !== "" && tiles.length < 2);
  const isBonusWithoutWord = play.usesAllTiles && getPlayedWords(play).length === 0;
  return hasShortWord || isBonusWithoutWord ? WORD_ERROR_MESSAGES.tooShort : null;
}

/** Returns the points, which may be out of range, and the main word. Null when no word is typed. */
export function getPlayValue(play: Play): EntryValue | null {
  const mainWord = getPlayedWords(play).at(0);
  return mainWord ? { points: scorePlay(play), word: mainWord } : null;
}
