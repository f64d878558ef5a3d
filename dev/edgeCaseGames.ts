import {
  createGame,
  type EntryValue,
  finishGame,
  type Game,
  type GameSetup,
  MAX_TURN_COUNT,
} from "../domain/game";
import { getInsertStatements } from "../storage/gameStatements";
import { createQueuedDatabase } from "../storage/queuedDatabase";
import type { SqlDatabase } from "../storage/sqlDatabase";

const HOUR_MS = 3_600_000;

type EdgeCase = GameSetup & {
  id: string;
  /** In play order, from the first cell. */
  values: EntryValue[];
  /** A game with racks is finished. */
  finalRacks?: string[];
};

function createValues(...pointsInPlayOrder: number[]): EntryValue[] {
  return pointsInPlayOrder.map((points) => ({ points, word: null }));
}

/** A 40-character title and four 20-character names. */
const LONGEST_SETUP: GameSetup = {
  title: "Midwinter Family Championship Grand Game",
  playerNames: [
    "Maximiliana Woodward",
    "Bartholomew Hamilton",
    "WILHELMINA MONTAGUES",
    "Christopherssonville",
  ],
  timerSeconds: 600,
};

/** 50 turns with the totals 9950, −4950, 1400 and 0. */
const FULL_GRID_VALUES = Array.from({ length: MAX_TURN_COUNT }, (_, turnIndex) => [
  { points: 199, word: "oxyphenbutazone" },
  ...createValues(-99, 28, turnIndex % 2 === 0 ? 999 : -999),
]).flat();

const SHORT_SETUP = { playerNames: ["Ana", "Ben"], timerSeconds: 120 };
const UNICODE_SETUP = { playerNames: ["🦊 Fox", "ليلى", "דוד", "美咲"], timerSeconds: 120 };
const UNICODE_VALUES = createValues(24, 31, 18, 0, 12, 40, -5, 27, 33);

const EDGE_CASES: EdgeCase[] = [
  { ...LONGEST_SETUP, id: "almost-full", values: FULL_GRID_VALUES.slice(0, -3) },
  {
    ...LONGEST_SETUP,
    id: "full-finished",
    values: FULL_GRID_VALUES,
    finalRacks: ["", "QZJXKWM", "AEIOU??", "WWMMHHV"],
  },
  { ...UNICODE_SETUP, id: "unicode", title: "🎲 Game night", values: UNICODE_VALUES },
  {
    ...UNICODE_SETUP,
    id: "unicode-finished",
    title: "ليلة الكلمات",
    values: UNICODE_VALUES,
    finalRacks: ["Q", "", "AE", "12"],
  },
  {
    ...SHORT_SETUP,
    id: "tie",
    title: "Tied game",
    playerNames: ["Ana", "Ben", "Cy"],
    values: createValues(24, 30, 12, 36, 30, 20),
    finalRacks: ["", "", ""],
  },
  {
    ...LONGEST_SETUP,
    id: "four-way-tie",
    values: createValues(20, 20, 20, 20),
    finalRacks: ["", "", "", ""],
  },
  { ...LONGEST_SETUP, id: "full", values: FULL_GRID_VALUES },
  { ...SHORT_SETUP, id: "empty", title: "", values: [] },
  { ...SHORT_SETUP, id: "empty-finished", title: "No turns", values: [], finalRacks: ["", ""] },
  {
    ...SHORT_SETUP,
    id: "timer-off",
    title: "No timer",
    timerSeconds: 0,
    values: createValues(24, 18, 0, 31, 12),
  },
  {
    ...SHORT_SETUP,
    id: "markup",
    title: "<i>A&B</i>",
    playerNames: ["<i>A&B</i>", "Ben"],
    values: createValues(24, 18),
  },
];

function createEdgeCaseGame({ id, values, finalRacks, ...setup }: EdgeCase, index: number): Game {
  const timestamp = new Date(Date.now() - (index + 1) * HOUR_MS).toISOString();
  const playerCount = setup.playerNames.length;
  const focusIndex = Math.min(values.length, MAX_TURN_COUNT * playerCount - 1);
  const game: Game = {
    ...createGame(setup, () => crypto.randomUUID(), timestamp),
    id,
    currentTurn: Math.floor(focusIndex / playerCount) + 1,
    activeSeat: focusIndex % playerCount,
    entries: values.map((value, entryIndex) => ({
      ...value,
      id: crypto.randomUUID(),
      turn: Math.floor(entryIndex / playerCount) + 1,
      seat: entryIndex % playerCount,
      updatedAt: timestamp,
    })),
  };
  return finalRacks ? finishGame(game, { finalRacks, rackRule: "home" }, timestamp) : game;
}

/** Inserts the games of `EDGE_CASES` into a migrated `database`, the first as the most recent. */
export function insertEdgeCaseGames(database: SqlDatabase): Promise<void> {
  const games = EDGE_CASES.map(createEdgeCaseGame);
  return createQueuedDatabase(database).runTransaction(getInsertStatements(games));
}
