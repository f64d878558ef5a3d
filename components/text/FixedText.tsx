import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { TEXT_STYLES } from "../../constants/typography";
import { AppText, type AppTextProps } from "./AppText";
import { getFixedTextScale } from "./fixedTextScale";

/** One line of text in a container of fixed size, with limited system scaling. */
export function FixedText({ variant = "body", style, ...textProps }: AppTextProps): ReactNode {
  const { fontSize, lineHeight } = { ...TEXT_STYLES[variant], ...StyleSheet.flatten(style) };
  const scale = getFixedTextScale();
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      allowFontScaling={false}
      style={[style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      {...textProps}
    />
  );
}
