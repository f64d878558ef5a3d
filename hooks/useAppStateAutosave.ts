import { useEffect } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { useActiveGameStore } from "../contexts/GameContext";
import { useTimerDispatch } from "./useTimerDispatch";

/** Pauses the timer in the background, and retries a failed save in the foreground. */
export function useAppStateAutosave(): void {
  const store = useActiveGameStore();
  const dispatchTimer = useTimerDispatch();

  useEffect(() => {
    function handleChange(status: AppStateStatus): void {
      if (status === "background") {
        void dispatchTimer("pause");
      } else if (status === "inactive") {
        // "inactive" is the only notice that iOS gives before a quit from the app switcher.
        void store.saveCurrentGame();
      } else if (store.getState().failedSaveCount > 0) {
        void store.saveCurrentGame();
      }
    }
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, [store, dispatchTimer]);
}
