import { shareAsync } from "expo-sharing";
import { Dimensions, Share } from "react-native";

import { waitForPresentation } from "./dialogResults";
import { createPdfFile } from "./print";

/** Distance in points from the bottom of the window to the arrow of the iPad's popover. */
const POPOVER_BOTTOM_OFFSET = 88;

/** On iPad, React Native anchors the popover to the presenting view. */
export function shareText(text: string): Promise<void> {
  // iOS reports no result when the user picks an app and then cancels inside that app.
  return waitForPresentation(Share.share({ message: text }));
}

export async function sharePdf(html: string): Promise<void> {
  const uri = await createPdfFile(html);
  const { width, height } = Dimensions.get("window");
  await shareAsync(uri, {
    mimeType: "application/pdf",
    anchor: { x: width / 2, y: height - POPOVER_BOTTOM_OFFSET },
  });
}
