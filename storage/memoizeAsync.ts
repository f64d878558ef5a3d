/** Shares the first successful result of `loadValue`. A call after a rejection tries again. */
export function memoizeAsync<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | undefined;
  return () => {
    promise ??= loadValue().catch((error: unknown) => {
      promise = undefined;
      throw error;
    });
    return promise;
  };
}
