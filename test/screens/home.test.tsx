import { fireEventAsync, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { buildFinishedGame, buildGame, TIMESTAMP } from "../builders";
import {
  doublePressButton,
  enterPoints,
  performAccessibilityAction,
  pressButton,
  pressKeys,
  runTimer,
} from "../harness/actions";
import { createApp, launchApp, relaunchApp, renderApp } from "../harness/app";
import { advanceTime } from "../harness/clock";
import { scrollList } from "../harness/device";
import { createFakeServices } from "../harness/fakeServices";
import { rejectCalls, suspendCalls } from "../harness/faults";
import { getButton, getHeading, getName, listAlerts, listNames } from "../harness/queries";
import { openTestStores } from "../sqliteTestStores";

const SUNDAY_GAME = buildGame({ id: "sunday", title: "Sunday", turns: [[24, 18], [30]] });
const FRIDAY_GAME = buildGame({
  id: "friday",
  title: "Friday",
  updatedAt: "2027-01-01T12:00:00.000Z",
});

/** Builds "Game 1" to "Game `gameCount`", newest first. */
function buildGames(gameCount: number) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({
      id: `game-${index + 1}`,
      title: `Game ${index + 1}`,
      updatedAt: new Date(Date.parse(TIMESTAMP) - index * 1000).toISOString(),
    }),
  );
}

/** The list positions its items absolutely, so their order in the tree is arbitrary. */
function getListOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getListOffset(element.parent);
}

function listTitles() {
  return screen
    .queryAllByLabelText(/, (In progress|Finished),/)
    .sort((first, second) => getListOffset(first) - getListOffset(second))
    .map((card) => getName(card).split(",")[0]);
}

/** Sends the event of a recognized swipe. The browser tests cover the gesture itself. */
async function swipeCard(title: string) {
  await fireEventAsync(getButton(title), "swipeableOpenStartDrag");
}

describe("the list of games", () => {
  it("shows the empty message and no games on a fresh install", async () => {
    await launchApp();

    expect(getHeading("No games yet. Start a new one.")).toBeVisible();
    expect(listTitles()).toEqual([]);
  });

  it("shows the status, totals, leader, turn and time of a game in progress", async () => {
    await launchApp({ games: [SUNDAY_GAME] });

    expect(getButton("Sunday")).toHaveAccessibleName(
      "Sunday, In progress, Ana 54, Ben 18, Ana leads by 36 · Turn 2, 5 min ago",
    );
  });

  it("includes leftover tiles in the totals of a finished game", async () => {
    await launchApp({ games: [buildFinishedGame({ turns: [[404, 406]], racks: ["", "AE"] })] });

    expect(getButton("Word game")).toHaveAccessibleName(
      "Word game, Finished, Ana 406, Ben 404, Ana won by 2 · 1 turn, 5 min ago",
    );
  });

  it("updates the last-updated time while it is shown", async () => {
    await launchApp({ games: [SUNDAY_GAME] });

    await advanceTime(60_000);

    expect(getButton("Sunday")).toHaveAccessibleName(/6 min ago$/);
  });

  it("moves a game to the top after an entry", async () => {
    await launchApp({ games: [SUNDAY_GAME, FRIDAY_GAME] });
    await pressButton("Friday");
    await enterPoints("7");

    await pressButton("Back");

    expect(listTitles()).toEqual(["Friday", "Sunday"]);
  });

  it("keeps its order after a game was opened and its timer has run", async () => {
    await launchApp({ games: [FRIDAY_GAME, SUNDAY_GAME] });
    await pressButton("Friday");
    await runTimer(5000);

    await pressButton("Back");

    expect(listTitles()).toEqual(["Sunday", "Friday"]);
  });

  it("shows a loading state instead of the empty message during a slow read", async () => {
    const app = createApp();
    suspendCalls(app.gameStore, "listGames");

    await renderApp(app);

    expect(screen.getByText("Loading…")).toBeVisible();
    expect(screen.queryByText(/No games yet/)).toBeNull();
  });

  it("loads on Retry after a failed read", async () => {
    const app = createApp({ games: [SUNDAY_GAME] });
    const restoreReads = rejectCalls(app.gameStore, "listGames");
    await renderApp(app);
    restoreReads();

    await pressButton("Retry");

    expect(listTitles()).toEqual(["Sunday"]);
  });
});

describe("paging", () => {
  it("reads only the first page at launch", async () => {
    const app = createApp({ games: buildGames(100) });
    const listGames = jest.spyOn(app.gameStore, "listGames");

    await renderApp(app);

    expect(listGames.mock.calls).toEqual([[20]]);
  });

  it("does not render a loaded game that is far below the viewport", async () => {
    await launchApp({ games: buildGames(20) });

    expect(listNames(/^Game (1|20),/)).toEqual([expect.stringMatching(/^Game 1,/)]);
  });

  it("appends the next page near the end of the list", async () => {
    await launchApp({ games: buildGames(25) });

    await scrollList(getButton("Game 1"), 14);
    await scrollList(getButton("Game 16"), 19);

    expect(getButton("Game 25")).toBeOnTheScreen();
  });

  it("loads no page while another screen is shown", async () => {
    const { gameStore } = await launchApp({ games: buildGames(25) });
    const firstCard = getButton("Game 1");
    await pressButton("Settings");
    const listGames = jest.spyOn(gameStore, "listGames");

    await scrollList(firstCard, 14);

    expect(listGames).not.toHaveBeenCalled();
  });

  it("keeps the loaded pages after a visit to another screen", async () => {
    await launchApp({ games: buildGames(25) });
    await scrollList(getButton("Game 1"), 14);
    await scrollList(getButton("Game 16"), 19);

    await pressButton("Settings");
    await pressButton("Back");

    expect(getButton("Game 25")).toBeOnTheScreen();
  });
});

describe("deleting a game", () => {
  it("removes a swiped game from SQLite, so that it is gone after a relaunch", async () => {
    const stores = await openTestStores();
    await stores.gameStore.saveGame(SUNDAY_GAME);
    await stores.gameStore.saveGame(FRIDAY_GAME);
    const app = { ...stores, services: createFakeServices(stores) };
    await renderApp(app);

    await swipeCard("Sunday");
    await pressButton("Delete");
    await relaunchApp(app);

    expect(listTitles()).toEqual(["Friday"]);
    expect(await stores.database.getAllAsync("SELECT * FROM score_entries", [])).toEqual([]);
  });

  it("asks for confirmation on a long press", async () => {
    const { services } = await launchApp({ games: [SUNDAY_GAME] });

    await fireEventAsync(getButton("Sunday"), "longPress");

    expect(services.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Delete “Sunday”?", isDestructive: true }),
    );
  });

  it("is a screen-reader action", async () => {
    await launchApp({ games: [SUNDAY_GAME, FRIDAY_GAME] });

    await performAccessibilityAction(getButton("Sunday"), "Delete");

    expect(listTitles()).toEqual(["Friday"]);
  });

  it("keeps the game when the user cancels", async () => {
    const { services } = await launchApp({ games: [SUNDAY_GAME] });
    services.confirmAction.mockResolvedValue(false);

    await fireEventAsync(getButton("Sunday"), "longPress");

    expect(listTitles()).toEqual(["Sunday"]);
  });

  it("keeps the game and shows the error when the write fails", async () => {
    const { gameStore } = await launchApp({ games: [SUNDAY_GAME] });
    rejectCalls(gameStore, "deleteGame");

    await fireEventAsync(getButton("Sunday"), "longPress");

    expect(listAlerts()).toEqual(["Couldn't save — try again"]);
    expect(listTitles()).toEqual(["Sunday"]);
  });
});

describe("navigation", () => {
  it.each(["New game", "Dictionary", "Settings", "Player records", "Sunday"])(
    "opens one screen after a double press on %s",
    async (name) => {
      await launchApp({ games: [SUNDAY_GAME] });

      await doublePressButton(name);
      await pressButton("Back");

      expect(getHeading("Tallyword")).toBeVisible();
    },
  );

  it("goes back one screen after a double press on Back", async () => {
    await launchApp({ url: "/settings" });
    await pressButton("Word list and licenses");

    await pressKeys("Back", "Back");

    expect(getHeading("Settings")).toBeVisible();
  });
});
