/** A cancelled system dialog counts as "presented". Any other failure rejects. */
export type ComposeResult = "presented" | "unavailable";

export type MailContent = {
  subject: string;
  /** An inline-styled HTML fragment: the body on iOS. */
  htmlBody: string;
  /** Plain text: the body on Android, which drops tables from an HTML body. */
  textBody: string;
  /** A complete HTML document: attached as a PDF on Android. */
  attachmentHtml: string;
};

/** The system dialogs that send a game out of the app. Cancelling a dialog never rejects. */
export type ShareServices = {
  composeSms: (text: string) => Promise<ComposeResult>;
  composeMail: (content: MailContent) => Promise<ComposeResult>;
  printHtml: (html: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Renders `html` to a PDF file and opens the system share sheet with that file. */
  sharePdf: (html: string) => Promise<void>;
};

/** Longer than a system dialog takes to appear and cover the button that opened it. */
const PRESENTATION_TIMEOUT_MS = 1000;

/**
 * Waits for a native call whose promise can stay pending after its dialog has closed. Rejects if
 * the dialog fails to open; an outcome after `PRESENTATION_TIMEOUT_MS` is ignored.
 */
export async function waitForPresentation(dialogResult: Promise<unknown>): Promise<void> {
  await Promise.race([
    dialogResult,
    new Promise((resolve) => setTimeout(resolve, PRESENTATION_TIMEOUT_MS)),
  ]);
}

/** Expo derives `code` from the class name of the native exception. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}
