import { useCallback, useSyncExternalStore } from "react";

import { getRemainingMs, getRemainingSeconds, type Timer } from "../domain/timer";

/** Returns the displayed seconds of `timer`. A tick renders only the calling component. */
export function useRemainingSeconds(timer: Timer): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function scheduleTick(): void {
        const remainingMs = getRemainingMs(timer, performance.now());
        if (timer.status === "running" && remainingMs > 0) {
          timeoutId = setTimeout(handleTick, remainingMs % 1000 || 1000);
        }
      }

      function handleTick(): void {
        scheduleTick();
        onTick();
      }

      scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [timer],
  );

  return useSyncExternalStore(subscribeToTicks, () =>
    getRemainingSeconds(timer, performance.now()),
  );
}
