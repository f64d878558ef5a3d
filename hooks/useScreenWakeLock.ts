import { useSegments } from "expo-router";
import { useEffect } from "react";

import { useTimer } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";

/** Keeps the screen on while the timer runs or the table view is shown. */
export function useScreenWakeLock(): void {
  const { setKeepAwake } = useServices();
  const timer = useTimer();
  const routeName = useSegments().at(-1);
  const shouldKeepAwake = timer.status === "running" || routeName === "fullscreen";

  useEffect(() => {
    if (!shouldKeepAwake) {
      return undefined;
    }
    void setKeepAwake(true);
    return () => void setKeepAwake(false);
  }, [shouldKeepAwake, setKeepAwake]);
}
