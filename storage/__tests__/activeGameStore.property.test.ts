import fc from "fast-check";

import { getEntryMatrix, getFocusedCell } from "../../domain/entries";
import {
  editScenarioArbitrary,
  failingStatementsArbitrary,
  PROPERTY_OPTIONS,
  scenarioArbitrary,
} from "../../test/arbitraries";
import { getExpectedState } from "../../test/referenceModel";
import { runScenario } from "../../test/scenarioRunner";

/** Returns the value of every cell in play order, with null for an empty cell. */
function getCells(game) {
  return getEntryMatrix(game)
    .flat()
    .map((entry) => entry && { points: entry.points, word: entry.word });
}

describe("after random edits, undos, finishes, reopens and relaunches", () => {
  it.each([
    ["cells", getCells],
    ["focusedCell", getFocusedCell],
    ["status", (game) => game.status],
  ])("the stored game has the %s of the reference model", async (key, getValue) => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { storedGame } = await runScenario(scenario);

      expect(getValue(storedGame)).toEqual(getExpectedState(scenario)[key]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("the stored game equals the displayed game", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { displayedGame, storedGame } = await runScenario(scenario);

      expect(storedGame).toEqual(displayedGame);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe("after random edits", () => {
  it("undoing each one restores the empty game", async () => {
    const property = fc.asyncProperty(editScenarioArbitrary, async ({ names, commands }) => {
      const undos = commands.map(() => ({ type: "undo" }));

      const { storedGame } = await runScenario({ names, commands: [...commands, ...undos] });

      expect(storedGame).toMatchObject({ entries: [], currentTurn: 1, activeSeat: 0 });
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("one retry stores every cell, whichever statements failed", async () => {
    const property = fc.asyncProperty(
      editScenarioArbitrary,
      failingStatementsArbitrary,
      async (scenario, failingStatements) => {
        const { storedGame } = await runScenario(scenario, failingStatements);

        expect(getCells(storedGame)).toEqual(getExpectedState(scenario).cells);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
