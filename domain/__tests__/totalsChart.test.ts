import { buildFinishedGame, buildGame, repeatTurn } from "../../test/builders";
import { getTotalsChartData } from "../totalsChart";

describe("getTotalsChartData", () => {
  it.each([
    { title: "no turns", turns: [], expected: [0] },
    { title: "one turn", turns: [[24]], expected: [0, 24] },
    { title: "an empty cell", turns: [[24], [null], [6]], expected: [0, 24, 24, 30] },
    { title: "a negative total", turns: [[5], [-20]], expected: [0, 5, -15] },
    { title: "a turn that the seat has yet to play", turns: [[24], [null, 9]], expected: [0, 24] },
  ])("returns the running totals for $title", ({ turns, expected }) => {
    expect(getTotalsChartData(buildGame({ turns })).series[0]).toEqual(expected);
  });

  it("extends every series of a finished game to the last turn", () => {
    const game = buildFinishedGame({ turns: [[24, 18], [6]] });

    expect(getTotalsChartData(game).series[1]).toEqual([0, 18, 18]);
  });

  it("adds a last step for leftover tiles", () => {
    const game = buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] });

    expect(getTotalsChartData(game)).toMatchObject({
      stepCount: 2,
      series: [
        [0, 404, 406],
        [0, 406, 404],
      ],
    });
  });

  it("has a non-empty total range and no turn ticks without turns", () => {
    expect(getTotalsChartData(buildGame())).toMatchObject({
      minTotal: 0,
      maxTotal: 10,
      turnTicks: [],
    });
  });

  it("has one turn tick for one turn", () => {
    expect(getTotalsChartData(buildGame({ turns: [[24, 18]] })).turnTicks).toEqual([1]);
  });

  it("has round ticks for 50 turns", () => {
    expect(getTotalsChartData(buildGame({ turns: repeatTurn(50, [20, 10]) }))).toMatchObject({
      totalTicks: [0, 200, 400, 600, 800, 1000],
      turnTicks: [10, 20, 30, 40, 50],
    });
  });

  it("extends the total axis below 0 for a negative total", () => {
    expect(getTotalsChartData(buildGame({ turns: [[-25, 45]] }))).toMatchObject({
      minTotal: -25,
      maxTotal: 45,
      totalTicks: [-20, 0, 20, 40],
    });
  });

  it("summarizes the chart for a screen reader", () => {
    expect(getTotalsChartData(buildGame({ turns: repeatTurn(2, [24, 18]) })).description).toBe(
      "Totals by turn. After 2 turns: Ana 48, Ben 36. Ana leads by 12.",
    );
  });
});
