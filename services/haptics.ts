import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { HapticKind } from "./services";

export function triggerHaptic(kind: HapticKind): Promise<void> {
  switch (kind) {
    case "keyPress":
      return selectionAsync();
    case "confirmation":
      return impactAsync(ImpactFeedbackStyle.Light);
    case "expiry":
      return notificationAsync(NotificationFeedbackType.Warning);
  }
}
