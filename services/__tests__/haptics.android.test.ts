import { notificationAsync, performAndroidHapticsAsync } from "expo-haptics";

import { triggerHaptic } from "../haptics";

jest.mock("expo-haptics");

beforeEach(() => {
  jest.clearAllMocks();
});

describe("triggerHaptic", () => {
  it.each(["keyPress", "confirmation"] as const)("requests a keyboard tap for %s", async (kind) => {
    await triggerHaptic(kind);

    expect(performAndroidHapticsAsync).toHaveBeenCalledWith("keyboard-tap");
  });

  it("requests a warning notification for an expiry", async () => {
    await triggerHaptic("expiry");

    expect(notificationAsync).toHaveBeenCalledWith("warning");
  });
});
