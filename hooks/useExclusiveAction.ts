import { useRef } from "react";

/** Wraps `action` so that a call made while an earlier one is pending is ignored. */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>,
): (...parameters: Parameters) => void {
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
