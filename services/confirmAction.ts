import { Alert } from "react-native";

import type { Confirmation } from "./services";

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, isDestructive } = confirmation;
  const confirmStyle = isDestructive ? "destructive" : "default";
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: "Cancel", style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: confirmStyle, onPress: () => resolve(true) },
      ],
      // On Android, the back button and a tap outside the dialog call `onDismiss`.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
