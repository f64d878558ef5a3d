import { isAvailableAsync, sendSMSAsync } from "expo-sms";

import { composeSms } from "../sms";
import { createNativeError } from "./createNativeError";

jest.mock("expo-sms");
jest.useFakeTimers();

const TEXT = "Sunday game — Turn 7: Ana 212, Ben 198";

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: "unknown" });
});

describe("composeSms on Android", () => {
  it("opens the messaging app with the text and no recipient", async () => {
    await composeSms(TEXT);

    expect(sendSMSAsync).toHaveBeenCalledWith([], TEXT);
  });

  it("reports the unknown result of a sent or cancelled message as presented", async () => {
    await expect(composeSms(TEXT)).resolves.toBe("presented");
  });

  it("resolves without waiting for the activity to resume", async () => {
    jest.mocked(sendSMSAsync).mockReturnValue(new Promise(() => {}));

    const result = composeSms(TEXT);
    await jest.advanceTimersByTimeAsync(1000);

    await expect(result).resolves.toBe("presented");
  });

  it("is unavailable without telephony hardware", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(composeSms(TEXT)).resolves.toBe("unavailable");
  });

  it("is unavailable with telephony hardware but no messaging app", async () => {
    jest.mocked(sendSMSAsync).mockRejectedValue(createNativeError("ERR_MISSING_SM_SAPP"));

    await expect(composeSms(TEXT)).resolves.toBe("unavailable");
  });

  it("rejects when the messaging app fails to start", async () => {
    jest.mocked(sendSMSAsync).mockRejectedValue(createNativeError("ERR_UNEXPECTED"));

    await expect(composeSms(TEXT)).rejects.toMatchObject({ code: "ERR_UNEXPECTED" });
  });
});
