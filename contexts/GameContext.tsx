import { createContext, type ReactNode, useState, useSyncExternalStore } from "react";

import type { Game } from "../domain/game";
import type { Timer } from "../domain/timer";
import { useRequiredContext } from "../hooks/useRequiredContext";
import {
  type ActiveGameState,
  type ActiveGameStore,
  createActiveGameStore,
} from "../storage/activeGameStore";
import { useStores } from "./StoresContext";

const GameContext = createContext<ActiveGameStore | null>(null);

type GameProviderProps = { initialGame: Game; children: ReactNode };

export function GameProvider({ initialGame, children }: GameProviderProps): ReactNode {
  const { gameStore } = useStores();
  const [store] = useState(() => createActiveGameStore(initialGame, gameStore));
  return <GameContext value={store}>{children}</GameContext>;
}

export function useActiveGameStore(): ActiveGameStore {
  return useRequiredContext(GameContext, "GameContext");
}

/** Renders again only when the result of `selectValue` changes. It must not create an object. */
export function useGameState<Value>(selectValue: (state: ActiveGameState) => Value): Value {
  const store = useActiveGameStore();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}

export function useGame(): Game {
  return useGameState((state) => state.activeGame.game);
}

export function useTimer(): Timer {
  return useGameState((state) => state.activeGame.timer);
}

export function useIsTimerExpired(): boolean {
  return useGameState((state) => state.activeGame.timer.status === "expired");
}
