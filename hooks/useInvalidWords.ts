import { useCallback } from "react";

import type { DictionaryStore } from "../storage/dictionaryStore";
import type { AsyncResult } from "./useAsyncResult";
import { useDictionaryQuery } from "./useDictionaryQuery";

/** Returns the elements of `words` that the dictionary lacks. `words` must keep its identity. */
export function useInvalidWords(words: string[]): AsyncResult<string[]> {
  return useDictionaryQuery(
    useCallback((store: DictionaryStore) => store.findInvalidWords(words), [words]),
  );
}
