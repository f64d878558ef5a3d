import {
  buildFinishedGame,
  buildFinishedSummary,
  buildGame,
  buildSummary,
} from "../../test/builders";
import { getScoreTable } from "../scoreTable";
import { formatMailSubject, formatScoreMessage, renderScoreTableText } from "../shareText";

describe("formatScoreMessage", () => {
  it("has the title, the current turn and the totals", () => {
    const summary = buildSummary({ title: "Sunday game", turns: [[212, 198]], currentTurn: 7 });

    expect(formatScoreMessage(summary)).toBe("Sunday game — Turn 7: Ana 212, Ben 198");
  });

  it("uses the default title for an untitled game", () => {
    expect(formatScoreMessage(buildSummary())).toBe("Word game — Turn 1: Ana 0, Ben 0");
  });

  it("lists the players in seat order, not by rank", () => {
    const summary = buildSummary({ names: ["Cy", "Ana", "Ben"], turns: [[-5, 9, 24]] });

    expect(formatScoreMessage(summary)).toBe("Word game — Turn 2: Cy −5, Ana 9, Ben 24");
  });

  it("has the last played turn and the final totals of a finished game", () => {
    const summary = buildFinishedSummary({ turns: [[404, 406]], racks: ["", "AE"] });

    expect(formatScoreMessage(summary)).toBe("Word game — Turn 1: Ana 406, Ben 404");
  });

  it.each(["<i>A&B</i>", "🦊", "ليلى"])("keeps the name %s as typed", (name) => {
    const summary = buildSummary({ names: [name, "Ben"] });

    expect(formatScoreMessage(summary)).toBe(`Word game — Turn 1: ${name} 0, Ben 0`);
  });
});

describe("formatMailSubject", () => {
  it("has the unescaped title and the date", () => {
    const table = getScoreTable(buildGame({ title: "A&B" }));

    expect(formatMailSubject(table)).toBe("A&B — scores, 3 January 2027");
  });
});

describe("renderScoreTableText", () => {
  it("renders one line for each row, with empty cells distinct from 0", () => {
    const game = buildFinishedGame({ title: "Final", turns: [[24, 0], [6]], racks: ["", "AE"] });

    expect(renderScoreTableText(getScoreTable(game)).split("\n")).toEqual([
      "Final",
      "3 January 2027 · Ana won by 34",
      "",
      "Turn 1: Ana 24, Ben 0",
      "Turn 2: Ana 6, Ben –",
      "Tiles left: Ana +2, Ben −2",
      "",
      "Total: Ana 32, Ben −2",
    ]);
  });

  it("omits the paragraph of turns for a game without entries", () => {
    expect(renderScoreTableText(getScoreTable(buildGame()))).toBe(
      "Word game\n3 January 2027 · No scores yet\n\nTotal: Ana 0, Ben 0",
    );
  });
});
