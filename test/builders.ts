import { setEntry } from "../domain/entries";
import { createGame, finishGame, type Game, type RackRule } from "../domain/game";
import { summarizeGame } from "../domain/gameSummary";

/** Noon UTC, which is the same calendar date in almost every time zone. */
export const TIMESTAMP = "2027-01-03T12:00:00.000Z";

type GameOptions = Partial<Game> & {
  names?: string[];
  /** `turns[turn - 1][seat]` holds the points of a cell, or null for an empty cell. */
  turns?: (number | null)[][];
};

export function buildEntry(turn: number, seat: number, points: number, word: string | null = null) {
  return { id: `entry-${turn}-${seat}`, turn, seat, points, word, updatedAt: TIMESTAMP };
}

/** Builds a game in progress whose focus follows its last entry. */
export function buildGame({ names = ["Ana", "Ben"], turns = [], ...fields }: GameOptions = {}) {
  let idCount = 0;
  const setup = { title: "", playerNames: names, timerSeconds: fields.timerSeconds ?? 120 };
  const emptyGame = createGame(setup, () => `id-${++idCount}`, TIMESTAMP);
  const entries = turns.flatMap((row, rowIndex) =>
    row.flatMap((points, seat) => (points === null ? [] : buildEntry(rowIndex + 1, seat, points))),
  );
  const game: Game = { ...entries.reduce(setEntry, emptyGame), id: "game-1", ...fields };
  return game;
}

export function buildFinishedGame({
  racks,
  rackRule = "home",
  ...options
}: GameOptions & { racks?: string[]; rackRule?: RackRule } = {}) {
  const game = buildGame(options);
  const finalRacks = racks ?? game.players.map(() => "");
  return finishGame(game, { finalRacks, rackRule }, game.updatedAt);
}

export function buildSummary(options?: Parameters<typeof buildGame>[0]) {
  return summarizeGame(buildGame(options));
}

export function buildFinishedSummary(options?: Parameters<typeof buildFinishedGame>[0]) {
  return summarizeGame(buildFinishedGame(options));
}

/** Returns `turnCount` turns that each hold `row`. */
export function repeatTurn(turnCount: number, row: (number | null)[]) {
  return Array.from({ length: turnCount }, () => row);
}
