import {
  applyEntryEdit,
  applyTimerAction,
  finishActiveGame,
  renameActiveGame,
  setTimerLength,
  undoEntryEdit,
} from "../../domain/activeGame";
import { getChangedCells } from "../../domain/entries";
import { buildGame, TIMESTAMP } from "../../test/builders";
import { openTestStores } from "../../test/sqliteTestStores";
import { createActiveGameStore } from "../activeGameStore";

const NOW = "2027-01-08T15:00:00.000Z";
const COMMIT_DELAY_MS = 5000;

let database;
let gameStore;
let failNextStatement;
let recordStatements;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  ({ database, gameStore, failNextStatement, recordStatements } = await openTestStores());
  const game = buildGame({ timerSeconds: 120 });
  await gameStore.saveGame(game);
  store = createActiveGameStore(game, gameStore);
});

afterEach(() => jest.useRealTimers());

function delayNextCommit() {
  const { withTransactionAsync } = database;
  jest.spyOn(database, "withTransactionAsync").mockImplementationOnce((task) =>
    withTransactionAsync(async () => {
      await task();
      await new Promise((resolve) => setTimeout(resolve, COMMIT_DELAY_MS));
    }),
  );
}

function enterPoints(points, seat = 0) {
  const edit = {
    cell: { turn: 1, seat },
    value: { points, word: null },
    newEntryId: `entry-${seat}`,
    resetTimerOnAdvance: false,
  };
  return store.applyUpdate((activeGame, clock) => applyEntryEdit(activeGame, edit, clock));
}

function enterUnsavedPoints(points) {
  failNextStatement("COMMIT");
  return enterPoints(points);
}

function dispatchTimerAction(action) {
  return store.applyUpdate((activeGame, clock) => applyTimerAction(activeGame, action, clock));
}

function commitTitle(title) {
  const names = { title, playerNames: ["Ana", "Ben"] };
  return store.commitUpdate((activeGame, clock) => renameActiveGame(activeGame, names, clock));
}

function getDisplayedGame() {
  return store.getState().activeGame.game;
}

function getUnsavedCells() {
  return getChangedCells(getDisplayedGame(), store.getState().savedGame);
}

function loadStoredGame() {
  return gameStore.getGame("game-1");
}

describe("applyUpdate", () => {
  it("shows an entry before it is saved", () => {
    void enterPoints(24);

    expect(getDisplayedGame().entries).toMatchObject([{ points: 24 }]);
  });

  it("saves an entry with the focus and the current time", async () => {
    await enterPoints(24);

    expect(await loadStoredGame()).toMatchObject({
      entries: [{ points: 24 }],
      activeSeat: 1,
      updatedAt: NOW,
    });
  });

  it("resolves to true after a save", async () => {
    expect(await enterPoints(24)).toBe(true);
  });

  it("counts an entry as unsaved until its transaction commits", async () => {
    delayNextCommit();
    void enterPoints(24);

    await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS - 1);

    expect(getUnsavedCells()).toEqual([{ turn: 1, seat: 0 }]);
  });

  it("counts an entry as saved once its transaction has committed", async () => {
    await enterPoints(24);

    expect(getUnsavedCells()).toEqual([]);
  });

  it("does not count an entry as saved by a transaction that began before it", async () => {
    delayNextCommit();
    void enterPoints(24);
    await jest.advanceTimersByTimeAsync(1);
    failNextStatement("BEGIN");

    void enterPoints(18, 1);
    await jest.runAllTimersAsync();

    expect(getUnsavedCells()).toEqual([{ turn: 1, seat: 1 }]);
  });

  it("does not resolve a repeated entry before the first one has committed", async () => {
    const onResolved = jest.fn();
    delayNextCommit();
    void enterPoints(24);

    void enterPoints(24).then(onResolved);
    await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS - 1);

    expect(onResolved).not.toHaveBeenCalled();
  });

  it("writes nothing for an update that changes nothing", async () => {
    await enterPoints(24);

    expect(await recordStatements(() => enterPoints(24))).toEqual([]);
  });

  it("saves an undo", async () => {
    await enterPoints(24);

    await store.applyUpdate(undoEntryEdit);

    expect(await loadStoredGame()).toMatchObject({ entries: [], activeSeat: 0 });
  });
});

describe("a failed save", () => {
  it("resolves to false", async () => {
    expect(await enterUnsavedPoints(24)).toBe(false);
  });

  it("keeps the entry", async () => {
    await enterUnsavedPoints(24);

    expect(getDisplayedGame().entries).toMatchObject([{ points: 24 }]);
  });

  it("leaves the cell unsaved", async () => {
    await enterUnsavedPoints(24);

    expect(getUnsavedCells()).toEqual([{ turn: 1, seat: 0 }]);
  });

  it("increments failedSaveCount", async () => {
    await enterUnsavedPoints(24);

    await enterUnsavedPoints(18);

    expect(store.getState().failedSaveCount).toBe(2);
  });

  it("resolves to false again when the same value fails again", async () => {
    await enterUnsavedPoints(24);

    expect(await enterUnsavedPoints(24)).toBe(false);
  });

  it("is retried with the current game, not with the first failed edit", async () => {
    await enterUnsavedPoints(24);
    await enterUnsavedPoints(18);

    await store.saveCurrentGame();

    expect(await loadStoredGame()).toMatchObject({ entries: [{ points: 18 }] });
  });

  describe.each([
    ["saveCurrentGame", () => store.saveCurrentGame()],
    ["the next entry", () => enterPoints(18, 1)],
    ["the same entry again", () => enterPoints(24)],
    ["a timer action", () => dispatchTimerAction("start")],
    ["a rename", () => commitTitle("Final")],
  ])("followed by %s", (_, runAction) => {
    beforeEach(() => enterUnsavedPoints(24));

    it("stores the unsaved entry", async () => {
      await runAction();

      expect((await loadStoredGame()).entries[0]).toMatchObject({ seat: 0, points: 24 });
    });

    it("resets failedSaveCount", async () => {
      await runAction();

      expect(store.getState().failedSaveCount).toBe(0);
    });
  });
});

describe("a timer that has run for 36 seconds", () => {
  beforeEach(async () => {
    await dispatchTimerAction("start");
    jest.advanceTimersByTime(36_000);
  });

  it.each([
    ["pause", 84],
    ["expire", 0],
    ["reset", 120],
  ])("is saved on %s with %d seconds", async (action, timerRemaining) => {
    await dispatchTimerAction(action);

    expect(await loadStoredGame()).toMatchObject({ timerRemaining });
  });

  it("is saved with an entry", async () => {
    await enterPoints(24);

    expect(await loadStoredGame()).toMatchObject({ timerRemaining: 84 });
  });

  it("is saved without changing updatedAt", async () => {
    await dispatchTimerAction("pause");

    expect(await loadStoredGame()).toMatchObject({ updatedAt: TIMESTAMP });
  });

  it("ignores a change of the wall clock", async () => {
    jest.setSystemTime(new Date("2027-01-08T18:00:00.000Z"));

    await dispatchTimerAction("pause");

    expect(await loadStoredGame()).toMatchObject({ timerRemaining: 84 });
  });

  it("is saved full after its length is reduced below the remaining time", async () => {
    await store.commitUpdate((activeGame, clock) => setTimerLength(activeGame, 30, clock));

    expect(await loadStoredGame()).toMatchObject({ timerSeconds: 30, timerRemaining: 30 });
  });

  it("keeps running when finishing the game fails", async () => {
    const ending = { finalRacks: ["", ""], rackRule: "home" };
    failNextStatement("COMMIT");

    await store.commitUpdate((activeGame, clock) => finishActiveGame(activeGame, ending, clock));

    expect(store.getState().activeGame.timer.status).toBe("running");
  });
});

describe("commitUpdate", () => {
  it("applies a rename once it has committed", async () => {
    await commitTitle("Final");

    expect(getDisplayedGame().title).toBe("Final");
  });

  describe("when the write fails", () => {
    beforeEach(() => failNextStatement("COMMIT"));

    it("resolves to false", async () => {
      expect(await commitTitle("Final")).toBe(false);
    });

    it("leaves the state unchanged", async () => {
      const previousState = store.getState();

      await commitTitle("Final");

      expect(store.getState()).toBe(previousState);
    });
  });

  describe("during a slow rename", () => {
    beforeEach(async () => {
      await dispatchTimerAction("start");
      delayNextCommit();
      void commitTitle("Final");
      await jest.advanceTimersByTimeAsync(2000);
    });

    it("shows the previous title", () => {
      expect(getDisplayedGame().title).toBe("");
    });

    it("stores a timer save without undoing the rename", async () => {
      await Promise.all([dispatchTimerAction("pause"), jest.runAllTimersAsync()]);

      expect(await loadStoredGame()).toMatchObject({ title: "Final", timerRemaining: 118 });
    });

    it("applies the rename without undoing a pause", async () => {
      await Promise.all([dispatchTimerAction("pause"), jest.runAllTimersAsync()]);

      expect(store.getState().activeGame).toMatchObject({
        game: { title: "Final" },
        timer: { status: "paused" },
      });
    });

    it("stores an entry together with the rename", async () => {
      await Promise.all([enterPoints(24), jest.runAllTimersAsync()]);

      expect(await loadStoredGame()).toMatchObject({ title: "Final", entries: [{ points: 24 }] });
    });
  });
});

describe("subscribe", () => {
  it("notifies a listener of an entry, then of its commit", async () => {
    const unsavedCellCounts = [];
    store.subscribe(() => unsavedCellCounts.push(getUnsavedCells().length));

    await enterPoints(24);

    expect(unsavedCellCounts).toEqual([1, 0]);
  });

  it("does not notify a listener that has unsubscribed", async () => {
    const listener = jest.fn();
    const unsubscribe = store.subscribe(listener);
    unsubscribe();

    await enterPoints(24);

    expect(listener).not.toHaveBeenCalled();
  });
});
