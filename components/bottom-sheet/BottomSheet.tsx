import { type ReactNode, useRef } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, type View } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";

import { LONG_ANIMATION_MS, SHORT_ANIMATION_MS } from "../../constants/motion";
import { useServices } from "../../contexts/ServicesContext";
import { useColors } from "../../contexts/ThemeContext";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import { SheetSurface } from "./SheetSurface";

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
  const { moveScreenReaderFocus } = useServices();
  const handleRef = useRef<View>(null);
  // The library's own slide animations keep the window height from launch, even after a rotation.
  const slideIn = { from: { translateY: height }, to: { translateY: 0 } };
  const slideOut = { from: slideIn.to, to: slideIn.from };

  function focusHandle(): void {
    if (handleRef.current) {
      moveScreenReaderFocus(handleRef.current);
    }
  }

  /** A press that is meant to hide the keyboard must not discard the typed text. */
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onRequestClose();
    }
  }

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
          onPress={isBackdropEnabled ? handleBackdropPress : undefined}
          style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}
        />
      }
      backdropOpacity={0.55}
      animationIn={isMotionReduced ? "fadeIn" : slideIn}
      animationOut={isMotionReduced ? "fadeOut" : slideOut}
      animationInTiming={SHORT_ANIMATION_MS}
      animationOutTiming={SHORT_ANIMATION_MS}
      backdropTransitionInTiming={SHORT_ANIMATION_MS}
      backdropTransitionOutTiming={SHORT_ANIMATION_MS}
      useNativeDriver
      onBackButtonPress={onRequestClose}
      onModalShow={focusHandle}
      onModalHide={onClosed}
      style={styles.modal}
    >
      <SheetSurface handleRef={handleRef} isOpen={isOpen} onRequestClose={onRequestClose}>
        {children}
      </SheetSurface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
