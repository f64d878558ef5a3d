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
