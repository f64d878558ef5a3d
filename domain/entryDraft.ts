import {
  type EntryValue,
  type Game,
  isValidPoints,
  MAX_ABSOLUTE_POINTS,
  type ScoreEntry,
} from "./game";
import { createKeypadState, getKeypadValue, type KeypadState } from "./keypad";
import { EMPTY_PLAY, getPlayValue, type Play, validatePlay } from "./play";

const RANGE_ERROR_MESSAGE = `Enter −${MAX_ABSOLUTE_POINTS} to ${MAX_ABSOLUTE_POINTS}`;

export type EntryMode = "points" | "word";

/** The state of the entry sheet. Each tab keeps its input while the other one is shown. */
export type EntryDraft = { mode: EntryMode; keypad: KeypadState; play: Play };

/** Infers the mode last used in `game` from its most recently edited entry. */
export function getLastEntryMode(game: Game): EntryMode {
  let latestEntry: ScoreEntry | undefined;
  for (const entry of game.entries) {
    if (latestEntry === undefined || entry.updatedAt >= latestEntry.updatedAt) {
      latestEntry = entry;
    }
  }
  return latestEntry?.word ? "word" : "points";
}

/** A filled cell opens on the keypad with its value, and an empty cell in `lastMode`. */
export function createEntryDraft(entry: ScoreEntry | null, lastMode: EntryMode): EntryDraft {
  return { mode: entry ? "points" : lastMode, keypad: createKeypadState(entry), play: EMPTY_PLAY };
}

/**
 * Returns the value to save, or null to clear the cell. The keypad's value applies until a word is
 * typed, so that switching tabs never discards a filled cell's points.
 */
export function getDraftValue({ mode, keypad, play }: EntryDraft): EntryValue | null {
  const playValue = mode === "word" ? getPlayValue(play) : null;
  return playValue ?? getKeypadValue(keypad);
}

export function validateDraftRange(draft: EntryDraft): string | null {
  const value = getDraftValue(draft);
  return value && !isValidPoints(value.points) ? RANGE_ERROR_MESSAGE : null;
}

/** Returns the reason why `draft` cannot be saved, or null. */
export function validateDraft(draft: EntryDraft): string | null {
  return validateDraftRange(draft) ?? (draft.mode === "word" ? validatePlay(draft.play) : null);
}
