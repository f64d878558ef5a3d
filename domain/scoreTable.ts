import { formatFullDate } from "./dates";
import { getEntryMatrix, getLastEntryTurn } from "./entries";
import type { Game } from "./game";
import { summarizeGame } from "./gameSummary";
import { describeOutcome, getDisplayTitle } from "./gameText";
import { formatPoints, formatSignedPoints } from "./numbers";
import { getAppliedAdjustments, getTotals } from "./standings";

/** `cells` is indexed by seat. An empty cell is "". */
export type ScoreTableRow = { label: string; cells: string[] };

/** The one model behind the preview, the e-mail and the printed page. */
export type ScoreTable = {
  title: string;
  date: string;
  outcome: string;
  headerRow: ScoreTableRow;
  /** The turns up to the last entry, then the "Tiles left" row when racks apply. */
  bodyRows: ScoreTableRow[];
  /** The empty turns after the last entry of a game in progress. Only printing shows them. */
  remainingRows: ScoreTableRow[];
  totalRow: ScoreTableRow;
};

export function getScoreTable(game: Game): ScoreTable {
  const summary = summarizeGame(game);
  const lastTurn = getLastEntryTurn(game);
  const turnRows = getEntryMatrix(game).map((row, rowIndex) => ({
    label: String(rowIndex + 1),
    cells: row.map((entry) => (entry ? formatPoints(entry.points) : "")),
  }));
  const adjustments = getAppliedAdjustments(summary);
  const adjustmentRows = adjustments
    ? [{ label: "Tiles left", cells: adjustments.map(formatSignedPoints) }]
    : [];

  return {
    title: getDisplayTitle(game),
    date: formatFullDate(game.createdAt),
    outcome: describeOutcome(summary),
    headerRow: { label: "Turn", cells: game.players.map((player) => player.name) },
    bodyRows: [...turnRows.slice(0, lastTurn), ...adjustmentRows],
    remainingRows: game.status === "finished" ? [] : turnRows.slice(lastTurn),
    totalRow: { label: "Total", cells: getTotals(summary).map(formatPoints) },
  };
}
