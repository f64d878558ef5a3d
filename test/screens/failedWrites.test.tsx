import { screen } from "@testing-library/react-native";

import { buildFinishedGame, buildGame } from "../builders";
import {
  enterPoints,
  fillField,
  pressButton,
  runTimer,
  selectMenuItem,
  selectRadio,
} from "../harness/actions";
import { launchApp, launchGame } from "../harness/app";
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
