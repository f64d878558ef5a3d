import { type ReactNode, useCallback } from "react";

import { useStores } from "../../contexts/StoresContext";
import type { Game } from "../../domain/game";
import { useAsyncResult } from "../../hooks/useAsyncResult";
import { NotFoundScreen } from "./NotFoundScreen";
import { PendingScreen } from "./PendingScreen";

type GameLoaderProps = { gameId: string; children: (game: Game) => ReactNode };

/** Renders `children` with the stored game, or else the loading, failed or missing state. */
export function GameLoader({ gameId, children }: GameLoaderProps): ReactNode {
  const { gameStore } = useStores();
  const result = useAsyncResult(useCallback(() => gameStore.getGame(gameId), [gameStore, gameId]));

  if (result.status !== "ready") {
    return <PendingScreen title="" failureTitle="Couldn’t open this game" result={result} />;
  }
  if (result.value === null) {
    return <NotFoundScreen title="Game not found" description="It may have been deleted." />;
  }
  return children(result.value);
}
