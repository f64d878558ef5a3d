import { printAsync, printToFileAsync } from "expo-print";

import { hasErrorCode } from "./dialogResults";

/**
 * Android's WebView scales text by the system font size unless `textZoom` is set.
 *
 * `margins` is omitted: only iOS reads it, and recent WebKit versions subtract `@page` margins as
 * well. A document with `@page { margin: 0 }` and body padding has margins on every platform.
 */
const LAYOUT_OPTIONS = { textZoom: 100 };

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...LAYOUT_OPTIONS });
  } catch (error) {
    if (!hasErrorCode(error, CANCELLED_CODE)) {
      throw error;
    }
  }
}

/** Renders `html` on Letter pages and returns the URI of the PDF file in the cache directory. */
export async function createPdfFile(html: string): Promise<string> {
  const { uri } = await printToFileAsync({ html, ...LAYOUT_OPTIONS });
  return uri;
}
