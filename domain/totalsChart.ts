import { getEntryMatrix, getLastEntryTurn } from "./entries";
import type { Game } from "./game";
import { summarizeGame } from "./gameSummary";
import { describeOutcome, formatTotals } from "./gameText";
import { formatCount } from "./numbers";
import { getAppliedAdjustments, getTotals } from "./standings";

const MAX_TOTAL_TICK_COUNT = 5;
const MAX_TURN_TICK_COUNT = 7;
const MIN_TOTAL_RANGE = 10;

export type TotalsChartData = {
  /**
   * `series[seat][step]` is the total after that turn, starting with 0 at step 0. Rack adjustments
   * add one step after the last turn.
   */
  series: number[][];
  stepCount: number;
  minTotal: number;
  maxTotal: number;
  totalTicks: number[];
  turnTicks: number[];
  /** The text alternative for screen readers. */
  description: string;
};

/** Returns the multiples of a round interval (1, 2 or 5 times a power of ten) within the range. */
function getTicks(min: number, max: number, maxIntervalCount: number): number[] {
  const minInterval = Math.max(1, (max - min) / maxIntervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
  const firstMultiple = Math.ceil(min / interval);
  const tickCount = Math.floor(max / interval) - firstMultiple + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * interval);
}

export function getTotalsChartData(game: Game): TotalsChartData {
  const summary = summarizeGame(game);
  const entryMatrix = getEntryMatrix(game);
  const lastTurn = getLastEntryTurn(game);
  const hasAdjustments = getAppliedAdjustments(summary) !== null;

  const series = getTotals(summary).map((finalTotal, seat) => {
    const turnCount = game.status === "finished" ? lastTurn : summary.players[seat].lastEntryTurn;
    const totals = [0];
    for (const [rowIndex, row] of entryMatrix.slice(0, turnCount).entries()) {
      totals.push(totals[rowIndex] + (row[seat]?.points ?? 0));
    }
    return hasAdjustments ? [...totals, finalTotal] : totals;
  });

  const minTotal = Math.min(...series.flat());
  const maxTotal = Math.max(...series.flat(), minTotal + MIN_TOTAL_RANGE);
  const totalsText = formatTotals(summary);
  const turnsText = formatCount(lastTurn, "turn");
  return {
    series,
    stepCount: lastTurn + (hasAdjustments ? 1 : 0),
    minTotal,
    maxTotal,
    totalTicks: getTicks(minTotal, maxTotal, MAX_TOTAL_TICK_COUNT),
    turnTicks: getTicks(1, lastTurn, MAX_TURN_TICK_COUNT),
    description: `Totals by turn. After ${turnsText}: ${totalsText}. ${describeOutcome(summary)}.`,
  };
}
