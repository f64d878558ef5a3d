/** Builds the rejection value of a native module: an Error with a `code` property. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`The native call was rejected with ${code}`), { code });
}
