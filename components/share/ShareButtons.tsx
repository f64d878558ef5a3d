import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CARD_RADIUS, GAP, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { useExclusiveAction } from "../../hooks/useExclusiveAction";
import { useShareGame } from "../../hooks/useShareGame";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { ShareMethod } from "../../services/shareGame";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

/** Android resolves a share call before its dialog covers the buttons. */
const MIN_PENDING_MS = 500;

const SHARE_BUTTONS: { method: ShareMethod; label: string }[] = [
  { method: "message", label: "Message" },
  { method: "mail", label: "E-mail" },
  { method: "print", label: "Print" },
];

export function ShareButtons(): ReactNode {
  const colors = useColors();
  const { isShortLandscape, hasLargeText } = useWindowLayout();
  const shareGame = useShareGame();
  const [isPending, setIsPending] = useState(false);
  const isInline = hasLargeText || isShortLandscape;

  const openDialog = useExclusiveAction(async (method: ShareMethod) => {
    setIsPending(true);
    const minimumDelay = new Promise((resolve) => setTimeout(resolve, MIN_PENDING_MS));
    await Promise.all([shareGame(method), minimumDelay]);
    setIsPending(false);
  });

  return (
    <View style={styles.row}>
      {SHARE_BUTTONS.map(({ method, label }) => (
        <Touchable
          key={method}
          accessibleName={label}
          disabled={isPending}
          onPress={() => openDialog(method)}
          style={[
            styles.button,
            isInline ? styles.inline : styles.stacked,
            { backgroundColor: colors.cardBackground },
          ]}
        >
          <Icon name={method} color={colors.accent} />
          <AppText weight="semibold">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CARD_RADIUS,
  },
  stacked: { flexBasis: 0, gap: 4, paddingVertical: GAP },
  inline: { flexDirection: "row", gap: SMALL_GAP, paddingHorizontal: GAP },
});
