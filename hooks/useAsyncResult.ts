import { useCallback, useEffect, useState } from "react";

type Outcome<Value> =
  | { status: "loading" }
  | { status: "ready"; value: Value }
  | { status: "failed"; error: unknown };

/** `reload` keeps a ready value visible until the new one arrives. */
export type AsyncResult<Value> = Outcome<Value> & { reload: () => void };

export type PendingResult = Exclude<AsyncResult<unknown>, { status: "ready" }>;

type SettledLoad<Value> = { loadValue: () => Promise<Value>; outcome: Outcome<Value> };

/**
 * Calls `loadValue` whenever its identity changes, so the caller must memoize it. The outcome of an
 * earlier `loadValue` is never returned.
 */
export function useAsyncResult<Value>(loadValue: () => Promise<Value>): AsyncResult<Value> {
  const [settledLoad, setSettledLoad] = useState<SettledLoad<Value> | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    function setOutcome(outcome: Outcome<Value>): void {
      if (!isCancelled) {
        setSettledLoad({ loadValue, outcome });
      }
    }
    loadValue().then(
      (value) => setOutcome({ status: "ready", value }),
      (error: unknown) => setOutcome({ status: "failed", error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [loadValue, reloadCount]);

  const reload = useCallback(() => {
    setSettledLoad((current) => (current?.outcome.status === "ready" ? current : null));
    setReloadCount((count) => count + 1);
  }, []);

  return settledLoad?.loadValue === loadValue
    ? { ...settledLoad.outcome, reload }
    : { status: "loading", reload };
}
