import { createGame, finishGame, type Game, type ScoreEntry } from "../domain/game";
import { getInsertStatements } from "../storage/gameStatements";
import { createQueuedDatabase } from "../storage/queuedDatabase";
import type { SqlDatabase } from "../storage/sqlDatabase";

const PLAYER_NAMES = ["Ana", "Ben", "Cy", "Dee", "Grandma", "Zoë"];
const TITLES = ["Sunday game", "", "Cabin weekend", "Club night", "", "Rainy afternoon", ""];
const PLAYER_COUNT_CYCLE = [3, 2, 4, 2];
const RACKS = ["VI", "XE", "AEU", "Q", "NT?", "OO"];
const INSERT_BATCH_SIZE = 200;
const MINUTE_MS = 60_000;
const NEWEST_GAME_AGE_MS = 2 * MINUTE_MS;
const GAME_INTERVAL_MS = 25 * 60 * MINUTE_MS;

type GetRandomInteger = (upperBound: number) => number;

/** A Lehmer generator: the same positive `seed` yields the same games. */
function createRandomGenerator(seed: number): GetRandomInteger {
  let state = seed;
  return (upperBound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % upperBound;
  };
}

/** Game 0 is the most recent. Every tenth game is in progress. */
function createSampleGame(index: number, getRandomInteger: GetRandomInteger): Game {
  const id = `sample-${index + 1}`;
  const playerCount = PLAYER_COUNT_CYCLE[index % PLAYER_COUNT_CYCLE.length];
  const nameOffset = index === 0 ? 0 : getRandomInteger(PLAYER_NAMES.length);
  const playerNames = [...PLAYER_NAMES, ...PLAYER_NAMES].slice(nameOffset).slice(0, playerCount);
  const ageMs = NEWEST_GAME_AGE_MS + index * GAME_INTERVAL_MS;
  const timestamp = new Date(Date.now() - ageMs).toISOString();
  const setup = { title: TITLES[index % TITLES.length], playerNames, timerSeconds: 120 };
  const isInProgress = index % 10 === 0;
  const entryCount = isInProgress ? 6 * playerCount + 1 : (9 + getRandomInteger(6)) * playerCount;

  const entries = Array.from({ length: entryCount }, (_, entryIndex): ScoreEntry => ({
    id: crypto.randomUUID(),
    turn: Math.floor(entryIndex / playerCount) + 1,
    seat: entryIndex % playerCount,
    points: 6 + getRandomInteger(34) + (getRandomInteger(12) === 0 ? 50 : 0),
    word: null,
    updatedAt: timestamp,
  }));
  const game = {
    ...createGame(setup, () => crypto.randomUUID(), timestamp),
    id,
    entries,
    currentTurn: Math.floor(entryCount / playerCount) + 1,
    activeSeat: entryCount % playerCount,
  };
  if (isInProgress) {
    return game;
  }
  const finalRacks = playerNames.map(() => RACKS[getRandomInteger(RACKS.length)]);
  finalRacks[getRandomInteger(playerCount)] = "";
  return finishGame(game, { finalRacks, rackRule: "home" }, timestamp);
}

/** Inserts games with the ids "sample-1" to "sample-<gameCount>" into a migrated `database`. */
export async function insertSampleGames(
  database: SqlDatabase,
  gameCount: number,
  seed: number,
): Promise<void> {
  const getRandomInteger = createRandomGenerator(seed);
  const { runTransaction } = createQueuedDatabase(database);
  const games = Array.from({ length: gameCount }, (_, index) =>
    createSampleGame(index, getRandomInteger),
  );
  for (let start = 0; start < games.length; start += INSERT_BATCH_SIZE) {
    await runTransaction(getInsertStatements(games.slice(start, start + INSERT_BATCH_SIZE)));
  }
}
