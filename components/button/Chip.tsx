import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { Touchable } from "./Touchable";

type ChipProps = { label: string; icon?: IconName; onPress: () => void };

export function Chip({ label, icon, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibleName={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.cardBackground }]}
    >
      {icon && <Icon name={icon} color={colors.textPrimary} size={16} />}
      <AppText numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  label: { fontSize: 16 },
});
