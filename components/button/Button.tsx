import type { ReactNode, Ref } from "react";
import { type StyleProp, StyleSheet, type View, type ViewStyle } from "react-native";

import type { ColorName } from "../../constants/colors";
import { BUTTON_HEIGHT, GAP, GUTTER, MIN_TARGET_SIZE, SMALL_GAP } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "accent", foreground: "accentForeground" },
  secondary: { background: "cardBackground", foreground: "textPrimary" },
  onCard: { background: "screenBackground", foreground: "textPrimary" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

type ButtonProps = {
  ref?: Ref<View>;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibleName={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={colors[foreground]} size={20} />}
      <AppText
        weight="semibold"
        color={foreground}
        isCentered
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SMALL_GAP,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 5,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  label: { lineHeight: 21 },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: GAP + 2 },
});
