import { DEFAULT_SETTINGS } from "../../domain/settings";
import { buildGame } from "../../test/builders";
import { openTestStores } from "../../test/sqliteTestStores";

describe("overlapping operations", () => {
  it("run one transaction at a time across both stores", async () => {
    const { gameStore, settingsStore, recordStatements } = await openTestStores();

    const statements = await recordStatements(() =>
      Promise.all([gameStore.saveGame(buildGame()), settingsStore.saveSettings(DEFAULT_SETTINGS)]),
    );

    const transactionStatements = statements.filter((sql) => /^(BEGIN|COMMIT)/.test(sql));
    expect(transactionStatements).toEqual(["BEGIN", "COMMIT", "BEGIN", "COMMIT"]);
  });

  it("leave the last of several saves of one game", async () => {
    const { gameStore } = await openTestStores();
    const games = [24, 30, 18].map((points) => buildGame({ turns: [[points]] }));

    await Promise.all(games.map((game) => gameStore.saveGame(game)));

    expect(await gameStore.getGame("game-1")).toMatchObject({ entries: [{ points: 18 }] });
  });

  it("reject only the write that failed", async () => {
    const { gameStore, failNextStatement } = await openTestStores();
    failNextStatement("COMMIT");

    const results = await Promise.allSettled([
      gameStore.saveGame(buildGame({ id: "a" })),
      gameStore.saveGame(buildGame({ id: "b" })),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });

  it("give a read no uncommitted changes", async () => {
    const { database, gameStore, failNextStatement } = await openTestStores();
    await gameStore.saveGame(buildGame());
    const { runAsync } = database;
    let readDuringTransaction;
    jest.spyOn(database, "runAsync").mockImplementationOnce(async (sql, parameters) => {
      await runAsync(sql, parameters);
      readDuringTransaction = gameStore.getGame("game-1");
    });
    failNextStatement("COMMIT");

    await Promise.allSettled([gameStore.deleteGame("game-1")]);

    await expect(readDuringTransaction).resolves.toMatchObject({ id: "game-1" });
  });
});
