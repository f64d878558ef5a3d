import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Dimensions, Share } from "react-native";

import { sharePdf, shareText } from "../share";
import { createNativeError } from "./createNativeError";

jest.mock("expo-print");
jest.mock("expo-sharing");
jest.useFakeTimers();

const TEXT = "Sunday game — Turn 7: Ana 212, Ben 198";
const HTML = "<html></html>";
const PDF_URI = "file:///table.pdf";

const share = jest.spyOn(Share, "share");

beforeEach(() => {
  jest.clearAllMocks();
  share.mockResolvedValue({ action: "sharedAction" });
  jest.mocked(shareAsync).mockResolvedValue();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

describe("shareText on iOS", () => {
  it("opens the share sheet with the text", async () => {
    await shareText(TEXT);

    expect(share).toHaveBeenCalledWith({ message: TEXT });
  });

  it("resolves when the user dismisses the share sheet", async () => {
    share.mockResolvedValue({ action: "dismissedAction" });

    await expect(shareText(TEXT)).resolves.toBeUndefined();
  });

  it("resolves when the user cancels inside the chosen app, which reports no result", async () => {
    share.mockReturnValue(new Promise(() => {}));

    const result = shareText(TEXT);
    await jest.advanceTimersByTimeAsync(1000);

    await expect(result).resolves.toBeUndefined();
  });

  it("rejects when the share sheet fails to open", async () => {
    share.mockRejectedValue(new Error("Presentation failed"));

    await expect(shareText(TEXT)).rejects.toThrow("Presentation failed");
  });
});

describe("sharePdf on iOS", () => {
  it("anchors the iPad's popover above the bottom center of the window", async () => {
    jest
      .spyOn(Dimensions, "get")
      .mockReturnValueOnce({ width: 820, height: 1180, scale: 2, fontScale: 1 });

    await sharePdf(HTML);

    expect(shareAsync).toHaveBeenCalledWith(
      PDF_URI,
      expect.objectContaining({ anchor: { x: 410, y: 1092 } }),
    );
  });

  it("resolves when the share sheet closes, which includes cancelling", async () => {
    await expect(sharePdf(HTML)).resolves.toBeUndefined();
  });

  it("rejects when the PDF cannot be saved", async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(createNativeError("ERR_PDF_SAVING"));

    await expect(sharePdf(HTML)).rejects.toMatchObject({ code: "ERR_PDF_SAVING" });
  });

  it("rejects when the PDF is not readable", async () => {
    jest.mocked(shareAsync).mockRejectedValue(createNativeError("ERR_FILE_PERMISSION"));

    await expect(sharePdf(HTML)).rejects.toMatchObject({ code: "ERR_FILE_PERMISSION" });
  });
});
