import Toast from "react-native-toast-message";

export const SAVE_ERROR_MESSAGE = "Couldn't save — try again";

const UNDO_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export type ToastContent = { kind: "error" | "undo"; message: string; onRetry?: () => void };

export function showToast(content: ToastContent): void {
  const visibilityTime = content.kind === "error" ? ERROR_DURATION_MS : UNDO_DURATION_MS;
  Toast.show({ type: "notice", visibilityTime, props: content });
}

export function showSaveError(onRetry?: () => void): void {
  showToast({ kind: "error", message: SAVE_ERROR_MESSAGE, onRetry });
}

export function hideToast(): void {
  Toast.hide();
}
