import fc from "fast-check";

import { summarizeGame } from "../../domain/gameSummary";
import { describeOutcome, describeWinners } from "../../domain/gameText";
import { getPlayerStatistics } from "../../domain/playerStatistics";
import { getScoreTable } from "../../domain/scoreTable";
import { formatScoreMessage } from "../../domain/shareText";
import { getStandings, getTotals } from "../../domain/standings";
import { getTotalsChartData } from "../../domain/totalsChart";
import {
  finishedScenarioArbitrary,
  PROPERTY_OPTIONS,
  scenarioArbitrary,
} from "../../test/arbitraries";
import { getExpectedState } from "../../test/referenceModel";
import { runScenario } from "../../test/scenarioRunner";

// Each view is compared with the reference model, so any two views also agree with each other.

function parsePoints(text) {
  return Number(text.replace("−", "-"));
}

function parseMessageTotals(message) {
  const [, totalsText] = message.split(": ");
  return totalsText.match(/−?\d+/g).map(parsePoints);
}

function parseNames(text) {
  return text.match(/Ana|Ben|Cy|Dee/g) ?? [];
}

function sumColumns({ headerRow, bodyRows }) {
  return headerRow.cells.map((_, seat) =>
    bodyRows.reduce((sum, row) => sum + parsePoints(row.cells[seat]), 0),
  );
}

function getLeaderNames(summary) {
  return getStandings(summary)
    .filter(({ isLeader }) => isLeader)
    .map(({ name }) => name);
}

describe("the totals of a random game", () => {
  it("match the reference model in the game list", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { listedGames } = await runScenario(scenario);

      expect(getTotals(listedGames[0])).toEqual(getExpectedState(scenario).totals);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ["the standings", (game) => getStandings(summarizeGame(game)).map(({ total }) => total)],
    ["the chart", (game) => getTotalsChartData(game).series.map((totals) => totals.at(-1))],
    ["the message", (game) => parseMessageTotals(formatScoreMessage(summarizeGame(game)))],
    ["the table's total row", (game) => getScoreTable(game).totalRow.cells.map(parsePoints)],
    ["the table's column sums", (game) => sumColumns(getScoreTable(game))],
  ])("match the reference model in %s", async (_, getViewTotals) => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { displayedGame } = await runScenario(scenario);

      expect(getViewTotals(displayedGame)).toEqual(getExpectedState(scenario).totals);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("match the reference model in the player statistics", async () => {
    const property = fc.asyncProperty(finishedScenarioArbitrary, async (scenario) => {
      const { finishedGames } = await runScenario(scenario);

      const players = getPlayerStatistics(finishedGames);
      const totalsByName = new Map(players.map(({ name, bestTotal }) => [name, bestTotal]));
      const totals = scenario.names.map((name) => totalsByName.get(name));
      expect(totals).toEqual(getExpectedState(scenario).totals);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("the leaders of a random game", () => {
  it("match the reference model in the game list", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { listedGames } = await runScenario(scenario);

      const leaderNames = parseNames(describeOutcome(listedGames[0]));
      expect(leaderNames).toEqual(getExpectedState(scenario).leaderNames);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ["the standings", (game) => getLeaderNames(summarizeGame(game))],
    ["the results", (game) => parseNames(describeWinners(summarizeGame(game)))],
    ["the table", (game) => parseNames(getScoreTable(game).outcome)],
  ])("match the reference model in %s", async (_, getViewLeaders) => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { displayedGame } = await runScenario(scenario);

      expect(getViewLeaders(displayedGame)).toEqual(getExpectedState(scenario).leaderNames);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ["winCount", "winnerNames"],
    ["tieCount", "tiedNames"],
  ])("match the reference model in the player statistics' %s", async (countKey, namesKey) => {
    const property = fc.asyncProperty(finishedScenarioArbitrary, async (scenario) => {
      const { finishedGames } = await runScenario(scenario);

      const players = getPlayerStatistics(finishedGames).filter((player) => player[countKey] > 0);
      expect(players.map(({ name }) => name)).toEqual(getExpectedState(scenario)[namesKey]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
