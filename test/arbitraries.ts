import fc from "fast-check";

import { type Command, POINTS_BY_RACK, type Scenario } from "./referenceModel";

/** A fixed seed makes every run generate the same cases. */
export const PROPERTY_OPTIONS = { seed: 20_270_103, numRuns: 60 };

const MAX_COMMAND_COUNT = 40;

const namesArbitrary = fc.shuffledSubarray(["Ana", "Ben", "Cy", "Dee"], { minLength: 2 });

// The small ranges make ties, corrections and the end of the grid frequent.
const pointsArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(0, 2, -2), weight: 4 },
  { arbitrary: fc.integer({ min: -999, max: 999 }), weight: 1 },
);
const turnArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(1, 2, 50), weight: 4 },
  { arbitrary: fc.integer({ min: 1, max: 50 }), weight: 1 },
);

function createEditArbitrary(seatCount: number): fc.Arbitrary<Command> {
  const value = fc.record({ points: pointsArbitrary, word: fc.constantFrom(null, "quiz") });
  return fc.record({
    type: fc.constant("edit"),
    cell: fc.oneof(
      fc.constant("focused"),
      fc.record({ turn: turnArbitrary, seat: fc.nat(seatCount - 1) }),
    ),
    value: fc.option(value, { freq: 4 }),
  });
}

/** Generates valid racks: all empty, none empty, or one empty. */
function createFinishArbitrary(seatCount: number): fc.Arbitrary<Command> {
  const length = { minLength: seatCount, maxLength: seatCount };
  const allEmpty = fc.array(fc.constant(""), length);
  const noneEmpty = fc.array(fc.constantFrom(...Object.keys(POINTS_BY_RACK)), length);
  const oneEmpty = fc
    .tuple(noneEmpty, fc.nat(seatCount - 1))
    .map(([racks, outSeat]) => racks.map((rack, seat) => (seat === outSeat ? "" : rack)));
  return fc.record({
    type: fc.constant("finish"),
    ending: fc.record({
      finalRacks: fc.oneof(allEmpty, noneEmpty, oneEmpty),
      rackRule: fc.constantFrom("home", "club"),
    }),
  });
}

function createCommandArbitrary(seatCount: number): fc.Arbitrary<Command> {
  return fc.oneof(
    { arbitrary: createEditArbitrary(seatCount), weight: 14 },
    { arbitrary: fc.constant({ type: "undo" }), weight: 4 },
    { arbitrary: createFinishArbitrary(seatCount), weight: 1 },
    { arbitrary: fc.constant({ type: "reopen" }), weight: 3 },
    { arbitrary: fc.constant({ type: "relaunch" }), weight: 2 },
  );
}

function createScenarioArbitrary(
  createArbitrary: (seatCount: number) => fc.Arbitrary<Command>,
): fc.Arbitrary<Scenario> {
  return namesArbitrary.chain((names) =>
    fc
      .array(createArbitrary(names.length), { maxLength: MAX_COMMAND_COUNT, size: "max" })
      .map((commands) => ({ names, commands })),
  );
}

export const scenarioArbitrary = createScenarioArbitrary(createCommandArbitrary);

export const editScenarioArbitrary = createScenarioArbitrary(createEditArbitrary);

export const finishedScenarioArbitrary = scenarioArbitrary.chain(({ names, commands }) =>
  createFinishArbitrary(names.length).map((finish) => ({ names, commands: [...commands, finish] })),
);

/** For each command, a fragment of the SQL statement that fails, or null when none fails. */
export const failingStatementsArbitrary = fc.array(
  fc.constantFrom(
    null,
    "BEGIN",
    "DELETE",
    "INTO games",
    "INTO players",
    "INTO score_entries",
    "COMMIT",
  ),
  { minLength: MAX_COMMAND_COUNT, maxLength: MAX_COMMAND_COUNT },
);
