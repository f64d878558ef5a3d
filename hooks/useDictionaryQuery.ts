import { useCallback } from "react";

import { useServices } from "../contexts/ServicesContext";
import type { DictionaryStore } from "../storage/dictionaryStore";
import { type AsyncResult, useAsyncResult } from "./useAsyncResult";

/** Opens the dictionary if necessary, then calls `runQuery`, which the caller must memoize. */
export function useDictionaryQuery<Value>(
  runQuery: (store: DictionaryStore) => Promise<Value>,
): AsyncResult<Value> {
  const { openDictionaryStore } = useServices();
  return useAsyncResult(
    useCallback(() => openDictionaryStore().then(runQuery), [openDictionaryStore, runQuery]),
  );
}
