import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { useStores } from "../contexts/StoresContext";
import type { GameSummary } from "../domain/gameSummary";
import { createTaskQueue } from "../storage/taskQueue";

const PAGE_SIZE = 20;

type GameList = {
  /** Null until the first page has loaded. */
  games: GameSummary[] | null;
  hasFailed: boolean;
  reloadGames: () => void;
  loadNextPage: () => void;
};

/** Loads games in pages, and reloads the loaded range whenever the screen gains focus. */
export function useGameList(): GameList {
  const navigation = useNavigation();
  const { gameStore } = useStores();
  const [games, setGames] = useState<GameSummary[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // Loads run one at a time on the latest list, so that no page is appended twice.
  const [enqueueTask] = useState(createTaskQueue);
  const loadedGamesRef = useRef<GameSummary[]>([]);

  const enqueueLoad = useCallback(
    (loadGames: (loadedGames: GameSummary[]) => Promise<GameSummary[]>) => {
      enqueueTask(async () => {
        loadedGamesRef.current = await loadGames(loadedGamesRef.current);
        setGames(loadedGamesRef.current);
        setHasFailed(false);
      }).catch(() => setHasFailed(true));
    },
    [enqueueTask],
  );

  const reloadGames = useCallback(() => {
    enqueueLoad((loadedGames) => gameStore.listGames(Math.max(PAGE_SIZE, loadedGames.length)));
  }, [enqueueLoad, gameStore]);

  useFocusEffect(reloadGames);

  function loadNextPage(): void {
    // A list beneath another screen can measure as empty, and would then request every page.
    if (!navigation.isFocused()) {
      return;
    }
    enqueueLoad(async (loadedGames) => {
      const nextGames = await gameStore.listGames(PAGE_SIZE, loadedGames.at(-1));
      return nextGames.length > 0 ? [...loadedGames, ...nextGames] : loadedGames;
    });
  }

  return { games, hasFailed, reloadGames, loadNextPage };
}
