import { copyFileSync, readFileSync, writeFileSync } from "node:fs";

import { DEFAULT_SETTINGS } from "../../domain/settings";
import { buildGame, repeatTurn } from "../../test/builders";
import { createDatabasePath, executeSql } from "../../test/databaseFiles";
import { openNodeDatabase } from "../../test/nodeDatabase";
import { openTestStores } from "../../test/sqliteTestStores";
import { NewerSchemaError } from "../migrations";
import { openSqliteStores } from "../sqliteStores";

const PAGE_SIZE = 4096;
const GAME = buildGame({ turns: [[0, null], ...repeatTurn(5, [24, 18])], timerRemaining: 84 });

/** Opens the stores at `filePath`, returns the result of `operation`, and closes the database. */
async function runWithStores(filePath, operation) {
  const stores = await openTestStores(filePath);
  try {
    return await operation(stores);
  } finally {
    await stores.database.closeAsync();
  }
}

async function createFileWithGame() {
  const filePath = createDatabasePath();
  await runWithStores(filePath, ({ gameStore }) => gameStore.saveGame(GAME));
  return filePath;
}

function loadGame(filePath) {
  return runWithStores(filePath, ({ gameStore }) => gameStore.getGame(GAME.id));
}

describe("a reopened file", () => {
  it("has the same scores, focus and timer", async () => {
    const filePath = await createFileWithGame();

    expect(await loadGame(filePath)).toEqual(GAME);
  });

  it("has the saved settings", async () => {
    const filePath = createDatabasePath();
    await runWithStores(filePath, ({ settingsStore }) =>
      settingsStore.saveSettings({ ...DEFAULT_SETTINGS, theme: "dark" }),
    );

    const settings = await runWithStores(filePath, (stores) => stores.settingsStore.getSettings());

    expect(settings.theme).toBe("dark");
  });

  it("has no entries of a game that was deleted in a later connection", async () => {
    const filePath = await createFileWithGame();
    await runWithStores(filePath, ({ gameStore }) => gameStore.deleteGame(GAME.id));

    const rows = await runWithStores(filePath, ({ database }) =>
      database.getAllAsync("SELECT * FROM score_entries", []),
    );

    expect(rows).toEqual([]);
  });

  it("has a game that was committed by a connection that never closed", async () => {
    const filePath = createDatabasePath();
    const copyPath = createDatabasePath();
    await runWithStores(filePath, async ({ gameStore }) => {
      await gameStore.saveGame(GAME);
      // The files of an open connection are what a terminated process leaves behind.
      copyFileSync(filePath, copyPath);
      copyFileSync(`${filePath}-wal`, `${copyPath}-wal`);
    });

    expect(await loadGame(copyPath)).toEqual(GAME);
  });
});

describe.each([
  ["an overwritten header", (bytes) => bytes.fill(0xff, 0, 100), "SQLITE_NOTADB"],
  ["overwritten table pages", (bytes) => bytes.fill(0xff, PAGE_SIZE), "SQLITE_CORRUPT"],
  ["missing pages", (bytes) => bytes.subarray(0, 2 * PAGE_SIZE), "SQLITE_CORRUPT"],
])("a file with %s", (_, corruptBytes, code) => {
  async function createCorruptFile() {
    const filePath = await createFileWithGame();
    writeFileSync(filePath, corruptBytes(readFileSync(filePath)));
    return filePath;
  }

  it("causes an error instead of a missing game", async () => {
    const filePath = await createCorruptFile();

    await expect(loadGame(filePath)).rejects.toMatchObject({ code });
  });

  it("is neither deleted nor changed by an attempt to open it and save", async () => {
    const filePath = await createCorruptFile();
    const previousContent = readFileSync(filePath, "hex");

    await Promise.allSettled([
      runWithStores(filePath, ({ gameStore }) => gameStore.saveGame(GAME)),
    ]);

    expect(readFileSync(filePath, "hex")).toBe(previousContent);
  });
});

describe("a file with a newer schema version", () => {
  let filePath;

  beforeEach(async () => {
    filePath = createDatabasePath();
    await executeSql(filePath, "CREATE TABLE leagues (id TEXT); PRAGMA user_version = 1000");
  });

  it("causes a NewerSchemaError", async () => {
    await expect(openTestStores(filePath)).rejects.toBeInstanceOf(NewerSchemaError);
  });

  it("is neither deleted nor changed", async () => {
    const previousContent = readFileSync(filePath, "hex");

    await Promise.allSettled([openTestStores(filePath)]);

    expect(readFileSync(filePath, "hex")).toBe(previousContent);
  });

  it("has its connection closed", async () => {
    const database = openNodeDatabase(filePath);
    const closeAsync = jest.spyOn(database, "closeAsync");

    await Promise.allSettled([openSqliteStores(database)]);

    expect(closeAsync).toHaveBeenCalledTimes(1);
  });
});
