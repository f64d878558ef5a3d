import { readFileSync } from "node:fs";
import { join } from "node:path";

import { getTotals } from "../../domain/standings";
import { createDatabasePath, executeSql } from "../../test/databaseFiles";
import { openTestStores } from "../../test/sqliteTestStores";

const FIXTURE_SQL = readFileSync(join(__dirname, "fixtures/schemaVersion1.sql"), "utf8");

/** Returns the definition of each table and index, with whitespace collapsed. */
async function readSchema(database) {
  const rows = await database.getAllAsync(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name",
    [],
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, " "));
}

// Every release must pass these tests. `toMatchObject` allows the fields that later versions add.
describe("a database of schema version 1", () => {
  let stores;

  beforeEach(async () => {
    const filePath = createDatabasePath();
    await executeSql(filePath, FIXTURE_SQL);
    stores = await openTestStores(filePath);
  });

  afterEach(() => stores.database.closeAsync());

  it("keeps a game in progress", async () => {
    expect(await stores.gameStore.getGame("game-1")).toMatchObject({
      title: "",
      status: "in_progress",
      currentTurn: 2,
      activeSeat: 1,
      timerSeconds: 120,
      timerRemaining: 84,
      rackRule: null,
      createdAt: "2027-01-03T12:00:00.000Z",
      updatedAt: "2027-01-03T12:04:00.000Z",
      finishedAt: null,
      players: [
        { id: "player-1", name: "Zoë", finalRack: "" },
        { id: "player-2", name: "Player 2", finalRack: "" },
        { id: "player-3", name: "李明", finalRack: "" },
      ],
      entries: [
        { id: "entry-1", turn: 1, seat: 0, points: 22, word: "quiz" },
        { id: "entry-2", turn: 1, seat: 2, points: 0, word: null },
        { id: "entry-3", turn: 2, seat: 0, points: -5, updatedAt: "2027-01-03T12:04:00.000Z" },
      ],
    });
  });

  it("keeps a finished game", async () => {
    expect(await stores.gameStore.getGame("game-2")).toMatchObject({
      title: "Club night 🎲",
      status: "finished",
      timerSeconds: 0,
      rackRule: "club",
      finishedAt: "2027-01-02T19:00:00.000Z",
      players: [
        { name: "Ana", finalRack: "" },
        { name: "Ben", finalRack: "AE?" },
      ],
      entries: [{ points: 404 }, { points: 406 }],
    });
  });

  it("keeps the totals of every game", async () => {
    expect((await stores.gameStore.listGames(10)).map(getTotals)).toEqual([
      [17, 0, 0],
      [408, 406],
    ]);
  });

  it("keeps the settings", async () => {
    expect(await stores.settingsStore.getSettings()).toMatchObject({
      theme: "dark",
      sound: false,
      haptics: true,
      defaultTimerSeconds: 90,
      resetTimerOnAdvance: true,
      defaultRackRule: "club",
    });
  });

  it("is migrated to the schema of a new database", async () => {
    const newStores = await openTestStores();

    expect(await readSchema(stores.database)).toEqual(await readSchema(newStores.database));
  });
});
