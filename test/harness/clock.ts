import { act } from "@testing-library/react-native";

import { LONG_ANIMATION_MS } from "../../constants/motion";

/** Advances the fake clock, then renders the resulting updates. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits until a sheet has opened or closed, or until a new screen accepts presses. */
export function waitForTransition() {
  return advanceTime(LONG_ANIMATION_MS);
}
