import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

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

describe("shareText on Android", () => {
  it("opens the chooser with the text", async () => {
    await shareText(TEXT);

    expect(share).toHaveBeenCalledWith({ message: TEXT });
  });

  it("resolves once the chooser opens, before the user shares or cancels", async () => {
    await expect(shareText(TEXT)).resolves.toBeUndefined();
  });

  it("rejects when the chooser fails to open", async () => {
    share.mockRejectedValue(createNativeError("E_UNABLE_TO_OPEN_DIALOG"));

    await expect(shareText(TEXT)).rejects.toMatchObject({ code: "E_UNABLE_TO_OPEN_DIALOG" });
  });
});

describe("sharePdf on Android", () => {
  it("renders the PDF from the document", async () => {
    await sharePdf(HTML);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: HTML }));
  });

  it("opens the chooser with the PDF and its MIME type", async () => {
    await sharePdf(HTML);

    expect(shareAsync).toHaveBeenCalledWith(
      PDF_URI,
      expect.objectContaining({ mimeType: "application/pdf" }),
    );
  });

  it("resolves when the chooser closes, which includes cancelling", async () => {
    await expect(sharePdf(HTML)).resolves.toBeUndefined();
  });

  it("rejects when the PDF cannot be written", async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(createNativeError("ERR_PDF_WRITE"));

    await expect(sharePdf(HTML)).rejects.toMatchObject({ code: "ERR_PDF_WRITE" });
  });

  it("rejects when the chooser fails to open", async () => {
    jest.mocked(shareAsync).mockRejectedValue(createNativeError("ERR_SHARING_FAILED"));

    await expect(sharePdf(HTML)).rejects.toMatchObject({ code: "ERR_SHARING_FAILED" });
  });
});
