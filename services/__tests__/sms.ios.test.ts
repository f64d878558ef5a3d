import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform, type PlatformIOSStatic } from "react-native";

import { composeSms } from "../sms";
import { createNativeError } from "./createNativeError";

jest.mock("expo-sms");
jest.useFakeTimers();

const TEXT = "Sunday game — Turn 7: Ana 212, Ben 198";

const isPad = jest.spyOn(Platform as PlatformIOSStatic, "isPad", "get");

beforeEach(() => {
  jest.resetAllMocks();
  isPad.mockReturnValue(false);
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
});

describe("composeSms on iOS", () => {
  it("opens the composer with the text and no recipient", async () => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result: "sent" });

    await composeSms(TEXT);

    expect(sendSMSAsync).toHaveBeenCalledWith([], TEXT);
  });

  it.each(["sent", "cancelled"] as const)("reports a %s message as presented", async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });

    await expect(composeSms(TEXT)).resolves.toBe("presented");
  });

  it("is unavailable when the device cannot send text", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(composeSms(TEXT)).resolves.toBe("unavailable");
  });

  it("rejects when sending fails a minute after the composer opened on an iPhone", async () => {
    const error = createNativeError("ERR_S_MS_SENDING");
    jest
      .mocked(sendSMSAsync)
      .mockReturnValue(new Promise((_, reject) => setTimeout(reject, 60_000, error)));
    const onRejected = jest.fn();

    void composeSms(TEXT).catch(onRejected);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onRejected).toHaveBeenCalledWith(error);
  });

  it("resolves when an iPad's composer closes without a result", async () => {
    isPad.mockReturnValue(true);
    jest.mocked(sendSMSAsync).mockReturnValue(new Promise(() => {}));

    const result = composeSms(TEXT);
    await jest.advanceTimersByTimeAsync(1000);

    await expect(result).resolves.toBe("presented");
  });

  it("is unavailable after a composer has closed without a result", async () => {
    jest.mocked(sendSMSAsync).mockRejectedValue(createNativeError("ERR_S_MS_PENDING"));

    await expect(composeSms(TEXT)).resolves.toBe("unavailable");
  });
});
