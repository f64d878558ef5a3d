import { router } from "expo-router";
import { useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { useStores } from "../contexts/StoresContext";
import { createGame, type GameSetup } from "../domain/game";
import { hideToast, showSaveError } from "../services/toast";
import { useExclusiveAction } from "./useExclusiveAction";

/** Returns a function that saves a new game and replaces the current screen with its Scoreboard. */
export function useStartGame(): (setup: GameSetup) => void {
  const { createId } = useServices();
  const { gameStore } = useStores();
  // With one id for each form, a press between the save and the navigation adds no second game.
  const [gameId] = useState(createId);

  return useExclusiveAction(async (setup: GameSetup) => {
    const game = { ...createGame(setup, createId, new Date().toISOString()), id: gameId };
    hideToast();
    await gameStore.saveGame(game).then(
      () => router.replace(`/game/${gameId}`),
      () => showSaveError(),
    );
  });
}
