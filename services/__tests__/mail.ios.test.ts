import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";

import { composeMail } from "../mail";
import { createNativeError } from "./createNativeError";

jest.mock("expo-mail-composer");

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
});

describe("composeMail on iOS", () => {
  it("uses the HTML table as the body, without an attachment", async () => {
    await composeMail(CONTENT);

    expect(composeAsync).toHaveBeenCalledWith({
      subject: "Sunday game",
      body: "<table></table>",
      isHtml: true,
    });
  });

  it.each([MailComposerStatus.SENT, MailComposerStatus.SAVED, MailComposerStatus.CANCELLED])(
    "reports a %s mail as presented",
    async (status) => {
      jest.mocked(composeAsync).mockResolvedValue({ status });

      await expect(composeMail(CONTENT)).resolves.toBe("presented");
    },
  );

  it("is unavailable without a mail account", async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    await expect(composeMail(CONTENT)).resolves.toBe("unavailable");
  });

  it("rejects when sending fails", async () => {
    jest.mocked(composeAsync).mockRejectedValue(createNativeError("ERR_SENDING_FAILED"));

    await expect(composeMail(CONTENT)).rejects.toMatchObject({ code: "ERR_SENDING_FAILED" });
  });
});
