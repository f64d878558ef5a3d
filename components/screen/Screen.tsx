import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, MAX_COLUMN_WIDTH, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useWindowLayout } from "../../hooks/useWindowLayout";

const HEADER_GRADIENT_HEIGHT = 68;

type ScreenProps = {
  children: ReactNode;
  /** Uses the whole window width instead of a centered column. */
  isFullWidth?: boolean;
  avoidsKeyboard?: boolean;
};

/** The background, safe-area insets and gutters of every route. */
export function Screen({
  children,
  isFullWidth = false,
  avoidsKeyboard = false,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const gap = useWindowLayout().isShort ? SMALL_GAP : GAP;
  const spacingStyle = { gap, paddingTop: top + gap, paddingBottom: bottom + gap };

  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      // The app is edge-to-edge, so Android does not resize the window for the keyboard either.
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[
        styles.screen,
        { paddingLeft: left, paddingRight: right, backgroundColor: colors.screenBackground },
      ]}
    >
      <LinearGradient
        colors={colors.headerGradient}
        style={[styles.gradient, { height: top + HEADER_GRADIENT_HEIGHT }]}
      />
      <View style={[styles.content, !isFullWidth && styles.column, spacingStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  gradient: { position: "absolute", top: 0, right: 0, left: 0 },
  content: { flex: 1, width: "100%", paddingHorizontal: GUTTER },
  column: { maxWidth: MAX_COLUMN_WIDTH },
});
