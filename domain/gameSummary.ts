import type { Game, Player } from "./game";
import { getSum } from "./numbers";

/** A player with the aggregates of that seat's entries. */
export type PlayerSummary = Pick<Player, "name" | "finalRack"> & {
  entryCount: number;
  entryPointsSum: number;
  bestEntryPoints: number | null;
  /** 0 when the seat has no entry. */
  lastEntryTurn: number;
};

/** The input of every total and ranking. Lists load it instead of each game's entries. */
export type GameSummary = Pick<
  Game,
  "id" | "title" | "status" | "currentTurn" | "rackRule" | "updatedAt"
> & { players: PlayerSummary[] };

function summarizePlayer(game: Game, seat: number): PlayerSummary {
  const { name, finalRack } = game.players[seat];
  const entries = game.entries.filter((entry) => entry.seat === seat);
  const entryPoints = entries.map((entry) => entry.points);
  return {
    name,
    finalRack,
    entryCount: entries.length,
    entryPointsSum: getSum(entryPoints),
    bestEntryPoints: entries.length > 0 ? Math.max(...entryPoints) : null,
    lastEntryTurn: entries.at(-1)?.turn ?? 0,
  };
}

export function summarizeGame(game: Game): GameSummary {
  const { id, title, status, currentTurn, rackRule, updatedAt } = game;
  const players = game.players.map((_, seat) => summarizePlayer(game, seat));
  return { id, title, status, currentTurn, rackRule, updatedAt, players };
}

/** Returns `currentTurn` while the game is in progress, then the last turn that has an entry. */
export function getTurnCount(summary: GameSummary): number {
  return summary.status === "finished"
    ? Math.max(...summary.players.map((player) => player.lastEntryTurn))
    : summary.currentTurn;
}

/** Includes passes and excludes rack adjustments. Returns null when there is no entry. */
export function getAverageEntryPoints({
  entryCount,
  entryPointsSum,
}: Pick<PlayerSummary, "entryCount" | "entryPointsSum">): number | null {
  return entryCount > 0 ? entryPointsSum / entryCount : null;
}
