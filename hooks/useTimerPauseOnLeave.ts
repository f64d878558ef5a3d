import { useSegments } from "expo-router";
import { useEffect } from "react";

import { useActiveGameStore } from "../contexts/GameContext";
import { showSaveError } from "../services/toast";
import { useTimerDispatch } from "./useTimerDispatch";

/** Pauses the timer when the user leaves the two routes that show it. */
export function useTimerPauseOnLeave(): void {
  const store = useActiveGameStore();
  const dispatchTimer = useTimerDispatch();
  const routeName = useSegments().at(-1);
  const isTimerRoute = routeName === "[id]" || routeName === "fullscreen";

  useEffect(() => {
    if (!isTimerRoute) {
      return undefined;
    }
    async function pauseTimer(): Promise<void> {
      // `SaveFailureNotice` has already reported an earlier failure.
      const hasEarlierFailure = store.getState().failedSaveCount > 0;
      const isSaved = await dispatchTimer("pause");
      if (!isSaved && !hasEarlierFailure) {
        showSaveError();
      }
    }
    return () => void pauseTimer();
  }, [isTimerRoute, store, dispatchTimer]);
}
