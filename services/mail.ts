import { composeAsync, isAvailableAsync, type MailComposerOptions } from "expo-mail-composer";
import { Platform } from "react-native";

import { createPdfFile } from "./print";
import type { ComposeResult, MailContent } from "./shareServices";

/** Mail is unavailable on iOS without an account, and on Android without a mail app. */
export async function composeMail(content: MailContent): Promise<ComposeResult> {
  if (!(await isAvailableAsync())) {
    return "unavailable";
  }
  await composeAsync(await createComposerOptions(content));
  return "presented";
}

async function createComposerOptions(content: MailContent): Promise<MailComposerOptions> {
  const { subject, htmlBody, textBody, attachmentHtml } = content;
  if (Platform.OS === "ios") {
    return { subject, body: htmlBody, isHtml: true };
  }
  // Android converts an HTML body with Html.fromHtml, which does not support tables.
  return { subject, body: textBody, attachments: [await createPdfFile(attachmentHtml)] };
}
