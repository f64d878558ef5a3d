import { useEffect, useState } from "react";

/** Returns true once `flag` has been true for `delayMs` without interruption. */
export function useDelayedFlag(flag: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!flag) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);

  return flag && hasElapsed;
}
