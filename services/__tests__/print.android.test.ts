import { printAsync, printToFileAsync } from "expo-print";

import { createPdfFile, printHtml } from "../print";
import { createNativeError } from "./createNativeError";

jest.mock("expo-print");

const HTML = "<html></html>";

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(printAsync).mockResolvedValue();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///table.pdf", numberOfPages: 1 });
});

describe("printHtml on Android", () => {
  it("prints the document without the system's font scaling", async () => {
    await printHtml(HTML);

    expect(printAsync).toHaveBeenCalledWith({ html: HTML, textZoom: 100 });
  });

  it("resolves once the dialog opens, before the user prints or cancels", async () => {
    await expect(printHtml(HTML)).resolves.toBeUndefined();
  });

  it("rejects when the document cannot be rendered", async () => {
    jest.mocked(printAsync).mockRejectedValue(createNativeError("ERR_UNEXPECTED_PRINT"));

    await expect(printHtml(HTML)).rejects.toMatchObject({ code: "ERR_UNEXPECTED_PRINT" });
  });
});

describe("createPdfFile on Android", () => {
  it("renders the document without the system's font scaling", async () => {
    await createPdfFile(HTML);

    expect(printToFileAsync).toHaveBeenCalledWith({ html: HTML, textZoom: 100 });
  });
});
