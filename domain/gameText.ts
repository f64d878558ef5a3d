import { isLastTurnFilled } from "./entries";
import { type Game, MAX_TURN_COUNT } from "./game";
import {
  type GameSummary,
  getAverageEntryPoints,
  getTurnCount,
  summarizeGame,
} from "./gameSummary";
import { joinNames } from "./names";
import { formatAverage, formatCount, formatPoints } from "./numbers";
import { getStandings, sortByRank, type Standing } from "./standings";

type LeadVerbs = { single: string; shared: string };

export function getDisplayTitle({ title }: Pick<Game, "title">): string {
  return title || "Word game";
}

function describeLeaders(summary: GameSummary, verbs: LeadVerbs): string {
  const standings = sortByRank(getStandings(summary));
  const leaderNames = standings.filter(({ isLeader }) => isLeader).map(({ name }) => name);
  if (leaderNames.length === 0) {
    return "No scores yet";
  }
  if (leaderNames.length > 1) {
    return `${joinNames(leaderNames)} ${verbs.shared}`;
  }
  return `${leaderNames[0]} ${verbs.single} by ${standings[1].pointsBehind}`;
}

/** Returns text such as "Ana leads by 49", "Ben won by 17" or "Cy and Dee tied". */
export function describeOutcome(summary: GameSummary): string {
  return summary.status === "finished"
    ? describeLeaders(summary, { single: "won", shared: "tied" })
    : describeLeaders(summary, { single: "leads", shared: "lead" });
}

/** Returns "Ana wins by 31" or "Ana and Ben tie". */
export function describeWinners(summary: GameSummary): string {
  return describeLeaders(summary, { single: "wins", shared: "tie" });
}

/** Returns "Turn 7" while the game is in progress, and "14 turns" once it is finished. */
export function describeTurnCount(summary: GameSummary): string {
  const turnCount = getTurnCount(summary);
  return summary.status === "finished" ? formatCount(turnCount, "turn") : `Turn ${turnCount}`;
}

export function describeActivePlayer(game: Game, isTimerExpired: boolean): string {
  if (isLastTurnFilled(game)) {
    return `All ${MAX_TURN_COUNT} turns played`;
  }
  const { name } = game.players[game.activeSeat];
  return isTimerExpired ? `Time’s up for ${name}` : `${name} to play`;
}

/** Returns "Turn 7 · Ben to play" or "Finished · 11 turns". */
export function describeGameStatus(game: Game, isTimerExpired: boolean): string {
  const turnText = describeTurnCount(summarizeGame(game));
  if (game.status === "finished") {
    return `Finished · ${turnText}`;
  }
  const playerText = describeActivePlayer(game, isTimerExpired);
  return isLastTurnFilled(game) ? playerText : `${turnText} · ${playerText}`;
}

/** Returns "Ana 212, Ben 198", in seat order. */
export function formatTotals(summary: GameSummary): string {
  return getStandings(summary)
    .map(({ name, total }) => `${name} ${formatPoints(total)}`)
    .join(", ");
}

/** Returns the accessible name of a total: "Ana, total 24". */
export function describeTotal({ name, total }: Standing): string {
  return `${name}, total ${formatPoints(total)}`;
}

/** Returns "Leads", "Winner", "Tied" or "49 behind", or "" before the first entry. */
export function describeStanding(summary: GameSummary, seat: number): string {
  const standings = getStandings(summary);
  const leaderCount = standings.filter(({ isLeader }) => isLeader).length;
  if (leaderCount === 0) {
    return "";
  }
  if (!standings[seat].isLeader) {
    return `${standings[seat].pointsBehind} behind`;
  }
  if (leaderCount > 1) {
    return "Tied";
  }
  return summary.status === "finished" ? "Winner" : "Leads";
}

/** Returns "Best turn 86 (QUAKE) · Average 27.5". The word appears only if one was stored. */
export function describeEntryStatistics(game: Game, seat: number): string {
  const player = summarizeGame(game).players[seat];
  const average = getAverageEntryPoints(player);
  if (player.bestEntryPoints === null || average === null) {
    return "No turns played";
  }
  const bestWord = game.entries.find(
    (entry) => entry.seat === seat && entry.points === player.bestEntryPoints && entry.word,
  )?.word;
  const bestText = formatPoints(player.bestEntryPoints);
  const wordText = bestWord ? ` (${bestWord.toUpperCase()})` : "";
  return `Best turn ${bestText}${wordText} · Average ${formatAverage(average)}`;
}
