import { buildFinishedGame, buildGame } from "../../test/builders";
import { getScoreTable } from "../scoreTable";
import { renderMailHtml, renderPrintHtml } from "../scoreTableHtml";

/** Returns the content of each table cell of `html`, by row. */
function parseRows(html) {
  return html
    .match(/<tr\b.*?<\/tr>/gs)
    .map((row) => Array.from(row.matchAll(/<t[hd]\b[^>]*>(.*?)<\/t[hd]>/gs), (match) => match[1]));
}

describe.each([
  ["renderMailHtml", renderMailHtml],
  ["renderPrintHtml", renderPrintHtml],
])("the content of %s", (_, renderHtml) => {
  it.each(["Sunday game", "3 January 2027", "Ana won by 6"])("includes %j", (expected) => {
    const game = buildFinishedGame({ title: "Sunday game", turns: [[24, 18]] });

    expect(renderHtml(getScoreTable(game))).toContain(expected);
  });

  it("has the names, turns, leftover tiles and totals of a finished game", () => {
    const game = buildFinishedGame({ turns: [[24, 0], [-5]], racks: ["", "Q"] });

    expect(parseRows(renderHtml(getScoreTable(game)))).toEqual([
      ["Turn", "Ana", "Ben"],
      ["1", "24", "0"],
      ["2", "−5", ""],
      ["Tiles left", "+10", "−10"],
      ["Total", "29", "−10"],
    ]);
  });

  it.each([
    ["<i>A&B</i>", "&lt;i&gt;A&amp;B&lt;/i&gt;"],
    ["&amp;", "&amp;amp;"],
    ["🦊 Zoë", "🦊 Zoë"],
    ["ليلى", "ليلى"],
  ])("renders the name %s as text", (name, expected) => {
    const [headerRow] = parseRows(renderHtml(getScoreTable(buildGame({ names: [name, "Ben"] }))));

    expect(headerRow[1]).toBe(expected);
  });

  it.each([
    ["title", { title: "<marquee>" }],
    ["winner's name", { names: ["<marquee>", "Ben"] }],
  ])("has no markup from the %s", (_field, options) => {
    const game = buildFinishedGame({ turns: [[24, 18]], ...options });

    expect(renderHtml(getScoreTable(game))).not.toContain("<marquee>");
  });
});

describe("renderMailHtml", () => {
  it("omits the remaining turns of a game in progress", () => {
    const rows = parseRows(renderMailHtml(getScoreTable(buildGame({ turns: [[24, 18]] }))));

    expect(rows.map(([label]) => label)).toEqual(["Turn", "1", "Total"]);
  });
});

describe("renderPrintHtml", () => {
  it("prints empty rows up to turn 50 for a game in progress", () => {
    const rows = parseRows(renderPrintHtml(getScoreTable(buildGame({ turns: [[24, 18]] }))));

    expect(rows.slice(50)).toEqual([
      ["50", "", ""],
      ["Total", "24", "18"],
    ]);
  });

  it("leaves the totals of a new game blank", () => {
    const rows = parseRows(renderPrintHtml(getScoreTable(buildGame())));

    expect(rows.at(-1)).toEqual(["Total", "", ""]);
  });

  it("prints no outcome for a new game", () => {
    expect(renderPrintHtml(getScoreTable(buildGame()))).not.toContain("No scores yet");
  });

  it("declares UTF-8", () => {
    expect(renderPrintHtml(getScoreTable(buildGame()))).toContain('<meta charset="utf-8">');
  });
});
