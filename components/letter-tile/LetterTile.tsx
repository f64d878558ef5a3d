import type { ReactNode } from "react";
import { StyleSheet, Text, type TextStyle, View } from "react-native";

import { FONT_FAMILIES } from "../../constants/typography";
import { useColors } from "../../contexts/ThemeContext";

/** Darkens any seat color, because a border is drawn over the background. */
const SEAT_EDGE_COLOR = "rgba(0, 0, 0, 0.25)";

type LetterTileProps = {
  label: string;
  size: number;
  points?: number;
  /** Colors the tile with this seat's color. */
  seat?: number;
};

function getFontMetrics(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * 1.35 };
}

/** A decorative tile, hidden from screen readers. All of its geometry derives from `size`. */
export function LetterTile({ label, size, points, seat }: LetterTileProps): ReactNode {
  const colors = useColors();
  const { fill, edge, color } =
    seat === undefined
      ? { fill: colors.tileFill, edge: colors.tileBorder, color: colors.tileLabel }
      : { fill: colors.seatColors[seat], edge: SEAT_EDGE_COLOR, color: colors.accentForeground };
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.18,
    borderBottomWidth: Math.max(2, Math.round(size * 0.05)),
    borderBottomColor: edge,
    backgroundColor: fill,
  };
  const isPlainDigit = seat === undefined && /^\d$/.test(label);
  const pointsPosition = { right: size * 0.07, bottom: size * 0.02 };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Text
        allowFontScaling={false}
        style={[styles.label, getFontMetrics(size * (isPlainDigit ? 0.68 : 0.54)), { color }]}
      >
        {label}
      </Text>
      {points !== undefined && (
        <Text
          allowFontScaling={false}
          style={[styles.points, getFontMetrics(size * 0.22), pointsPosition, { color }]}
        >
          {points}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  label: { fontFamily: FONT_FAMILIES.bold, includeFontPadding: false },
  points: { position: "absolute", fontFamily: FONT_FAMILIES.semibold, includeFontPadding: false },
});
