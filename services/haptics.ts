import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

import type { HapticKind } from "./services";

export function triggerHaptic(kind: HapticKind): Promise<void> {
  // On Android, the cross-platform functions run the vibrator for 50 ms, which is too long for a key.
  if (Platform.OS === "android" && kind !== "expiry") {
    return performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap);
  }
  switch (kind) {
    case "keyPress":
      return selectionAsync();
    case "confirmation":
      return impactAsync(ImpactFeedbackStyle.Light);
    case "expiry":
      return notificationAsync(NotificationFeedbackType.Warning);
  }
}
