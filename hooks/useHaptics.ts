import { useServices } from "../contexts/ServicesContext";
import { useSettings } from "../contexts/SettingsContext";
import type { HapticKind } from "../services/services";

/** Returns a `triggerHaptic` function that follows the haptics setting. */
export function useHaptics(): (kind: HapticKind) => void {
  const { triggerHaptic } = useServices();
  const { settings } = useSettings();
  return (kind) => {
    if (settings.haptics) {
      void triggerHaptic(kind);
    }
  };
}
