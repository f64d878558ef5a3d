import { useCallback } from "react";

import { useGame } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { useSheetControls } from "../contexts/SheetContext";
import type { Cell } from "../domain/game";
import type { Confirmation } from "../services/services";
import { useExclusiveAction } from "./useExclusiveAction";
import { useReopenGame } from "./useReopenGame";

const REOPEN_CONFIRMATION: Confirmation = {
  title: "This game is finished",
  message: "Reopen it to change its scores.",
  confirmLabel: "Reopen game",
  isDestructive: false,
};

/** Returns a handler that opens a cell's entry sheet, or offers to reopen a finished game. */
export function useCellPressHandler(): (cell: Cell) => void {
  const { status } = useGame();
  const { openSheet } = useSheetControls();
  const { confirmAction } = useServices();
  const reopenGame = useReopenGame();

  // A stable identity keeps the memoized rows from rendering.
  const openEntrySheet = useCallback(
    (cell: Cell) => openSheet({ name: "entry", cell }),
    [openSheet],
  );

  const offerToReopen = useExclusiveAction(async () => {
    if (await confirmAction(REOPEN_CONFIRMATION)) {
      reopenGame();
    }
  });

  return status === "finished" ? offerToReopen : openEntrySheet;
}
