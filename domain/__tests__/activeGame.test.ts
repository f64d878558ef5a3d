import {
  buildEntry,
  buildFinishedGame,
  buildGame,
  repeatTurn,
  TIMESTAMP,
} from "../../test/builders";
import {
  activateGame,
  applyEntryEdit,
  applyTimerAction,
  describeUndo,
  finishActiveGame,
  getGameToSave,
  setTimerLength,
  undoEntryEdit,
} from "../activeGame";
import { getFocusedCell } from "../entries";

const START_CLOCK = { timestamp: TIMESTAMP, nowMs: 0 };
const CLOCK = { timestamp: "2027-01-03T12:00:20.000Z", nowMs: 20_000 };
const ENDING = { finalRacks: ["", ""], rackRule: "home" };

function buildActiveGame(options = {}) {
  return activateGame(buildGame({ timerSeconds: 30, ...options }));
}

/** The timer has 10 seconds left at `CLOCK`. */
function buildRunningGame(options = {}) {
  return applyTimerAction(buildActiveGame(options), "start", START_CLOCK);
}

function buildEdit(turn, seat, points, fields = {}) {
  return {
    cell: { turn, seat },
    value: points === null ? null : { points, word: null },
    newEntryId: "new-entry",
    resetTimerOnAdvance: false,
    ...fields,
  };
}

describe("activateGame", () => {
  it("resumes the saved timer paused", () => {
    expect(activateGame(buildGame({ timerRemaining: 84 })).timer).toMatchObject({
      status: "paused",
      remainingMs: 84_000,
    });
  });

  it("has nothing to undo from before the game was opened", () => {
    expect(describeUndo(activateGame(buildGame({ turns: [[24, 18]] })))).toBeNull();
  });
});

describe("getGameToSave", () => {
  it("stores the remaining seconds of a running timer, rounded up", () => {
    expect(getGameToSave(buildRunningGame(), 10_500).timerRemaining).toBe(20);
  });
});

describe("applyEntryEdit", () => {
  it("creates an entry with its word, a new id and the current time", () => {
    const edit = buildEdit(1, 0, 22, { value: { points: 22, word: "quiz" } });

    expect(applyEntryEdit(buildActiveGame(), edit, CLOCK).game.entries).toEqual([
      { id: "new-entry", turn: 1, seat: 0, points: 22, word: "quiz", updatedAt: CLOCK.timestamp },
    ]);
  });

  it("sets the game's updatedAt", () => {
    const { game } = applyEntryEdit(buildActiveGame(), buildEdit(1, 0, 24), CLOCK);

    expect(game.updatedAt).toBe("2027-01-03T12:00:20.000Z");
  });

  it("keeps the id of a corrected entry", () => {
    const { game } = applyEntryEdit(buildActiveGame({ turns: [[24]] }), buildEdit(1, 0, 18), CLOCK);

    expect(game.entries).toMatchObject([{ id: "entry-1-0", points: 18 }]);
  });

  it("deletes the entry for a null value", () => {
    const activeGame = buildActiveGame({ turns: [[0]] });

    expect(applyEntryEdit(activeGame, buildEdit(1, 0, null), CLOCK).game.entries).toEqual([]);
  });

  it.each([
    ["the same value for a filled cell", buildEdit(1, 0, 24)],
    ["a null value for an empty cell", buildEdit(5, 0, null)],
  ])("ignores %s", (_, edit) => {
    const activeGame = buildActiveGame({ turns: [[24]] });

    expect(applyEntryEdit(activeGame, edit, CLOCK)).toBe(activeGame);
  });

  it("ignores an edit of a finished game", () => {
    const activeGame = activateGame(buildFinishedGame());

    expect(applyEntryEdit(activeGame, buildEdit(1, 0, 24), CLOCK)).toBe(activeGame);
  });

  it("leaves the timer unchanged without resetTimerOnAdvance", () => {
    const activeGame = buildRunningGame();

    expect(applyEntryEdit(activeGame, buildEdit(1, 0, 24), CLOCK).timer).toBe(activeGame.timer);
  });
});

describe("applyEntryEdit with resetTimerOnAdvance", () => {
  const setting = { resetTimerOnAdvance: true };

  it.each([
    ["a running", buildRunningGame()],
    ["an expired", buildActiveGame({ timerRemaining: 0 })],
  ])("restarts %s timer for the next player", (_, activeGame) => {
    const { timer } = applyEntryEdit(activeGame, buildEdit(1, 0, 24, setting), CLOCK);

    expect(timer).toMatchObject({ status: "running", deadlineMs: 50_000 });
  });

  it("resets a paused timer to idle", () => {
    const activeGame = buildActiveGame({ timerRemaining: 12 });

    const { timer } = applyEntryEdit(activeGame, buildEdit(1, 0, 24, setting), CLOCK);

    expect(timer).toEqual({ status: "idle", durationMs: 30_000 });
  });

  it.each([
    ["a correction", [[24]], buildEdit(1, 0, 18, setting)],
    ["a cleared cell", [[24]], buildEdit(1, 0, null, setting)],
    ["a skipped cell that leaves the focus", [[null, 18]], buildEdit(1, 0, 24, setting)],
    ["a skipped cell that moves the focus back", [[], [9]], buildEdit(1, 0, 24, setting)],
    ["the last cell", [...repeatTurn(49, [9, 9]), [9]], buildEdit(50, 1, 24, setting)],
  ])("leaves the timer unchanged for %s", (_, turns, edit) => {
    const activeGame = buildRunningGame({ turns });

    expect(applyEntryEdit(activeGame, edit, CLOCK).timer).toBe(activeGame.timer);
  });
});

describe("undoEntryEdit", () => {
  it("deletes a new entry", () => {
    const activeGame = applyEntryEdit(buildActiveGame(), buildEdit(1, 0, 24), CLOCK);

    expect(undoEntryEdit(activeGame, CLOCK).game.entries).toEqual([]);
  });

  it.each([
    ["corrected", 18],
    ["cleared", null],
  ])("restores the points and the word of a %s entry", (_, points) => {
    const original = buildActiveGame({ entries: [buildEntry(1, 0, 22, "quiz")] });
    const activeGame = applyEntryEdit(original, buildEdit(1, 0, points), CLOCK);

    expect(undoEntryEdit(activeGame, CLOCK).game.entries).toMatchObject([
      { turn: 1, seat: 0, points: 22, word: "quiz" },
    ]);
  });

  it.each([
    ["filling the focused cell", buildEdit(2, 0, 9)],
    ["filling a later cell", buildEdit(7, 1, 9)],
    ["clearing a cell", buildEdit(1, 0, null)],
  ])("restores the focus from before %s", (_, edit) => {
    const activeGame = applyEntryEdit(buildActiveGame({ turns: [[24, 18]] }), edit, CLOCK);

    expect(getFocusedCell(undoEntryEdit(activeGame, CLOCK).game)).toEqual({ turn: 2, seat: 0 });
  });

  it("steps back through the edits in reverse order", () => {
    const activeGame = [24, 18, 30].reduce(
      (current, points) => applyEntryEdit(current, buildEdit(1, 0, points), CLOCK),
      buildActiveGame(),
    );

    const { game } = undoEntryEdit(undoEntryEdit(activeGame, CLOCK), CLOCK);

    expect(game.entries).toMatchObject([{ points: 24 }]);
  });

  it("sets the game's updatedAt", () => {
    const activeGame = applyEntryEdit(buildActiveGame(), buildEdit(1, 0, 24), START_CLOCK);

    expect(undoEntryEdit(activeGame, CLOCK).game.updatedAt).toBe("2027-01-03T12:00:20.000Z");
  });

  it("leaves the timer unchanged", () => {
    const edit = buildEdit(1, 0, 24, { resetTimerOnAdvance: true });
    const activeGame = applyEntryEdit(buildRunningGame(), edit, CLOCK);

    expect(undoEntryEdit(activeGame, CLOCK).timer).toBe(activeGame.timer);
  });

  it("changes nothing before the first edit", () => {
    const activeGame = buildActiveGame({ turns: [[24]] });

    expect(undoEntryEdit(activeGame, CLOCK)).toBe(activeGame);
  });

  it("changes nothing in a finished game", () => {
    const editedGame = applyEntryEdit(buildActiveGame(), buildEdit(1, 0, 24), CLOCK);
    const activeGame = finishActiveGame(editedGame, ENDING, CLOCK);

    expect(undoEntryEdit(activeGame, CLOCK)).toBe(activeGame);
  });
});

describe("describeUndo", () => {
  it.each([
    ["a new entry", buildEdit(1, 1, 18), "Undid Ben’s 18 in turn 1"],
    ["a penalty", buildEdit(1, 1, -5), "Undid Ben’s −5 in turn 1"],
    ["a correction", buildEdit(1, 0, 18), "Undid the change: Ana’s turn 1 is 24 again"],
    ["a cleared cell", buildEdit(1, 0, null), "Undid the change: Ana’s turn 1 is 24 again"],
  ])("describes the undo of %s", (_, edit, expected) => {
    const activeGame = applyEntryEdit(buildActiveGame({ turns: [[24]] }), edit, CLOCK);

    expect(describeUndo(activeGame)).toBe(expected);
  });

  it("returns null for a finished game", () => {
    const activeGame = applyEntryEdit(buildActiveGame(), buildEdit(1, 0, 24), CLOCK);

    expect(describeUndo(finishActiveGame(activeGame, ENDING, CLOCK))).toBeNull();
  });
});

describe("applyTimerAction", () => {
  it.each(["pause", "expire", "reset"])("changes no score, focus or updatedAt on %s", (action) => {
    const activeGame = buildRunningGame({ turns: [[24]] });

    expect(applyTimerAction(activeGame, action, CLOCK).game).toBe(activeGame.game);
  });

  it("returns the same object for an action that does not apply", () => {
    const activeGame = buildActiveGame();

    expect(applyTimerAction(activeGame, "pause", CLOCK)).toBe(activeGame);
  });

  it.each([
    ["a finished game", buildFinishedGame()],
    ["a game with the timer off", buildGame({ timerSeconds: 0 })],
  ])("does not start the timer of %s", (_, game) => {
    expect(applyTimerAction(activateGame(game), "start", CLOCK).timer.status).toBe("idle");
  });
});

describe("setTimerLength", () => {
  it("leaves the timer idle at the new length", () => {
    const { timer } = setTimerLength(buildRunningGame(), 60, CLOCK);

    expect(timer).toEqual({ status: "idle", durationMs: 60_000 });
  });

  it("saves no remaining time when the timer is turned off", () => {
    const activeGame = setTimerLength(buildRunningGame(), 0, CLOCK);

    expect(getGameToSave(activeGame, 20_000)).toMatchObject({ timerSeconds: 0, timerRemaining: 0 });
  });

  it("keeps the timer running when the length is unchanged", () => {
    const activeGame = buildRunningGame();

    expect(setTimerLength(activeGame, 30, CLOCK)).toBe(activeGame);
  });
});

describe("finishActiveGame", () => {
  it("stops a timer that has 10 seconds left", () => {
    expect(finishActiveGame(buildRunningGame(), ENDING, CLOCK)).toMatchObject({
      game: { status: "finished" },
      timer: { status: "paused", remainingMs: 10_000 },
    });
  });
});
