export const PLAYER_COUNTS = [2, 3, 4];
export const MAX_PLAYER_COUNT = 4;
export const MAX_TURN_COUNT = 50;
export const MAX_ABSOLUTE_POINTS = 999;

export type RackRule = "home" | "club";

export type Player = {
  id: string;
  name: string;
  /** Uppercase letters with "?" for a blank, a decimal number, or "" for an empty rack. */
  finalRack: string;
};

/** A grid position. `turn` starts at 1 and `seat` at 0. */
export type Cell = { turn: number; seat: number };

export type EntryValue = {
  points: number;
  /** The main word of the word calculator, in lowercase. */
  word: string | null;
};

export type ScoreEntry = Cell & EntryValue & { id: string; updatedAt: string };

export type Game = {
  id: string;
  title: string;
  status: "in_progress" | "finished";
  currentTurn: number;
  activeSeat: number;
  /** 0 disables the timer. */
  timerSeconds: number;
  /** Whole seconds, rounded up. */
  timerRemaining: number;
  /** Null until the game is first finished. */
  rackRule: RackRule | null;
  createdAt: string;
  updatedAt: string;
  finishedAt: string | null;
  /** Indexed by seat. */
  players: Player[];
  /** Sorted in play order. An empty cell has no entry. */
  entries: ScoreEntry[];
};

export type GameNames = { title: string; playerNames: string[] };
export type GameSetup = GameNames & { timerSeconds: number };
export type GameEnding = { finalRacks: string[]; rackRule: RackRule };

export function isValidPoints(points: number): boolean {
  return Number.isInteger(points) && Math.abs(points) <= MAX_ABSOLUTE_POINTS;
}

export function hasTimer(game: Game): boolean {
  return game.status === "in_progress" && game.timerSeconds > 0;
}

export function createGame(setup: GameSetup, createId: () => string, timestamp: string): Game {
  return {
    id: createId(),
    title: setup.title,
    status: "in_progress",
    currentTurn: 1,
    activeSeat: 0,
    timerSeconds: setup.timerSeconds,
    timerRemaining: setup.timerSeconds,
    rackRule: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    finishedAt: null,
    players: setup.playerNames.map((name) => ({ id: createId(), name, finalRack: "" })),
    entries: [],
  };
}

export function renameGame(game: Game, names: GameNames, timestamp: string): Game {
  return {
    ...game,
    title: names.title,
    players: game.players.map((player, seat) => ({ ...player, name: names.playerNames[seat] })),
    updatedAt: timestamp,
  };
}

export function finishGame(game: Game, ending: GameEnding, timestamp: string): Game {
  const { finalRacks, rackRule } = ending;
  return {
    ...game,
    status: "finished",
    rackRule,
    players: game.players.map((player, seat) => ({ ...player, finalRack: finalRacks[seat] })),
    finishedAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Keeps `rackRule` and each `finalRack` as the defaults for the next finish. */
export function reopenGame(game: Game, timestamp: string): Game {
  return { ...game, status: "in_progress", finishedAt: null, updatedAt: timestamp };
}
