import {
  activateGame,
  type ActiveGame,
  type ClockReading,
  getGameToSave,
} from "../domain/activeGame";
import type { Game } from "../domain/game";
import type { GameStore } from "./stores";
import { createTaskQueue } from "./taskQueue";

export type ActiveGameState = {
  activeGame: ActiveGame;
  /** The game as of the last committed transaction. */
  savedGame: Game;
  /** The number of consecutive failures to save `activeGame`. */
  failedSaveCount: number;
};

/** A pure function. Returning `activeGame` itself indicates that nothing changed. */
export type GameUpdate = (activeGame: ActiveGame, clock: ClockReading) => ActiveGame;

/** The open game and its autosave. Each promise resolves to false if the write failed. */
export type ActiveGameStore = {
  getState: () => ActiveGameState;
  subscribe: (listener: () => void) => () => void;
  /** Applies `update` at once, then saves. After a failure, the change remains, unsaved. */
  applyUpdate: (update: GameUpdate) => Promise<boolean>;
  /** Saves the result of `update`, and applies it only after the transaction has committed. */
  commitUpdate: (update: GameUpdate) => Promise<boolean>;
  saveCurrentGame: () => Promise<boolean>;
};

function readClock(): ClockReading {
  return { timestamp: new Date().toISOString(), nowMs: performance.now() };
}

export function createActiveGameStore(game: Game, gameStore: GameStore): ActiveGameStore {
  let state: ActiveGameState = {
    activeGame: activateGame(game),
    savedGame: game,
    failedSaveCount: 0,
  };
  const listeners = new Set<() => void>();
  // Each task reads `state` when it starts, so an older game never overwrites a newer one.
  const enqueueTask = createTaskQueue();

  function setState(changes: Partial<ActiveGameState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function writeGame(activeGame: ActiveGame): Promise<boolean> {
    const savedGame = getGameToSave(activeGame, performance.now());
    try {
      await gameStore.saveGame(savedGame);
    } catch {
      return false;
    }
    setState({ savedGame, failedSaveCount: 0 });
    return true;
  }

  async function writeCurrentGame(): Promise<boolean> {
    const isSaved = await writeGame(state.activeGame);
    if (!isSaved) {
      setState({ failedSaveCount: state.failedSaveCount + 1 });
    }
    return isSaved;
  }

  function saveCurrentGame(): Promise<boolean> {
    return enqueueTask(writeCurrentGame);
  }

  async function applyUpdate(update: GameUpdate): Promise<boolean> {
    const activeGame = update(state.activeGame, readClock());
    if (activeGame === state.activeGame) {
      // `update` may repeat a change whose save is pending or has failed.
      return enqueueTask(async () => state.failedSaveCount === 0 || writeCurrentGame());
    }
    setState({ activeGame });
    return saveCurrentGame();
  }

  function commitUpdate(update: GameUpdate): Promise<boolean> {
    return enqueueTask(async () => {
      const clock = readClock();
      const isSaved = await writeGame(update(state.activeGame, clock));
      if (isSaved) {
        // `update` runs again because the timer may have changed during the write.
        setState({ activeGame: update(state.activeGame, clock) });
      }
      return isSaved;
    });
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getState: () => state, subscribe, applyUpdate, commitUpdate, saveCurrentGame };
}
