import {
  clearEntry,
  compareCells,
  getEntry,
  getFocusedCell,
  hasSameValue,
  setEntry,
  setFocusedCell,
} from "./entries";
import {
  type Cell,
  type EntryValue,
  finishGame,
  type Game,
  type GameEnding,
  type GameNames,
  hasTimer,
  renameGame,
  reopenGame,
  type ScoreEntry,
} from "./game";
import { formatPoints } from "./numbers";
import {
  getRemainingSeconds,
  reduceTimer,
  restoreTimer,
  type Timer,
  type TimerAction,
} from "./timer";

type UndoStep = { cell: Cell; previousEntry: ScoreEntry | null; previousFocus: Cell };

/** An open game. `timer` supersedes `game.timerRemaining`, and `undoStack` is never saved. */
export type ActiveGame = { game: Game; timer: Timer; undoStack: UndoStep[] };

/** One reading of the wall clock (`timestamp`, ISO 8601) and of the monotonic clock (`nowMs`). */
export type ClockReading = { timestamp: string; nowMs: number };

export type EntryEdit = {
  cell: Cell;
  /** Null clears the cell. */
  value: EntryValue | null;
  /** Used only when the cell is empty. */
  newEntryId: string;
  resetTimerOnAdvance: boolean;
};

export function activateGame(game: Game): ActiveGame {
  return { game, timer: restoreTimer(game.timerSeconds, game.timerRemaining), undoStack: [] };
}

export function getGameToSave({ game, timer }: ActiveGame, nowMs: number): Game {
  return { ...game, timerRemaining: getRemainingSeconds(timer, nowMs) };
}

/** Returns `activeGame` itself when the edit changes no value or the game is finished. */
export function applyEntryEdit(
  activeGame: ActiveGame,
  { cell, value, newEntryId, resetTimerOnAdvance }: EntryEdit,
  { timestamp, nowMs }: ClockReading,
): ActiveGame {
  const { game, timer, undoStack } = activeGame;
  const previousEntry = getEntry(game, cell);
  const previousFocus = getFocusedCell(game);
  const id = previousEntry?.id ?? newEntryId;
  const entry = value && { id, turn: cell.turn, seat: cell.seat, ...value, updatedAt: timestamp };
  if (game.status === "finished" || hasSameValue(previousEntry, entry)) {
    return activeGame;
  }

  const editedGame = entry ? setEntry(game, entry) : clearEntry(game, cell);
  const hasAdvanced = entry !== null && compareCells(getFocusedCell(editedGame), previousFocus) > 0;
  return {
    game: { ...editedGame, updatedAt: timestamp },
    timer: hasAdvanced && resetTimerOnAdvance ? reduceTimer(timer, "advance", nowMs) : timer,
    undoStack: [...undoStack, { cell, previousEntry, previousFocus }],
  };
}

/** Restores the value and the focus from before the last entry edit. The timer is unchanged. */
export function undoEntryEdit(activeGame: ActiveGame, { timestamp }: ClockReading): ActiveGame {
  const { game, timer, undoStack } = activeGame;
  const step = undoStack.at(-1);
  if (step === undefined || game.status === "finished") {
    return activeGame;
  }
  const { cell, previousEntry, previousFocus } = step;
  const restoredGame = previousEntry ? setEntry(game, previousEntry) : clearEntry(game, cell);
  return {
    game: { ...setFocusedCell(restoredGame, previousFocus), updatedAt: timestamp },
    timer,
    undoStack: undoStack.slice(0, -1),
  };
}

/** Returns the message for the next call of `undoEntryEdit`, or null when it has no effect. */
export function describeUndo({ game, undoStack }: ActiveGame): string | null {
  const step = undoStack.at(-1);
  if (step === undefined || game.status === "finished") {
    return null;
  }
  const { cell, previousEntry } = step;
  const { name } = game.players[cell.seat];
  if (previousEntry) {
    const restoredPoints = formatPoints(previousEntry.points);
    return `Undid the change: ${name}’s turn ${cell.turn} is ${restoredPoints} again`;
  }
  return `Undid ${name}’s ${formatPoints(getEntry(game, cell)?.points ?? 0)} in turn ${cell.turn}`;
}

/** Ignores "start" when the game is finished or its `timerSeconds` is 0. */
export function applyTimerAction(
  activeGame: ActiveGame,
  action: TimerAction,
  { nowMs }: ClockReading,
): ActiveGame {
  if (action === "start" && !hasTimer(activeGame.game)) {
    return activeGame;
  }
  const timer = reduceTimer(activeGame.timer, action, nowMs);
  return timer === activeGame.timer ? activeGame : { ...activeGame, timer };
}

/** A different `timerSeconds` leaves the timer idle at the new length. */
export function setTimerLength(
  activeGame: ActiveGame,
  timerSeconds: number,
  { timestamp }: ClockReading,
): ActiveGame {
  if (timerSeconds === activeGame.game.timerSeconds) {
    return activeGame;
  }
  return {
    ...activeGame,
    game: { ...activeGame.game, timerSeconds, updatedAt: timestamp },
    timer: restoreTimer(timerSeconds, timerSeconds),
  };
}

export function renameActiveGame(
  activeGame: ActiveGame,
  names: GameNames,
  { timestamp }: ClockReading,
): ActiveGame {
  return { ...activeGame, game: renameGame(activeGame.game, names, timestamp) };
}

export function finishActiveGame(
  activeGame: ActiveGame,
  ending: GameEnding,
  clock: ClockReading,
): ActiveGame {
  const game = finishGame(activeGame.game, ending, clock.timestamp);
  return applyTimerAction({ ...activeGame, game }, "pause", clock);
}

export function reopenActiveGame(activeGame: ActiveGame, { timestamp }: ClockReading): ActiveGame {
  return { ...activeGame, game: reopenGame(activeGame.game, timestamp) };
}
