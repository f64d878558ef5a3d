import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { SMALL_GAP } from "../../constants/spacing";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { ToastContent } from "../../services/toast";
import { Notice } from "./Notice";

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still reach it.
  notice: ({ isVisible, props }) => isVisible && <ToastBody {...props} />,
};

function ToastBody(content: ToastContent): ReactNode {
  const { columnWidth } = useWindowLayout();
  return (
    <View style={[{ width: columnWidth }, !content.onRetry && styles.inert]}>
      <Notice {...content} />
    </View>
  );
}

/** Shows toasts at the top of the window, where neither the keyboard nor a sheet covers them. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="notice" topOffset={insets.top + SMALL_GAP} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
