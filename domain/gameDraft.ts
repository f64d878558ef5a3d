import { replaceAt } from "./arrays";
import { type Game, type GameNames, type GameSetup, MAX_PLAYER_COUNT } from "./game";
import type { GameSummary } from "./gameSummary";
import { getNameKey, isBlankText, isFallbackName, resolveGameNames } from "./names";

const MAX_RECENT_NAME_COUNT = 6;

/** The state of the New game form. */
export type GameDraft = {
  title: string;
  /** Always four names, so that lowering `playerCount` discards no typed text. */
  typedNames: string[];
  playerCount: number;
  firstSeat: number;
  timerSeconds: number;
};

function padNames(names: string[]): string[] {
  return Array.from({ length: MAX_PLAYER_COUNT }, (_, seat) => names[seat] ?? "");
}

export function createEmptyDraft(timerSeconds: number): GameDraft {
  return { title: "", typedNames: padNames([]), playerCount: 2, firstSeat: 0, timerSeconds };
}

/** Copies the players and the timer length of `game`. Its second player goes first. */
export function createRematchDraft(game: Game): GameDraft {
  return {
    title: "",
    typedNames: padNames(game.players.map((player) => player.name)),
    playerCount: game.players.length,
    firstSeat: 1,
    timerSeconds: game.timerSeconds,
  };
}

export function getDraftNames(draft: GameDraft): GameNames {
  return { title: draft.title, playerNames: draft.typedNames.slice(0, draft.playerCount) };
}

export function setDraftNames(draft: GameDraft, { title, playerNames }: GameNames): GameDraft {
  const typedNames = draft.typedNames.map((name, seat) => playerNames[seat] ?? name);
  return { ...draft, title, typedNames };
}

export function setPlayerCount(draft: GameDraft, playerCount: number): GameDraft {
  return { ...draft, playerCount, firstSeat: draft.firstSeat < playerCount ? draft.firstSeat : 0 };
}

/** Returns the first blank seat, or `playerCount` when every seat has a name. */
function getNextEmptySeat(draft: GameDraft): number {
  const blankSeat = getDraftNames(draft).playerNames.findIndex(isBlankText);
  return blankSeat === -1 ? draft.playerCount : blankSeat;
}

/** Puts `name` in the next empty seat, and adds a seat when none is empty. */
export function addPlayer(draft: GameDraft, name: string): GameDraft {
  const emptySeat = getNextEmptySeat(draft);
  return {
    ...draft,
    typedNames: replaceAt(draft.typedNames, emptySeat, name),
    playerCount: Math.min(MAX_PLAYER_COUNT, Math.max(draft.playerCount, emptySeat + 1)),
  };
}

/** Returns the distinct players of `recentGames` who can still be added to `draft`. */
export function getRecentNames(recentGames: GameSummary[], draft: GameDraft): string[] {
  if (getNextEmptySeat(draft) === MAX_PLAYER_COUNT) {
    return [];
  }
  const usedKeys = new Set(getDraftNames(draft).playerNames.map(getNameKey));
  const recentNames: string[] = [];
  for (const { name } of recentGames.flatMap((game) => game.players)) {
    const nameKey = getNameKey(name);
    if (!usedKeys.has(nameKey) && !isFallbackName(nameKey)) {
      usedKeys.add(nameKey);
      recentNames.push(name);
    }
  }
  return recentNames.slice(0, MAX_RECENT_NAME_COUNT);
}

/** Applies the fallback names, then rotates the seats so that `firstSeat` becomes seat 0. */
export function getGameSetup(draft: GameDraft): GameSetup {
  const { title, playerNames } = resolveGameNames(getDraftNames(draft));
  return {
    title,
    playerNames: [...playerNames.slice(draft.firstSeat), ...playerNames.slice(0, draft.firstSeat)],
    timerSeconds: draft.timerSeconds,
  };
}
