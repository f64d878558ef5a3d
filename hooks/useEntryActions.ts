import { useActiveGameStore } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { useSettings } from "../contexts/SettingsContext";
import { applyEntryEdit, describeUndo, undoEntryEdit } from "../domain/activeGame";
import type { Cell, EntryValue } from "../domain/game";
import { summarizeGame } from "../domain/gameSummary";
import { describeActivePlayer, describeTotal } from "../domain/gameText";
import { getStandings } from "../domain/standings";
import { showToast } from "../services/toast";

type EntryActions = {
  /** A `value` of null clears the cell. */
  editEntry: (cell: Cell, value: EntryValue | null) => void;
  undoLastEdit: () => void;
};

/** Each action shows at once. `SaveFailureNotice` reports a failed write. */
export function useEntryActions(): EntryActions {
  const store = useActiveGameStore();
  const { createId, announceText } = useServices();
  const { resetTimerOnAdvance } = useSettings().settings;

  function editEntry(cell: Cell, value: EntryValue | null): void {
    const edit = { cell, value, newEntryId: createId(), resetTimerOnAdvance };
    void store.applyUpdate((activeGame, clock) => applyEntryEdit(activeGame, edit, clock));

    const { game } = store.getState().activeGame;
    const standing = getStandings(summarizeGame(game))[cell.seat];
    announceText(`${describeTotal(standing)}. ${describeActivePlayer(game, false)}.`);
  }

  function undoLastEdit(): void {
    const message = describeUndo(store.getState().activeGame);
    if (message !== null) {
      void store.applyUpdate(undoEntryEdit);
      showToast({ kind: "undo", message });
    }
  }

  return { editEntry, undoLastEdit };
}
