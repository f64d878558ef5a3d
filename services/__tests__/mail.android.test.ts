import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import { printToFileAsync } from "expo-print";

import { composeMail } from "../mail";
import { createNativeError } from "./createNativeError";

jest.mock("expo-mail-composer");
jest.mock("expo-print");

const CONTENT = {
  subject: "Sunday game",
  htmlBody: "<table></table>",
  textBody: "Ana 212, Ben 198",
  attachmentHtml: "<html></html>",
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: "file:///table.pdf", numberOfPages: 1 });
});

describe("composeMail on Android", () => {
  it("uses the text as the body and attaches a PDF", async () => {
    await composeMail(CONTENT);

    expect(composeAsync).toHaveBeenCalledWith({
      subject: "Sunday game",
      body: "Ana 212, Ben 198",
      attachments: ["file:///table.pdf"],
    });
  });

  it("renders the attachment from attachmentHtml", async () => {
    await composeMail(CONTENT);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: "<html></html>" }),
    );
  });

  it("reports the sent status, which a cancelled mail also has, as presented", async () => {
    await expect(composeMail(CONTENT)).resolves.toBe("presented");
  });

  it("is unavailable without a mail app", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(composeMail(CONTENT)).resolves.toBe("unavailable");
  });

  it("writes no PDF without a mail app", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await composeMail(CONTENT);

    expect(printToFileAsync).not.toHaveBeenCalled();
  });

  it("rejects when the PDF cannot be written", async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(createNativeError("ERR_PDF_WRITE"));

    await expect(composeMail(CONTENT)).rejects.toMatchObject({ code: "ERR_PDF_WRITE" });
  });

  it("rejects when the mail app fails to start", async () => {
    jest.mocked(composeAsync).mockRejectedValue(createNativeError("ERR_UNEXPECTED"));

    await expect(composeMail(CONTENT)).rejects.toMatchObject({ code: "ERR_UNEXPECTED" });
  });
});
