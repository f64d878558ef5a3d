import { useCallback } from "react";

import { useActiveGameStore } from "../contexts/GameContext";
import { applyTimerAction } from "../domain/activeGame";
import type { TimerAction } from "../domain/timer";

/** Returns a stable function that applies `action`, and resolves to false if saving it failed. */
export function useTimerDispatch(): (action: TimerAction) => Promise<boolean> {
  const store = useActiveGameStore();
  return useCallback(
    (action) =>
      store.applyUpdate((activeGame, clock) => applyTimerAction(activeGame, action, clock)),
    [store],
  );
}
