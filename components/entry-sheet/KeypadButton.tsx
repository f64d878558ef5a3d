import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CONTROL_RADIUS } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Touchable } from "../button/Touchable";
import { Icon, type IconName } from "../icon/Icon";
import { FixedText } from "../text/FixedText";

const EDGE_HEIGHT = 3;

type KeypadButtonProps = {
  accessibleName: string;
  /** Defaults to `accessibleName`. */
  label?: string;
  icon?: IconName;
  isDigit?: boolean;
  onPress: () => void;
};

export function KeypadButton({
  accessibleName,
  label = accessibleName,
  icon,
  isDigit = false,
  onPress,
}: KeypadButtonProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const backgroundColor = isDigit ? colors.tileFill : colors.cardBackground;
  const borderColor = isDigit ? colors.tileBorder : colors.divider;

  return (
    <Touchable
      accessibleName={accessibleName}
      onPress={onPress}
      style={[styles.key, { backgroundColor, borderColor }]}
      pressedStyle={[{ backgroundColor: borderColor }, !isMotionReduced && styles.pressed]}
    >
      {icon ? (
        <Icon name={icon} color={colors.textPrimary} />
      ) : (
        <FixedText
          variant="title"
          color={isDigit ? "tileLabel" : "textPrimary"}
          style={label.length === 1 && styles.symbol}
        >
          {label}
        </FixedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: 56,
    borderBottomWidth: EDGE_HEIGHT,
    borderRadius: CONTROL_RADIUS,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT - 1 }] },
  symbol: { fontSize: 26, lineHeight: 35 },
});
