import { readFileSync, writeFileSync } from "node:fs";

import { openSqliteStores } from "../../storage/sqliteStores";
import { buildGame, buildSummary } from "../builders";
import { createDatabasePath, executeSql } from "../databaseFiles";
import { pressButton } from "../harness/actions";
import { createApp, launchApp, renderApp } from "../harness/app";
import { rejectCalls } from "../harness/faults";
import { getButton, getHeading, listTotals } from "../harness/queries";
import { openNodeDatabase } from "../nodeDatabase";
import { openTestDatabase } from "../sqliteTestStores";

function createAppOnDatabase(filePath: string) {
  const app = createApp();
  app.services.openStores.mockImplementation(() => openSqliteStores(openNodeDatabase(filePath)));
  return app;
}

describe("a database that cannot be opened", () => {
  it("shows an error for a corrupt file, also after Retry", async () => {
    const filePath = createDatabasePath();
    writeFileSync(filePath, "This file is not a SQLite database.");

    await renderApp(createAppOnDatabase(filePath));
    await pressButton("Retry");

    expect(getHeading("Couldn’t open your games")).toBeVisible();
  });

  it("leaves a corrupt file unchanged", async () => {
    const filePath = createDatabasePath();
    writeFileSync(filePath, "This file is not a SQLite database.");

    await renderApp(createAppOnDatabase(filePath));
    await pressButton("Retry");

    expect(readFileSync(filePath, "utf8")).toBe("This file is not a SQLite database.");
  });

  it("asks for an update when the schema is newer", async () => {
    const filePath = createDatabasePath();
    await executeSql(filePath, "PRAGMA user_version = 999");

    await renderApp(createAppOnDatabase(filePath));

    expect(getHeading("Update Tallyword")).toBeVisible();
    expect(getButton("Retry")).toBeVisible();
  });

  it("opens on Retry after a failed migration", async () => {
    const filePath = createDatabasePath();
    const { database, failNextStatement } = openTestDatabase(filePath);
    failNextStatement("PRAGMA user_version =");
    const app = createAppOnDatabase(filePath);
    app.services.openStores.mockImplementationOnce(() => openSqliteStores(database));
    await renderApp(app);

    await pressButton("Retry");

    expect(getHeading("No games yet. Start a new one.")).toBeVisible();
  });

  it("does not leave the splash screen over the error", async () => {
    const app = createApp();
    rejectCalls(app.services, "openStores");

    await renderApp(app);

    expect(app.services.hideSplashScreen).toHaveBeenCalled();
  });
});

describe("a render error", () => {
  async function launchWithRenderError() {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    const app = createApp({ games: [buildGame()] });
    jest
      .spyOn(app.gameStore, "listGames")
      .mockResolvedValueOnce([{ ...buildSummary(), updatedAt: "invalid" }]);
    await renderApp(app);
  }

  it("shows an error screen", async () => {
    await launchWithRenderError();

    expect(getHeading("Something went wrong")).toBeVisible();
  });

  it("recovers on Retry", async () => {
    await launchWithRenderError();

    await pressButton("Retry");

    expect(getButton("Word game")).toBeVisible();
  });
});

describe("a link", () => {
  it.each([
    ["/game/missing", "Game not found"],
    ["/game/missing/results", "Game not found"],
    ["/new-game?rematchGameId=missing", "Game not found"],
    ["/player-statistics/missing", "This player has no finished games"],
    ["/unknown", "Page not found"],
  ])("to %s shows %p", async (url, expectedHeading) => {
    await launchApp({ url });

    expect(getHeading(expectedHeading)).toBeVisible();
  });

  it.each(["/game/missing", "/unknown"])("to %s leads Home", async (url) => {
    await launchApp({ url });

    await pressButton("Go to Home");

    expect(getHeading("Tallyword")).toBeVisible();
  });

  it("to the results of a game in progress opens one Scoreboard", async () => {
    await launchApp({ games: [buildGame()], url: "/game/game-1/results" });

    await pressButton("Back");

    expect(getHeading("Tallyword")).toBeVisible();
  });

  it("to a game whose read has failed opens it on Retry", async () => {
    const app = createApp({ games: [buildGame()] });
    const restoreReads = rejectCalls(app.gameStore, "getGame");
    await renderApp(app, "/game/game-1");
    restoreReads();

    await pressButton("Retry");

    expect(listTotals()).toEqual(["Ana, total 0", "Ben, total 0"]);
  });
});
