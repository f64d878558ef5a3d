import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, GUTTER, MAX_COLUMN_WIDTH, SHEET_RADIUS, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { DragHandle } from "./DragHandle";

type SheetSurfaceProps = {
  isOpen: boolean;
  handleRef: Ref<View>;
  onRequestClose: () => void;
  children: ReactNode;
};

/** The panel of a `BottomSheet`. It stays inside the safe area and above the keyboard. */
export function SheetSurface({
  isOpen,
  handleRef,
  onRequestClose,
  children,
}: SheetSurfaceProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const surfaceStyle = {
    marginTop: insets.top + SMALL_GAP,
    paddingBottom: insets.bottom + GAP,
    boxShadow: `0 0 0 1px ${colors.divider}`,
    backgroundColor: colors.screenBackground,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onRequestClose}
        style={[styles.surface, surfaceStyle, dragStyle]}
      >
        <DragHandle ref={handleRef} dragOffset={dragOffset} onRequestClose={onRequestClose} />
        <View style={[styles.content, !isOpen && styles.inert]}>{children}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  surface: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  content: { flexShrink: 1, gap: GAP },
  inert: { pointerEvents: "none" },
});
