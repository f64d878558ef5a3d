import { type GameSummary, getTurnCount } from "./gameSummary";
import { getDisplayTitle, formatTotals } from "./gameText";
import type { ScoreTable, ScoreTableRow } from "./scoreTable";

/** Returns "Sunday game — Turn 7: Ana 212, Ben 198". */
export function formatScoreMessage(summary: GameSummary): string {
  return `${getDisplayTitle(summary)} — Turn ${getTurnCount(summary)}: ${formatTotals(summary)}`;
}

export function formatMailSubject({ title, date }: ScoreTable): string {
  return `${title} — scores, ${date}`;
}

/** Returns "Turn 3: Ana 24, Ben –", where the dash marks an empty cell. */
export function renderRowText({ headerRow }: ScoreTable, { label, cells }: ScoreTableRow): string {
  const seatTexts = cells.map((cell, seat) => `${headerRow.cells[seat]} ${cell || "–"}`);
  const isTurnRow = /^\d+$/.test(label);
  return `${isTurnRow ? `Turn ${label}` : label}: ${seatTexts.join(", ")}`;
}

/** Renders `table` as one line for each row, which stays readable in a proportional font. */
export function renderScoreTableText(table: ScoreTable): string {
  const paragraphs = [
    `${table.title}\n${table.date} · ${table.outcome}`,
    table.bodyRows.map((row) => renderRowText(table, row)).join("\n"),
    renderRowText(table, table.totalRow),
  ];
  return paragraphs.filter((paragraph) => paragraph !== "").join("\n\n");
}
