import { DEFAULT_SETTINGS } from "../../domain/settings";
import { buildFinishedGame, buildGame, repeatTurn } from "../../test/builders";
import { openTestStores } from "../../test/sqliteTestStores";

const SAVED_GAME = buildGame({ turns: [[24, 18]] });
const EDITED_GAME = buildFinishedGame({ names: ["Anna", "Ben"], turns: repeatTurn(50, [30, 9]) });
const NEW_GAME = buildGame({ id: "game-2" });
const DARK_SETTINGS = { ...DEFAULT_SETTINGS, theme: "dark" };

const SAVE_GAME_STATEMENTS = [
  "BEGIN",
  "DELETE FROM games",
  "INSERT INTO games",
  "INSERT INTO players",
  "INSERT INTO score_entries",
  "COMMIT",
];

async function openFilledStores() {
  const stores = await openTestStores();
  await stores.gameStore.saveGame(SAVED_GAME);
  await stores.settingsStore.saveSettings(DEFAULT_SETTINGS);
  return stores;
}

function readAllRows(database) {
  const tables = ["games", "players", "score_entries", "settings"];
  return Promise.all(tables.map((table) => database.getAllAsync(`SELECT * FROM ${table}`, [])));
}

describe.each([
  {
    title: "creating a game",
    statements: SAVE_GAME_STATEMENTS,
    writeValue: ({ gameStore }) => gameStore.saveGame(NEW_GAME),
    readValue: ({ gameStore }) => gameStore.getGame("game-2"),
    expected: NEW_GAME,
  },
  {
    title: "replacing a game",
    statements: SAVE_GAME_STATEMENTS,
    writeValue: ({ gameStore }) => gameStore.saveGame(EDITED_GAME),
    readValue: ({ gameStore }) => gameStore.getGame("game-1"),
    expected: EDITED_GAME,
  },
  {
    title: "deleting a game",
    statements: ["BEGIN", "DELETE FROM games", "COMMIT"],
    writeValue: ({ gameStore }) => gameStore.deleteGame("game-1"),
    readValue: ({ gameStore }) => gameStore.getGame("game-1"),
    expected: null,
  },
  {
    title: "saving the settings",
    statements: ["BEGIN", "INTO settings", "COMMIT"],
    writeValue: ({ settingsStore }) => settingsStore.saveSettings(DARK_SETTINGS),
    readValue: ({ settingsStore }) => settingsStore.getSettings(),
    expected: DARK_SETTINGS,
  },
])("$title", ({ statements, writeValue, readValue, expected }) => {
  it("runs only the statements whose failure is tested", async () => {
    const stores = await openFilledStores();

    expect(await stores.recordStatements(() => writeValue(stores))).toEqual(
      statements.map((statement) => expect.stringContaining(statement)),
    );
  });

  describe.each(statements)("when %s fails", (statement) => {
    let stores;
    let result;
    let previousRows;

    beforeEach(async () => {
      stores = await openFilledStores();
      previousRows = await readAllRows(stores.database);
      stores.failNextStatement(statement);
      [result] = await Promise.allSettled([writeValue(stores)]);
    });

    it("rejects", () => {
      expect(result.status).toBe("rejected");
    });

    it("changes no row", async () => {
      expect(await readAllRows(stores.database)).toEqual(previousRows);
    });

    it("succeeds on a retry", async () => {
      await writeValue(stores);

      expect(await readValue(stores)).toEqual(expected);
    });
  });
});

describe("saving a game on a full disk", () => {
  let database;
  let gameStore;
  let result;

  beforeEach(async () => {
    ({ database, gameStore } = await openFilledStores());
    // SQLite raises a max_page_count below the current page count to that count.
    await database.execAsync("PRAGMA max_page_count = 1");
    [result] = await Promise.allSettled([gameStore.saveGame(EDITED_GAME)]);
  });

  it("rejects", () => {
    expect(result).toMatchObject({ status: "rejected", reason: { code: "SQLITE_FULL" } });
  });

  it("keeps the previous version", async () => {
    expect(await gameStore.getGame("game-1")).toEqual(SAVED_GAME);
  });

  it("does not prevent deleting a game", async () => {
    await gameStore.deleteGame("game-1");

    expect(await gameStore.listGames(10)).toEqual([]);
  });

  it("succeeds on a retry once there is space", async () => {
    await database.execAsync("PRAGMA max_page_count = 1000");

    await gameStore.saveGame(EDITED_GAME);

    expect(await gameStore.getGame("game-1")).toEqual(EDITED_GAME);
  });
});
