import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, GUTTER, LIST_ROW_HEIGHT, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ToastContent } from "../../services/toast";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

export function Notice({ kind, message, onRetry }: ToastContent): ReactNode {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.textPrimary }]}>
      <Icon name={kind} color={colors.cardBackground} />
      <AppText role="alert" color="cardBackground" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Touchable accessibleName="Retry" onPress={onRetry} style={styles.retry}>
          <AppText weight="bold" color="cardBackground">
            Retry
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    minHeight: LIST_ROW_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderRadius: CARD_RADIUS,
  },
  message: { flex: 1, fontSize: 16, lineHeight: 21 },
  retry: { justifyContent: "center" },
});
