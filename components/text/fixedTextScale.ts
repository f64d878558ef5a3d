import { PixelRatio } from "react-native";

import { MAX_FIXED_TEXT_SCALE } from "../../constants/typography";

/**
 * Returns the system text scale, limited for containers of fixed size. Callers apply it themselves,
 * because on Android `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function getFixedTextScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FIXED_TEXT_SCALE);
}
