import { act } from "@testing-library/react-native";

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Makes `target[methodName]` reject, and returns a function that restores the method. */
export function rejectCalls<Name extends string>(
  target: Record<Name, AsyncMethod>,
  methodName: Name,
) {
  const method = target[methodName];
  target[methodName] = () => Promise.reject(new Error(`injected failure of ${methodName}`));
  return () => {
    target[methodName] = method;
  };
}

/** Makes calls of `target[methodName]` wait, and returns a function that runs them. */
export function suspendCalls<Name extends string>(
  target: Record<Name, AsyncMethod>,
  methodName: Name,
) {
  const method = target[methodName];
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => {
    resumeCalls = resolve;
  });
  target[methodName] = (...parameters) => resumption.then(() => method(...parameters));
  return () => act(async () => resumeCalls());
}
