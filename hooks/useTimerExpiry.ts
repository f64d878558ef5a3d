import { useEffect, useEffectEvent } from "react";

import { useActiveGameStore, useTimer } from "../contexts/GameContext";
import { useServices } from "../contexts/ServicesContext";
import { useSettings } from "../contexts/SettingsContext";
import { describeActivePlayer } from "../domain/gameText";
import { getRemainingMs } from "../domain/timer";
import { useHaptics } from "./useHaptics";
import { useTimerDispatch } from "./useTimerDispatch";

/** Expires a running timer at its deadline and alerts once. Call it once for each open game. */
export function useTimerExpiry(): void {
  const store = useActiveGameStore();
  const timer = useTimer();
  const dispatchTimer = useTimerDispatch();
  const { playChime, stopChime, announceText } = useServices();
  const { settings } = useSettings();
  const triggerHaptic = useHaptics();
  const isExpired = timer.status === "expired";

  const expireTimer = useEffectEvent(() => {
    void dispatchTimer("expire");
    if (settings.sound) {
      void playChime();
    }
    triggerHaptic("expiry");
    announceText(describeActivePlayer(store.getState().activeGame.game, true));
  });

  useEffect(() => {
    if (timer.status !== "running") {
      return undefined;
    }
    const timeoutId = setTimeout(() => expireTimer(), getRemainingMs(timer, performance.now()));
    return () => clearTimeout(timeoutId);
  }, [timer]);

  // The cleanup function stops the chime when the timer leaves the expired status.
  useEffect(() => (isExpired ? stopChime : undefined), [isExpired, stopChime]);
}
