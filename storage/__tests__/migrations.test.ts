import { openTestDatabase } from "../../test/sqliteTestStores";
import { migrateDatabase } from "../migrations";

async function readTableNames(database) {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name";
  return (await database.getAllAsync(sql, [])).map((row) => row.name);
}

describe("migrateDatabase", () => {
  it("creates the tables of an empty database", async () => {
    const { database } = openTestDatabase();

    await migrateDatabase(database);

    expect(await readTableNames(database)).toEqual([
      "games",
      "players",
      "score_entries",
      "settings",
    ]);
  });

  it("only reads the version of a current database", async () => {
    const { database, recordStatements } = openTestDatabase();
    await migrateDatabase(database);

    expect(await recordStatements(() => migrateDatabase(database))).toEqual([
      "PRAGMA user_version",
    ]);
  });

  it("rolls back the earlier tables of a migration whose last table fails", async () => {
    const { database } = openTestDatabase();
    await database.execAsync("CREATE TABLE settings (value TEXT)");

    await Promise.allSettled([migrateDatabase(database)]);

    expect(await readTableNames(database)).toEqual(["settings"]);
  });

  describe.each(["BEGIN", "CREATE TABLE games", "PRAGMA user_version = 1", "COMMIT"])(
    "when %s fails",
    (statement) => {
      let database;
      let result;

      beforeEach(async () => {
        const testDatabase = openTestDatabase();
        database = testDatabase.database;
        testDatabase.failNextStatement(statement);
        [result] = await Promise.allSettled([migrateDatabase(database)]);
      });

      it("rejects", () => {
        expect(result.status).toBe("rejected");
      });

      it("creates no table", async () => {
        expect(await readTableNames(database)).toEqual([]);
      });

      it("keeps the version", async () => {
        expect(await database.getAllAsync("PRAGMA user_version", [])).toEqual([
          { user_version: 0 },
        ]);
      });

      it("succeeds on a retry", async () => {
        await migrateDatabase(database);

        expect(await readTableNames(database)).toContain("games");
      });
    },
  );
});
