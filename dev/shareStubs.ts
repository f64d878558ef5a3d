import type { ShareServices } from "../services/shareServices";
import { recordServiceCall } from "./previewControls";
import { showStubDialog } from "./stubDialog";

export const shareStubs: ShareServices = {
  composeSms: async (text) => {
    recordServiceCall("composeSms", text);
    if (!previewControls.isSmsAvailable) {
      return "unavailable";
    }
    showStubDialog("Message composer", text);
    return "presented";
  },
  composeMail: async (content) => {
    recordServiceCall("composeMail", content);
    if (!previewControls.isMailAvailable) {
      return "unavailable";
    }
    showStubDialog("Mail composer", content.subject, content.htmlBody);
    return "presented";
  },
  printHtml: async (html) => {
    recordServiceCall("printHtml", html);
    showStubDialog("Print dialog", "", html);
  },
  shareText: async (text) => {
    recordServiceCall("shareText", text);
    showStubDialog("Share sheet", text);
  },
  sharePdf: async (html) => {
    recordServiceCall("sharePdf", html);
    showStubDialog("Share sheet", "A PDF file of this page:", html);
  },
};
