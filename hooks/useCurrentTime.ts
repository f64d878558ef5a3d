import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current time, which is updated periodically while the screen is focused. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      setCurrentTime(new Date());
      const intervalId = setInterval(() => setCurrentTime(new Date()), UPDATE_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, []),
  );
  return currentTime;
}
