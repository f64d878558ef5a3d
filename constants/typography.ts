import type { TextStyle } from "react-native";

/** Each weight is a family of its own, because Android cannot select a loaded font by weight. */
export const FONT_FAMILIES = {
  regular: "SourceSerif4-Regular",
  italic: "SourceSerif4-Italic",
  semibold: "SourceSerif4-SemiBold",
  bold: "SourceSerif4-Bold",
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export const MAX_TEXT_SCALE = 2;
/** The limit for text in a container of fixed size: the grid, the timer and the keys. */
export const MAX_FIXED_TEXT_SCALE = 1.2;
