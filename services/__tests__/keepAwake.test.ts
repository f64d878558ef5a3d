import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { setKeepAwake } from "../keepAwake";

jest.mock("expo-keep-awake");

beforeEach(() => {
  jest.clearAllMocks();
});

describe("setKeepAwake", () => {
  it("acquires the lock for true", async () => {
    await setKeepAwake(true);

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  it("releases the lock for false", async () => {
    jest.mocked(deactivateKeepAwake).mockResolvedValue();

    await setKeepAwake(false);

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it("resolves when the release rejects", async () => {
    jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error("The activity is destroyed"));

    await expect(setKeepAwake(false)).resolves.toBeUndefined();
  });
});
