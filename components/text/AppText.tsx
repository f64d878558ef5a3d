import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "../../constants/colors";
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_TEXT_SCALE,
  TEXT_STYLES,
} from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";

export type AppTextProps = TextProps & {
  variant?: keyof typeof TEXT_STYLES;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  weight,
  color = "textPrimary",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        styles[variant],
        styles.text,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // An English sentence stays left-to-right when it starts with a right-to-left name.
  text: { flexShrink: 1, fontVariant: ["tabular-nums"], writingDirection: "ltr" },
  centered: { textAlign: "center" },
});
