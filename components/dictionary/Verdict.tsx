import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDelayedFlag } from "../../hooks/useDelayedFlag";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

/** Announcements are queued, so a verdict that the next keystroke replaces is not announced. */
const ANNOUNCEMENT_DELAY_MS = 500;

type VerdictProps = {
  isValid: boolean;
  /** The checked words. Screen readers announce them before the label. */
  subject: string;
  label?: string;
};

export function Verdict({
  isValid,
  subject,
  label = isValid ? "Valid" : "Not found",
}: VerdictProps): ReactNode {
  const colors = useColors();
  const color = isValid ? "successText" : "errorText";
  const hasSettled = useDelayedFlag(true, ANNOUNCEMENT_DELAY_MS);
  useAnnouncement(hasSettled ? `${subject}: ${label}` : null);
  return (
    <View style={styles.verdict}>
      <View style={[styles.badge, { backgroundColor: colors[color] }]}>
        <Icon name={isValid ? "check" : "close"} color={colors.accentForeground} />
      </View>
      <AppText variant="display" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: GAP },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
