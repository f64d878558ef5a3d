import type { GameSummary } from "./gameSummary";
import { getNameKey, isFallbackName } from "./names";
import { getTotals } from "./standings";

const MAX_RECENT_GAME_COUNT = 5;

export type OutcomeCounts = { gameCount: number; winCount: number; tieCount: number };

/** Outcomes against one opponent compare the two totals, whoever else played. */
type OpponentStatistics = OutcomeCounts & { name: string };

export type PlayerStatistics = OutcomeCounts & {
  /** Derived from the name key, and safe to use as a route segment. */
  id: string;
  /** The spelling in the player's most recent game. */
  name: string;
  bestTotal: number;
  bestEntryPoints: number | null;
  entryCount: number;
  entryPointsSum: number;
  opponentsById: Map<string, OpponentStatistics>;
  recentGames: GameSummary[];
};

const NO_OUTCOMES: OutcomeCounts = { gameCount: 0, winCount: 0, tieCount: 0 };

function createPlayerStatistics(name: string, nameKey: string): PlayerStatistics {
  return {
    ...NO_OUTCOMES,
    id: Array.from(nameKey, (character) => character.codePointAt(0)).join("-"),
    name,
    bestTotal: -Infinity,
    bestEntryPoints: null,
    entryCount: 0,
    entryPointsSum: 0,
    opponentsById: new Map(),
    recentGames: [],
  };
}

/** Maps every spelling of a name to one empty record. Each spelling is normalized only once. */
function createStatisticsByName(games: GameSummary[]): Map<string, PlayerStatistics> {
  const statisticsByKey = new Map<string, PlayerStatistics>();
  const statisticsByName = new Map<string, PlayerStatistics>();
  for (const name of new Set(games.flatMap((game) => game.players.map((player) => player.name)))) {
    const nameKey = getNameKey(name);
    if (!isFallbackName(nameKey)) {
      const statistics = statisticsByKey.get(nameKey) ?? createPlayerStatistics(name, nameKey);
      statisticsByKey.set(nameKey, statistics);
      statisticsByName.set(name, statistics);
    }
  }
  return statisticsByName;
}

function addOutcome(counts: OutcomeCounts, total: number, opposingTotal: number): void {
  counts.gameCount += 1;
  counts.winCount += total > opposingTotal ? 1 : 0;
  counts.tieCount += total === opposingTotal ? 1 : 0;
}

function addGame(
  player: PlayerStatistics,
  game: GameSummary,
  totals: number[],
  seat: number,
): void {
  const { entryCount, entryPointsSum, bestEntryPoints } = game.players[seat];
  const opposingTotals = totals.filter((_, otherSeat) => otherSeat !== seat);
  addOutcome(player, totals[seat], Math.max(...opposingTotals));
  player.bestTotal = Math.max(player.bestTotal, totals[seat]);
  player.entryCount += entryCount;
  player.entryPointsSum += entryPointsSum;
  if (bestEntryPoints !== null) {
    player.bestEntryPoints = Math.max(player.bestEntryPoints ?? -Infinity, bestEntryPoints);
  }
  if (player.recentGames.length < MAX_RECENT_GAME_COUNT) {
    player.recentGames.push(game);
  }
}

function getOrAddOpponent(
  player: PlayerStatistics,
  { id, name }: PlayerStatistics,
): OpponentStatistics {
  const opponent = player.opponentsById.get(id) ?? { ...NO_OUTCOMES, name };
  player.opponentsById.set(id, opponent);
  return opponent;
}

/**
 * Aggregates `finishedGames`, which are ordered from the most recent, in linear time. Players are
 * sorted by wins, then by games. Fallback names are omitted.
 */
export function getPlayerStatistics(finishedGames: GameSummary[]): PlayerStatistics[] {
  const statisticsByName = createStatisticsByName(finishedGames);
  for (const game of finishedGames) {
    const totals = getTotals(game);
    const players = game.players.map(({ name }) => statisticsByName.get(name));
    players.forEach((player, seat) => {
      if (player === undefined) {
        return;
      }
      addGame(player, game, totals, seat);
      players.forEach((opponent, opponentSeat) => {
        if (opponent !== undefined && opponent !== player) {
          addOutcome(getOrAddOpponent(player, opponent), totals[seat], totals[opponentSeat]);
        }
      });
    });
  }
  return [...new Set(statisticsByName.values())].sort(
    (first, second) => second.winCount - first.winCount || second.gameCount - first.gameCount,
  );
}
