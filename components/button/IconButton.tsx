import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../constants/colors";
import { MIN_TARGET_SIZE } from "../../constants/spacing";
import { useColors } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "../icon/Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  accessibleName: string;
  onPress: () => void;
  background?: ColorName;
  size?: number;
  disabled?: boolean;
};

export function IconButton({
  icon,
  background = "cardBackground",
  size = MIN_TARGET_SIZE,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const circleStyle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable
      style={[styles.button, circleStyle, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      <Icon name={icon} color={colors.textPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
