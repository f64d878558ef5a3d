import type { ReactNode } from "react";

import { MAX_FIXED_TEXT_SCALE } from "../../constants/typography";
import { AppText, type AppTextProps } from "./AppText";

/** One line of text in a container of fixed size, with limited system scaling. */
export function FixedText(props: AppTextProps): ReactNode {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} {...props} />;
}
