import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";

import { useActiveGameStore, useGame, useGameState } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { getChangedCells } from "../domain/entries";
import type { Confirmation } from "../services/services";
import { useExclusiveAction } from "./useExclusiveAction";

const DISCARD_CONFIRMATION: Confirmation = {
  title: "Leave without saving?",
  message: "The points marked “Unsaved” will be lost.",
  confirmLabel: "Leave",
  isDestructive: true,
};

/** Defers leaving the game until its entries are saved, and asks first if they cannot be. */
export function useUnsavedEntriesGuard(): void {
  const navigation = useNavigation();
  const store = useActiveGameStore();
  const { confirmAction } = useServices();
  const game = useGame();
  const savedGame = useGameState((state) => state.savedGame);

  const leaveGame = useExclusiveAction(async (action: NavigationAction) => {
    if ((await store.saveCurrentGame()) || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });

  const hasUnsavedEntries = getChangedCells(game, savedGame).length > 0;
  usePreventRemove(hasUnsavedEntries, ({ data }) => leaveGame(data.action));
}
