import type { GameNames } from "./game";

const MAX_NAME_LENGTH = 20;
const MAX_TITLE_LENGTH = 40;

/** Invisible characters that right-to-left keyboards and pasted contact names contain. */
const BIDI_CONTROL_PATTERN = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** An unpaired surrogate has no UTF-8 encoding, so SQLite would return different text. */
const UNPAIRED_SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;

/** A message for each invalid field, and null for each valid one. */
export type GameNameErrors = { title: string | null; playerNames: (string | null)[] };

/** Composes accents, trims, and collapses each run of whitespace or control characters. */
function normalizeText(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !UNPAIRED_SURROGATE_PATTERN.test(codePoint))
    .join("")
    .replace(BIDI_CONTROL_PATTERN, "")
    .normalize("NFC")
    .replace(/[\s\p{Cc}\u200B]+/gu, " ")
    .trim();
}

/** Counts code points, as SQLite's length() does in the schema's constraints. */
function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isBlankText(text: string): boolean {
  return normalizeText(text) === "";
}

/** Two names with the same key identify the same player. */
export function getNameKey(name: string): string {
  return normalizeText(name).normalize("NFKC").toLowerCase();
}

export function getFallbackName(seat: number): string {
  return `Player ${seat + 1}`;
}

export function isFallbackName(name: string): boolean {
  return /^player [1-4]$/i.test(name);
}

/** Returns the first code point of `name` in uppercase, or the digit of a fallback name. */
export function getInitial(name: string): string {
  return isFallbackName(name) ? name.slice(-1) : Array.from(name.toUpperCase())[0];
}

/** Returns the names as they are stored: normalized, with a fallback for each blank player name. */
export function resolveGameNames(typedNames: GameNames): GameNames {
  return {
    title: normalizeText(typedNames.title),
    playerNames: typedNames.playerNames.map(
      (name, seat) => normalizeText(name) || getFallbackName(seat),
    ),
  };
}

function validateLength(text: string, maxLength: number): string | null {
  return countCodePoints(text) > maxLength ? `Use at most ${maxLength} characters` : null;
}

/** Reports a duplicate at the later of two typed names, and never at a blank field. */
export function validateGameNames(typedNames: GameNames): GameNameErrors {
  const { title, playerNames } = resolveGameNames(typedNames);
  const nameKeys = playerNames.map(getNameKey);
  const isBlankBySeat = typedNames.playerNames.map(isBlankText);

  function validatePlayerName(name: string, seat: number): string | null {
    const isDuplicate = nameKeys.some(
      (key, otherSeat) => key === nameKeys[seat] && (otherSeat < seat || isBlankBySeat[otherSeat]),
    );
    if (isDuplicate && !isBlankBySeat[seat]) {
      return "Each player needs a different name";
    }
    return validateLength(name, MAX_NAME_LENGTH);
  }

  return {
    title: validateLength(title, MAX_TITLE_LENGTH),
    playerNames: playerNames.map(validatePlayerName),
  };
}

/** Returns "Ana", "Ana and Ben" or "Ana, Ben and Cy". Hermes has no list formatter. */
export function joinNames(names: string[]): string {
  return names.length < 2 ? names.join("") : `${names.slice(0, -1).join(", ")} and ${names.at(-1)}`;
}
