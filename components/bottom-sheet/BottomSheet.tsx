import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Modal from "react-native-modal";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LONG_ANIMATION_MS, SHORT_ANIMATION_MS } from "../../constants/motion";
import { GAP, GUTTER, MAX_COLUMN_WIDTH, SHEET_RADIUS, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import { DragHandle } from "./DragHandle";

type BottomSheetProps = {
  isOpen: boolean;
  onRequestClose: () => void;
  /** Called when the closing animation has ended. */
  onClosed: () => void;
  children: ReactNode;
};

/**
 * Covers its parent, which must fill the window. With `coverScreen={false}` no native modal is
 * presented, so toasts stay on top, and iOS can present a system dialog as soon as `onClosed` runs.
 */
export function BottomSheet({
  isOpen,
  onRequestClose,
  onClosed,
  children,
}: BottomSheetProps): ReactNode {
  const { backdrop } = useColors();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  // The second tap of a double press on the opening button lands on the backdrop.
  const isBackdropEnabled = useDelayedFlag(isOpen, LONG_ANIMATION_MS);

  return (
    <Modal
      isVisible={isOpen}
      coverScreen={false}
      deviceWidth={width}
      deviceHeight={height}
      // A screen reader stops at the default backdrop, which has neither a role nor a name.
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={isBackdropEnabled ? onRequestClose : undefined}
          style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
        />
      }
      backdropOpacity={0.55}
      animationIn={isMotionReduced ? "fadeIn" : "slideInUp"}
      animationOut={isMotionReduced ? "fadeOut" : "slideOutDown"}
      animationInTiming={SHORT_ANIMATION_MS}
      animationOutTiming={SHORT_ANIMATION_MS}
      backdropTransitionInTiming={SHORT_ANIMATION_MS}
      backdropTransitionOutTiming={SHORT_ANIMATION_MS}
      useNativeDriver
      onBackButtonPress={onRequestClose}
      onModalHide={onClosed}
      style={styles.modal}
    >
      <SheetSurface isOpen={isOpen} onRequestClose={onRequestClose}>
        {children}
      </SheetSurface>
    </Modal>
  );
}

function SheetSurface({
  isOpen,
  onRequestClose,
  children,
}: Omit<BottomSheetProps, "onClosed">): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const surfaceStyle = {
    marginTop: insets.top + SMALL_GAP,
    paddingBottom: insets.bottom + GAP,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        onAccessibilityEscape={onRequestClose}
        style={[styles.surface, surfaceStyle, dragStyle]}
      >
        <DragHandle dragOffset={dragOffset} onRequestClose={onRequestClose} />
        <View style={[styles.content, !isOpen && styles.inert]}>{children}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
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
    borderTopWidth: 1,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  content: { flexShrink: 1, gap: GAP },
  inert: { pointerEvents: "none" },
});
