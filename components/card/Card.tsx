import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS, GAP, GUTTER } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { cardBackground } = useColors();
  return <View style={[styles.card, { backgroundColor: cardBackground }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: GAP, padding: GUTTER, borderRadius: CARD_RADIUS, overflow: "hidden" },
});
