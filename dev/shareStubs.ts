import type { ShareServices } from "../services/shareServices";
import { recordServiceCall } from "./previewControls";
import { showStubDialog } from "./stubDialog";

function presentDialog(title: string, text: string, html?: string): void {
  if (previewControls.isShareFailing) {
    throw new Error("previewControls.isShareFailing is true");
  }
  showStubDialog(title, text, html);
}

export const shareStubs: ShareServices = {
  composeSms: async (text) => {
    recordServiceCall("composeSms", text);
    if (!previewControls.isSmsAvailable) {
      return "unavailable";
    }
    presentDialog("Message composer", text);
    return "presented";
  },
  composeMail: async (content) => {
    recordServiceCall("composeMail", content);
    if (!previewControls.isMailAvailable) {
      return "unavailable";
    }
    presentDialog("Mail composer", content.subject, content.htmlBody);
    return "presented";
  },
  printHtml: async (html) => {
    recordServiceCall("printHtml", html);
    presentDialog("Print dialog", "", html);
  },
  shareText: async (text) => {
    recordServiceCall("shareText", text);
    presentDialog("Share sheet", text);
  },
  sharePdf: async (html) => {
    recordServiceCall("sharePdf", html);
    presentDialog("Share sheet", "A PDF file of this page:", html);
  },
};
