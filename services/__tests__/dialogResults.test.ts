import { hasErrorCode, waitForPresentation } from "../dialogResults";
import { createNativeError } from "./createNativeError";

jest.useFakeTimers();

describe("waitForPresentation", () => {
  it("resolves with the dialog before the timeout", async () => {
    await expect(waitForPresentation(Promise.resolve("closed"))).resolves.toBeUndefined();
  });

  it("stays pending while the dialog appears", async () => {
    const onResolved = jest.fn();

    void waitForPresentation(new Promise(() => {})).then(onResolved);
    await jest.advanceTimersByTimeAsync(999);

    expect(onResolved).not.toHaveBeenCalled();
  });

  it("ignores a rejection after the timeout", async () => {
    const dialogResult = new Promise((_, reject) => setTimeout(reject, 5000, new Error("late")));

    const result = waitForPresentation(dialogResult);
    await jest.advanceTimersByTimeAsync(5000);

    await expect(result).resolves.toBeUndefined();
  });
});

describe("hasErrorCode", () => {
  it("accepts an error with the code", () => {
    expect(hasErrorCode(createNativeError("ERR_A"), "ERR_A")).toBe(true);
  });

  it.each([
    ["an error with another code", createNativeError("ERR_B")],
    ["an error without a code", new Error("ERR_A")],
    ["null", null],
  ])("returns false for %s", (_, error) => {
    expect(hasErrorCode(error, "ERR_A")).toBe(false);
  });
});
