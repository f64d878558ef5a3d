import { readFileSync, writeFileSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import { openSqliteStores } from "../../storage/sqliteStores";
import { buildFinishedGame, buildGame, buildSummary } from "../builders";
import { createDatabasePath, executeSql } from "../databaseFiles";
import {
  enterPoints,
  fillField,
  pressButton,
  runTimer,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { createApp, launchApp, launchGame, renderApp } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { setAppState } from "../harness/device";
import { rejectCalls, suspendCalls } from "../harness/faults";
import {
  getButton,
  getByName,
  getByRole,
  getHeading,
  listAlerts,
  listNames,
  listTotals,
} from "../harness/queries";
import { openNodeDatabase } from "../nodeDatabase";
import { openTestDatabase } from "../sqliteTestStores";

const SAVE_ERROR = "Couldn't save — try again";

async function launchWithFailingWrites(game = buildGame()) {
  const app = await launchGame(game);
  return { ...app, restoreWrites: rejectCalls(app.gameStore, "saveGame") };
}

async function launchWithUnsavedEntry() {
  const app = await launchWithFailingWrites();
  await enterPoints("24");
  return app;
}

function createAppOnDatabase(filePath: string) {
  const app = createApp();
  app.services.openStores.mockImplementation(() => openSqliteStores(openNodeDatabase(filePath)));
  return app;
}

describe("an entry whose write has failed", () => {
  it("shows the error and stays on screen, marked unsaved", async () => {
    await launchWithUnsavedEntry();

    await advanceTime(60_000);

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getButton("Ana, turn 1, 24 points, unsaved")).toHaveTextContent(/Unsaved/);
  });

  it("counts in the totals", async () => {
    await launchWithUnsavedEntry();

    expect(listTotals()).toEqual(["Ana, total 24", "Ben, total 0"]);
  });

  it.each([
    ["Retry", () => pressButton("Retry")],
    ["the next edit", () => enterPoints("7")],
    ["a return to the foreground", () => setAppState("active")],
  ])("is saved by %s", async (_, retryWrite) => {
    const { restoreWrites } = await launchWithUnsavedEntry();
    restoreWrites();

    await retryWrite();

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 24 points"]);
    expect(listAlerts()).toEqual([]);
  });

  it("stays marked until the retry has committed", async () => {
    const { gameStore } = await launchWithUnsavedEntry();
    suspendCalls(gameStore, "saveGame");

    await pressButton("Retry");

    expect(listNames("Ana, turn 1")).toEqual(["Ana, turn 1, 24 points, unsaved"]);
  });

  it("shows the error in the table view", async () => {
    await launchWithFailingWrites();
    await selectMenuItem("Table view");

    await enterPoints("24");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
  });

  it("announces the error once in the table view", async () => {
    const { services } = await launchWithFailingWrites();
    await selectMenuItem("Table view");

    await enterPoints("24");

    expect(services.announceText.mock.calls).toEqual([
      ["Ana, total 24. Ben to play."],
      [SAVE_ERROR],
    ]);
  });
});

describe("leaving with an unsaved entry", () => {
  it("stays in the game when the user cancels", async () => {
    const { services } = await launchWithUnsavedEntry();
    services.confirmAction.mockResolvedValue(false);

    await pressButton("Back");

    expect(services.confirmAction.mock.calls).toMatchObject([[{ title: "Leave without saving?" }]]);
    expect(getButton("Ana, turn 1, 24 points, unsaved")).toBeVisible();
  });

  it("goes Home without a further error when the user confirms", async () => {
    await launchWithUnsavedEntry();

    await pressButton("Back");

    expect(getButton("Word game, In progress, Ana 0, Ben 0")).toBeVisible();
    expect(listAlerts()).toEqual([]);
  });

  it("saves without a question when writes work again", async () => {
    const { services, restoreWrites } = await launchWithUnsavedEntry();
    restoreWrites();

    await pressButton("Back");

    expect(getButton("Word game, In progress, Ana 24, Ben 0")).toBeVisible();
    expect(services.confirmAction).not.toHaveBeenCalled();
  });

  it("waits for a slow write, so that Home shows the entry", async () => {
    const { gameStore } = await launchGame();
    const resumeWrites = suspendCalls(gameStore, "saveGame");
    await enterPoints("24");

    await pressButton("Back");
    await resumeWrites();

    expect(getButton("Word game, In progress, Ana 24, Ben 0")).toBeVisible();
  });
});

describe("other failed writes", () => {
  it("keeps the typed names of a new game", async () => {
    const { gameStore } = await launchApp({ url: "/new-game" });
    rejectCalls(gameStore, "saveGame");
    await fillField("Player 1 name", "Ana");

    await pressButton("Start");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getByName("Player 1 name")).toHaveDisplayValue("Ana");
  });

  it("removes the error when a second Start succeeds", async () => {
    const { gameStore } = await launchApp({ url: "/new-game" });
    const restoreWrites = rejectCalls(gameStore, "saveGame");
    await pressButton("Start");
    restoreWrites();

    await pressButton("Start");

    expect(getHeading("Word game")).toBeVisible();
    expect(listAlerts()).toEqual([]);
  });

  it("announces each of two identical failures", async () => {
    const { gameStore, services } = await launchApp({ url: "/new-game" });
    rejectCalls(gameStore, "saveGame");

    await pressButton("Start");
    await pressButton("Start");

    expect(services.announceText.mock.calls).toEqual([[SAVE_ERROR], [SAVE_ERROR]]);
  });

  it("keeps the typed names of a rename", async () => {
    await launchWithFailingWrites();
    await selectMenuItem("Rename players");
    await fillField("Player 1 name", "Dee");

    await pressButton("Save");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getByName("Player 1 name")).toHaveDisplayValue("Dee");
  });

  it("keeps the typed racks of a finish", async () => {
    await launchWithFailingWrites();
    await selectMenuItem("Finish game");
    await fillField("Ben’s leftover tiles", "AE");

    await pressButton("Finish game");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getByName("Ben’s leftover tiles")).toHaveDisplayValue("AE");
  });

  it("keeps the chosen timer length", async () => {
    await launchWithFailingWrites();
    await selectMenuItem("Timer length");
    await pressButton("Longer timer");

    await pressButton("Save");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(screen.getByText("02:30")).toBeVisible();
  });

  it("leaves a game finished when reopening fails", async () => {
    await launchWithFailingWrites(buildFinishedGame());

    await selectMenuItem("Reopen game");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getButton("Results")).toBeVisible();
  });

  it("reports a timer that could not be saved on the way Home", async () => {
    const { gameStore } = await launchGame();
    await runTimer(5000);
    rejectCalls(gameStore, "saveGame");

    await pressButton("Back");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
  });

  it("keeps a changed setting", async () => {
    const { settingsStore } = await launchApp({ url: "/settings" });
    rejectCalls(settingsStore, "saveSettings");

    await selectRadio("Dark");

    expect(listAlerts()).toEqual([SAVE_ERROR]);
    expect(getByRole("radio", "Dark")).toBeChecked();
  });

  it("saves a changed setting on Retry", async () => {
    const { settingsStore } = await launchApp({ url: "/settings" });
    const restoreWrites = rejectCalls(settingsStore, "saveSettings");
    await selectRadio("Dark");
    restoreWrites();

    await pressButton("Retry");

    expect(await settingsStore.getSettings()).toMatchObject({ theme: "dark" });
  });
});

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
