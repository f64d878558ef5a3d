import { getAverageEntryPoints } from "./gameSummary";
import { formatAverage, formatCount, formatPoints } from "./numbers";
import type { OutcomeCounts, PlayerStatistics } from "./playerStatistics";

const MISSING_VALUE = "–";

export type Statistic = { label: string; value: string };

export function getOutcomeStatistics({
  gameCount,
  winCount,
  tieCount,
}: OutcomeCounts): Statistic[] {
  return [
    { label: "Games", value: String(gameCount) },
    { label: "Wins", value: String(winCount) },
    { label: "Ties", value: String(tieCount) },
  ];
}

export function getScoreStatistics(player: PlayerStatistics): Statistic[] {
  const { bestTotal, bestEntryPoints } = player;
  const average = getAverageEntryPoints(player);
  return [
    { label: "Best game", value: formatPoints(bestTotal) },
    {
      label: "Best turn",
      value: bestEntryPoints === null ? MISSING_VALUE : formatPoints(bestEntryPoints),
    },
    { label: "Average turn", value: average === null ? MISSING_VALUE : formatAverage(average) },
  ];
}

/** Returns "Games 21, Wins 12, Ties 1". */
export function formatStatistics(statistics: Statistic[]): string {
  return statistics.map(({ label, value }) => `${label} ${value}`).join(", ");
}

/** Returns "Won 12 of 21", followed by the number of ties if there are any. */
export function describeWins({ gameCount, winCount, tieCount }: OutcomeCounts): string {
  const tiesText = tieCount > 0 ? ` · ${formatCount(tieCount, "tie")}` : "";
  return `Won ${winCount} of ${gameCount}${tiesText}`;
}
