import { buildFinishedGame, buildGame } from "../builders";
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  selectMenuItem,
} from "../harness/actions";
import { launchApp } from "../harness/app";
import { rejectCalls } from "../harness/faults";
import { getButton, getHeading, listNames } from "../harness/queries";

const WON_GAME = buildFinishedGame({
  id: "won",
  title: "Sunday",
  turns: [
    [40, 10],
    [0, 10],
  ],
  racks: ["", "Q"],
});
const TIED_GAME = buildFinishedGame({
  id: "tied",
  title: "Friday",
  names: ["ANA", "Player 2"],
  turns: [[20, 20]],
});

function listWinCounts() {
  return listNames(/, Won \d/).map((name) => name.split(", Best game")[0]);
}

async function openRecentGame() {
  await launchApp({ games: [WON_GAME], url: "/player-statistics" });
  await pressButton("Ana");
  await pressButton("Sunday");
}

describe("Player records", () => {
  it("show an empty state while no game is finished", async () => {
    await launchApp({ games: [buildGame({ turns: [[24, 18]] })] });

    await pressButton("Player records");

    expect(getHeading("No records yet")).toBeVisible();
  });

  it("list each named player with their wins and best scores", async () => {
    await launchApp({ games: [WON_GAME, TIED_GAME], url: "/player-statistics" });

    expect(listNames(/, Won \d/)).toEqual([
      "Ana, Won 1 of 2 · 1 tie, Best game 50, Best turn 40, Average turn 20.0",
      "Ben, Won 0 of 1, Best game 10, Best turn 10, Average turn 10.0",
    ]);
  });

  it("show the record against each opponent on the page of a player", async () => {
    await launchApp({ games: [WON_GAME, TIED_GAME], url: "/player-statistics" });

    await pressButton("Ana");

    expect(listNames(/^Against /)).toEqual(["Against Ben, Won 1 of 1"]);
  });

  it("show only the games of a player on their page", async () => {
    await launchApp({ games: [WON_GAME, TIED_GAME], url: "/player-statistics" });

    await pressButton("Ben");

    expect(listNames(/, Finished,/)).toEqual([expect.stringMatching(/^Sunday,/)]);
  });

  it("update after a rename", async () => {
    await openRecentGame();
    await selectMenuItem("Rename players");
    await fillField("Player 2 name", "Dee");
    await pressButton("Save");

    await pressButton("Back");

    expect(listNames(/^Against /)).toEqual(["Against Dee, Won 1 of 1"]);
  });

  it("update after a game is reopened", async () => {
    await openRecentGame();
    await selectMenuItem("Reopen game");

    await pressButton("Back");

    expect(getHeading("This player has no finished games")).toBeVisible();
  });

  it("update after a game is deleted", async () => {
    await launchApp({ games: [WON_GAME, TIED_GAME], url: "/player-statistics" });
    await pressButton("Back");
    await performAccessibilityAction(getButton("Sunday"), "Delete");

    await pressButton("Player records");

    expect(listWinCounts()).toEqual(["ANA, Won 0 of 1 · 1 tie"]);
  });

  it("load on Retry after a failed read", async () => {
    const { gameStore } = await launchApp({ games: [WON_GAME] });
    const restoreReads = rejectCalls(gameStore, "listFinishedGames");
    await pressButton("Player records");
    restoreReads();

    await pressButton("Retry");

    expect(listWinCounts()).toEqual(["Ana, Won 1 of 1", "Ben, Won 0 of 1"]);
  });
});
