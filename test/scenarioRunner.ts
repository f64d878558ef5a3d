import {
  applyEntryEdit,
  finishActiveGame,
  reopenActiveGame,
  undoEntryEdit,
} from "../domain/activeGame";
import { getFocusedCell } from "../domain/entries";
import { createActiveGameStore } from "../storage/activeGameStore";
import type { GameStore } from "../storage/stores";
import { buildGame } from "./builders";
import type { Command, Scenario } from "./referenceModel";
import { openTestStores } from "./sqliteTestStores";

const GAME_ID = "game-1";

async function loadGame(gameStore: GameStore) {
  const game = await gameStore.getGame(GAME_ID);
  if (game === null) {
    throw new Error(`gameStore has no game with id ${GAME_ID}`);
  }
  return game;
}

/**
 * Runs `commands` on a new game through an active game store on real SQLite. When
 * `failingStatements[index]` is set, that statement fails during `commands[index]`. A game that
 * is still unsaved after the last command gets one retry.
 */
export async function runScenario(
  { names, commands }: Scenario,
  failingStatements: (string | null)[] = [],
) {
  const { database, gameStore, failNextStatement } = await openTestStores();
  await gameStore.saveGame(buildGame({ id: GAME_ID, names }));
  let store = createActiveGameStore(await loadGame(gameStore), gameStore);

  async function runCommand(command: Command, index: number) {
    switch (command.type) {
      case "edit":
        await store.applyUpdate((activeGame, clock) => {
          const edit = {
            cell: command.cell === "focused" ? getFocusedCell(activeGame.game) : command.cell,
            value: command.value,
            newEntryId: `entry-${index}`,
            resetTimerOnAdvance: false,
          };
          return applyEntryEdit(activeGame, edit, clock);
        });
        break;
      case "undo":
        await store.applyUpdate(undoEntryEdit);
        break;
      case "finish":
        await store.commitUpdate((activeGame, clock) =>
          finishActiveGame(activeGame, command.ending, clock),
        );
        break;
      case "reopen":
        await store.commitUpdate(reopenActiveGame);
        break;
      case "relaunch":
        store = createActiveGameStore(await loadGame(gameStore), gameStore);
        break;
    }
  }

  for (const [index, command] of commands.entries()) {
    failNextStatement(failingStatements[index] ?? null);
    await runCommand(command, index);
  }
  failNextStatement(null);
  if (store.getState().failedSaveCount > 0) {
    await store.saveCurrentGame();
  }

  const result = {
    displayedGame: store.getState().activeGame.game,
    storedGame: await loadGame(gameStore),
    listedGames: await gameStore.listGames(1),
    finishedGames: await gameStore.listFinishedGames(),
  };
  await database.closeAsync();
  return result;
}
