import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { SHORT_ANIMATION_MS } from "../../constants/motion";
import { GAP, MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import { AppText } from "../text/AppText";

/** Appears after a short delay, so that a fast load shows no flicker. */
export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { accent } = useColors();
  const isVisible = useDelayedFlag(true, SHORT_ANIMATION_MS);
  return (
    <View style={styles.container}>
      {isVisible && (
        <>
          <ActivityIndicator aria-hidden color={accent} />
          <AppText color="textMuted">{label}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    minHeight: MIN_TARGET_SIZE,
  },
});
