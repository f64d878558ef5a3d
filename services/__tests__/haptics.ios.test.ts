import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";

import { triggerHaptic } from "../haptics";

jest.mock("expo-haptics");

beforeEach(() => {
  jest.clearAllMocks();
});

describe("triggerHaptic", () => {
  it("requests selection feedback for a key press", async () => {
    await triggerHaptic("keyPress");

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it("requests a light impact for a confirmation", async () => {
    await triggerHaptic("confirmation");

    expect(impactAsync).toHaveBeenCalledWith("light");
  });

  it("requests a warning notification for an expiry", async () => {
    await triggerHaptic("expiry");

    expect(notificationAsync).toHaveBeenCalledWith("warning");
  });
});
