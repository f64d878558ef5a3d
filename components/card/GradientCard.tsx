import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { Gradient } from "../../constants/colors";
import { CARD_RADIUS, GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";

/** The wood-colored background of the timer and of decorative tiles. */
export function GradientCard({
  gradient,
  style,
  children,
  ...viewProps
}: ViewProps & { gradient?: Gradient }): ReactNode {
  const { timerGradient } = useColors();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <LinearGradient colors={gradient ?? timerGradient} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    padding: GAP,
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
  },
});
