import { useSegments } from "expo-router";
import { useEffect } from "react";

import { useActiveGameStore, useTimer } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { showSaveError } from "../services/toast";
import { useTimerDispatch } from "./useTimerDispatch";

/**
 * Keeps the screen on while the timer runs or the table view is shown, and pauses the timer when
 * the user leaves the two routes that show it.
 */
export function useTimerVisibility(): void {
  const { setKeepAwake } = useServices();
  const store = useActiveGameStore();
  const timer = useTimer();
  const dispatchTimer = useTimerDispatch();
  const routeName = useSegments().at(-1);
  const isTimerRoute = routeName === "[id]" || routeName === "fullscreen";
  const shouldKeepAwake = timer.status === "running" || routeName === "fullscreen";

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

  useEffect(() => {
    if (!shouldKeepAwake) {
      return undefined;
    }
    void setKeepAwake(true);
    return () => void setKeepAwake(false);
  }, [shouldKeepAwake, setKeepAwake]);
}
