import { printAsync } from "expo-print";

import { printHtml } from "../print";
import { createNativeError } from "./createNativeError";

jest.mock("expo-print");

const HTML = "<html></html>";

describe("printHtml on iOS", () => {
  it("opens the print dialog with the document", async () => {
    jest.mocked(printAsync).mockResolvedValue();

    await printHtml(HTML);

    expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({ html: HTML }));
  });

  it("resolves when the user cancels", async () => {
    jest.mocked(printAsync).mockRejectedValue(createNativeError("ERR_PRINT_INCOMPLETE"));

    await expect(printHtml(HTML)).resolves.toBeUndefined();
  });

  it.each(["ERR_PDF_NOT_RENDERED", "ERR_PRINTING_JOB_FAILED"])("rejects with %s", async (code) => {
    jest.mocked(printAsync).mockRejectedValue(createNativeError(code));

    await expect(printHtml(HTML)).rejects.toMatchObject({ code });
  });
});
