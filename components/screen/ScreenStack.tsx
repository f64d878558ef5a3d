import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useColors } from "../../contexts/ThemeContext";

/** A stack navigator whose screens draw their own headers. */
export function ScreenStack(): ReactNode {
  const { screenBackground } = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // On iOS 26, any sideways drag would otherwise leave the screen. The edge swipe remains.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? "fade" : "default",
        contentStyle: { backgroundColor: screenBackground },
      }}
    />
  );
}
