import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { LONG_ANIMATION_MS } from "../../constants/motion";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";

/**
 * Ignores touches until its screen or sheet has appeared. Back buttons and main buttons have the
 * same position everywhere, so a double press would otherwise act on two of them.
 */
export function TransitionGuard({ children, style }: ViewProps): ReactNode {
  const isInteractive = useDelayedFlag(useIsFocused(), LONG_ANIMATION_MS);
  return <View style={[style, isInteractive ? styles.interactive : styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: "auto" },
  inert: { pointerEvents: "none" },
});
