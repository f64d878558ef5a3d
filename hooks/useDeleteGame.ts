import { useServices } from "../contexts/ServicesContext";
import { useStores } from "../contexts/StoresContext";
import type { GameSummary } from "../domain/gameSummary";
import { getDisplayTitle } from "../domain/gameText";
import { hideToast, showSaveError } from "../services/toast";
import { useExclusiveAction } from "./useExclusiveAction";

/** Returns a function that deletes a game after the user has confirmed. */
export function useDeleteGame(onDeleted: () => void): (game: GameSummary) => void {
  const { confirmAction } = useServices();
  const { gameStore } = useStores();

  return useExclusiveAction(async (game: GameSummary) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${getDisplayTitle(game)}”?`,
      message: "Its scores will be removed from this device. This can’t be undone.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) {
      hideToast();
      await gameStore.deleteGame(game.id).then(onDeleted, () => showSaveError());
    }
  });
}
