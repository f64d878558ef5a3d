import { useRef } from "react";

/** Wraps `action` so that a call made while an earlier one is pending is ignored. */
export function useExclusiveAction<ActionParameters extends unknown[]>(
  action: (...parameters: ActionParameters) => Promise<void>,
): (...parameters: ActionParameters) => void {
  const isPendingRef = useRef(false);
  return (...parameters) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    void action(...parameters).finally(() => {
      isPendingRef.current = false;
    });
  };
}
