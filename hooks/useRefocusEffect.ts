import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Calls the memoized `onRefocus` each time the route gains focus, except the first time. */
export function useRefocusEffect(onRefocus: () => void): void {
  const hasBeenFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocusedRef.current) {
        onRefocus();
      }
      hasBeenFocusedRef.current = true;
    }, [onRefocus]),
  );
}
