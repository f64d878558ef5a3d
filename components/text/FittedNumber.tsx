import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import { FONT_FAMILIES, type FontWeight } from "../../constants/typography";
import { getFixedTextScale } from "./fixedTextScale";

/** An upper bound of the width of a tabular digit or a sign, relative to the font size. */
const DIGIT_WIDTH_RATIO = 0.58;
export const LINE_HEIGHT_RATIO = 1.25;

type FittedNumberProps = {
  text: string;
  availableWidth: number;
  maxFontSize: number;
  color: string;
  weight?: FontWeight;
};

/** A number that is never truncated: its size and system scaling are limited by `availableWidth`. */
export function FittedNumber({
  text,
  availableWidth,
  maxFontSize,
  color,
  weight = "bold",
}: FittedNumberProps): ReactNode {
  const fittingFontSize = availableWidth / (text.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.floor(Math.min(maxFontSize * getFixedTextScale(), fittingFontSize));
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.number, { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, color }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ["tabular-nums"], includeFontPadding: false },
});
