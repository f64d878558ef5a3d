import type { ScoreTable, ScoreTableRow } from "./scoreTable";

// Every style is inline, because mail clients discard style sheets.
const CONTAINER_STYLE =
  "font-family:Charter,'Noto Serif','Times New Roman',serif;color:#000;background:#fff;" +
  "overflow-wrap:anywhere";
const TABLE_STYLE =
  "width:100%;table-layout:fixed;border-collapse:collapse;font-variant-numeric:tabular-nums";
const HEADER_CELL_STYLE =
  "padding:4px 6px;font-size:13px;line-height:15px;font-weight:bold;vertical-align:bottom;" +
  "border-bottom:2px solid #000";
const TOTAL_CELL_STYLE =
  "height:28px;padding:0 6px;font-size:17px;font-weight:bold;" +
  "border-top:2px solid #000;border-bottom:1px solid #000";
const MAIL_CELL_STYLE = "padding:5px 6px;font-size:14px;border-bottom:1px solid #ddd";

/** The height left for the rows on the smallest supported page: US Letter, printed from iOS. */
const PRINT_BODY_HEIGHT_PX = 760;
const MAX_PRINT_ROW_HEIGHT_PX = 30;

function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function renderRow({ label, cells }: ScoreTableRow, tag: "th" | "td", style: string): string {
  const labelCell = `<${tag} style="width:64px;text-align:center;${style}">${label}</${tag}>`;
  // dir="auto" lays out a right-to-left name correctly without reordering its neighbors.
  const seatCells = cells.map(
    (cell) => `<${tag} dir="auto" style="text-align:center;${style}">${escapeHtml(cell)}</${tag}>`,
  );
  return `<tr>${labelCell}${seatCells.join("")}</tr>`;
}

function renderTable(table: ScoreTable, bodyCellStyle: string): string {
  const subtitle = [table.date, table.outcome].filter((text) => text !== "").join(" · ");
  return `<div dir="ltr" style="${CONTAINER_STYLE}">
<h1 style="margin:0;font-size:22px;line-height:26px"><bdi>${escapeHtml(table.title)}</bdi></h1>
<p style="margin:2px 0 8px;font-size:13px;line-height:16px">${escapeHtml(subtitle)}</p>
<table style="${TABLE_STYLE}">
<thead>${renderRow(table.headerRow, "th", HEADER_CELL_STYLE)}</thead>
<tbody>
${table.bodyRows.map((row) => renderRow(row, "td", bodyCellStyle)).join("\n")}
${renderRow(table.totalRow, "td", TOTAL_CELL_STYLE)}
</tbody>
</table>
</div>`;
}

/** Returns an HTML fragment for an e-mail body. */
export function renderMailHtml(table: ScoreTable): string {
  return `<div style="max-width:560px">${renderTable(table, MAIL_CELL_STYLE)}</div>`;
}

/** Appends the remaining turns. Without entries, the totals stay blank to be filled in by hand. */
function getPrintedTable(table: ScoreTable): ScoreTable {
  const bodyRows = [...table.bodyRows, ...table.remainingRows];
  const isBlankSheet = table.bodyRows.length === 0 && table.remainingRows.length > 0;
  if (!isBlankSheet) {
    return { ...table, bodyRows };
  }
  const totalRow = { ...table.totalRow, cells: table.totalRow.cells.map(() => "") };
  return { ...table, outcome: "", bodyRows, totalRow };
}

/**
 * Returns an HTML document that fits one A4 or US Letter page. Its margins are body padding, because
 * only recent iOS versions apply `@page` margins.
 */
export function renderPrintHtml(table: ScoreTable): string {
  const printedTable = getPrintedTable(table);
  const rowHeight = Math.min(
    MAX_PRINT_ROW_HEIGHT_PX,
    Math.floor(PRINT_BODY_HEIGHT_PX / printedTable.bodyRows.length),
  );
  const fontSize = Math.min(15, rowHeight - 3);
  const cellStyle = `padding:0;font-size:${fontSize}px;line-height:${rowHeight - 1}px;border:1px solid #aaa`;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(table.title)}</title>
<style>@page{margin:0}body{margin:0;padding:44px 48px 0;-webkit-text-size-adjust:none}</style>
</head>
<body>${renderTable(printedTable, cellStyle)}</body>
</html>`;
}
